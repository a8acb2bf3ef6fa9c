import {View} from 'react-native';
import Icon from '../../../common/Icon';
import Touchable from '../../../common/Touchable';
import styles from './style';

function StepButton({icon, label, onPress}) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.button}>
        <Icon name={icon} size={20} />
      </View>
    </Touchable>
  );
}

/**
 * A minus and a plus button on either side of `children`.
 *
 * @param {{subject: string, onStep: (direction: 1 | -1) => void}} props
 */
export default function Stepper({subject, onStep, children}) {
  const name = subject.toLowerCase();
  return (
    <View style={styles.stepper}>
      <StepButton
        icon="minus"
        label={`Decrease ${name}`}
        onPress={() => onStep(-1)}
      />
      {children}
      <StepButton
        icon="plus"
        label={`Increase ${name}`}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
