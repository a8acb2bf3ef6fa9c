import {View} from 'react-native';
import AppText from '../../../common/AppText';
import Stepper from '../Stepper';
import styles from './style';

/** A labeled value between a minus and a plus button. */
export default function StepperRow({label, valueText, onStep}) {
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
      <Stepper subject={label} onStep={onStep}>
        <AppText
          accessibilityLiveRegion="polite"
          isTabular
          isCentered
          style={styles.value}>
          {valueText}
        </AppText>
      </Stepper>
    </View>
  );
}
