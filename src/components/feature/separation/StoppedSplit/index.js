import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import {ProjectStatus} from '../../../../constants/project';
import {colors} from '../../../../constants/theme';
import {useRetrySplit} from '../../../../hooks/useRetrySplit';
import {selectIsSubscribed} from '../../../../stores/slices/account/selectors';
import {splitCancelled} from '../../../../stores/slices/projects';
import {describeFailure} from '../../../../utils/projects/splitWording';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import EmptyState from '../../../common/EmptyState';
import ScreenBody from '../../../common/ScreenBody';

const CANCELLED_STATE = {
  icon: 'stop-circle-outline',
  title: 'Split cancelled',
  message:
    'Your recording is still in the Library. Split it whenever you like.',
};

/** Shows why a failed or cancelled split stopped, and offers to retry it. */
export default function StoppedSplit({project}) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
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
          {project.isRestoringStems ? (
            <Button
              variant="secondary"
              label="Open without stems"
              onPress={() => dispatch(splitCancelled({projectId: project.id}))}
            />
          ) : (
            <Button
              variant="secondary"
              label="Not now"
              onPress={() => navigation.goBack()}
            />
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
