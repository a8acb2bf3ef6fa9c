import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {colors} from '../../../../constants/theme';
import {selectIsOnline} from '../../../../stores/slices/device/selectors';
import {describeSplit} from '../../../../utils/projects/splitWording';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import ScreenBody from '../../../common/ScreenBody';
import ProgressRing from '../ProgressRing';
import SplitSteps from '../SplitSteps';
import styles from './style';

/** @param {{project: object, onCancel: () => void}} props */
export default function RunningSplit({project, onCancel}) {
  const isOnline = useSelector(selectIsOnline);
  const {title, message, icon, isPaused} = describeSplit(project, isOnline);

  return (
    <ScreenBody
      footer={
        <>
          <AppText variant="caption" color={colors.textSecondary} isCentered>
            You can leave this screen. We'll keep going.
          </AppText>
          <Button variant="secondary" label="Cancel" onPress={onCancel} />
        </>
      }>
      <View style={styles.summary}>
        <ProgressRing
          percent={project.progress}
          label={title}
          icon={icon}
          isPaused={isPaused}
        />
        <AppText
          role="heading"
          accessibilityLiveRegion="polite"
          variant="title"
          isCentered
          style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {message}
        </AppText>
      </View>
      <SplitSteps project={project} isPaused={isPaused} />
    </ScreenBody>
  );
}
