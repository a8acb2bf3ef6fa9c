import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {ProjectStatus} from '../../../../constants/project';
import {colors} from '../../../../constants/theme';
import {useRetrySplit} from '../../../../hooks/useRetrySplit';
import {selectIsSubscribed} from '../../../../stores/slices/account/selectors';
import {describeFailure} from '../../../../utils/projects/splitWording';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import EmptyState from '../../../common/EmptyState';
import ScreenBody from '../../../common/ScreenBody';
import SkipSplitButton from './SkipSplitButton';

const CANCELLED_STATE = {
  icon: 'stop-circle-outline',
  title: 'Split cancelled',
  message:
    'Your recording is still in the Library. Split it whenever you like.',
};

/** Shows why a failed or cancelled split stopped, and offers to retry it. */
export default function StoppedSplit({project}) {
  const navigation = useNavigation();
  const retrySplit = useRetrySplit();
  const isSubscribed = useSelector(selectIsSubscribed);
  const hasQuotaNote = !isSubscribed && project.errorCode !== 'quota_exceeded';

  return (
    <ScreenBody
      footer={
        <>
          {hasQuotaNote && (
            <AppText variant="caption" color={colors.textSecondary} isCentered>
              {project.jobId
                ? "Retry won't use another free split."
                : "This didn't use a free split."}
            </AppText>
          )}
          <Button
            label="Retry"
            icon="refresh"
            onPress={() => retrySplit(project)}
          />
          {project.jobId && !project.isRestoringStems ? (
            <Button
              variant="secondary"
              label="Not now"
              onPress={() => navigation.goBack()}
            />
          ) : (
            <SkipSplitButton projectId={project.id} />
          )}
        </>
      }>
      {project.status === ProjectStatus.Cancelled ? (
        <EmptyState {...CANCELLED_STATE} />
      ) : (
        <EmptyState
          icon="alert-circle-outline"
          iconColor={colors.danger}
          {...describeFailure(project.errorCode)}
        />
      )}
    </ScreenBody>
  );
}
