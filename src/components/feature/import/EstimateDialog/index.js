import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {useAsyncResult} from '../../../../hooks/useAsyncResult';
import {fetchEstimatedProcessingMs} from '../../../../stores/slices/projects/thunks';
import {formatByteSize, formatEstimate} from '../../../../utils/format';
import ConfirmDialog from '../../../common/ConfirmDialog';
import Row from '../../../common/Row';

/** Mounts with the open dialog, so each opening asks for a current estimate. */
function ProcessingTimeRow({durationMs}) {
  const dispatch = useDispatch();
  const {value: estimateMs, error} = useAsyncResult(
    useCallback(
      signal => dispatch(fetchEstimatedProcessingMs({durationMs, signal})),
      [dispatch, durationMs],
    ),
  );
  const placeholder = error
    ? "We'll know once you're connected"
    : 'Working it out…';
  return (
    <Row
      icon="clock-outline"
      title={
        estimateMs === undefined
          ? placeholder
          : `About ${formatEstimate(estimateMs)}`
      }
      description="Estimated processing time"
    />
  );
}

/**
 * Asks before a long recording is uploaded. Other props go to ConfirmDialog.
 *
 * @param {{audio: {durationMs: number, sizeBytes: number}}} props
 */
export default function EstimateDialog({audio, ...dialogProps}) {
  return (
    <ConfirmDialog
      title="This is a long one"
      message="Keep the app open while it uploads. Then you can leave, and collect your stems within a day."
      confirmLabel="Continue"
      {...dialogProps}>
      <ProcessingTimeRow durationMs={audio.durationMs} />
      <Row
        icon="cloud-upload-outline"
        title={formatByteSize(audio.sizeBytes)}
        description="To upload first"
      />
    </ConfirmDialog>
  );
}
