import {
  describeExportError,
  describeMissingTracks,
  findExportProblem,
  TARGET_WORDING,
} from '../../../../utils/export/wording';
import Button from '../../../common/Button';
import Notice from '../../../common/Notice';
import Destinations from '../Destinations';
import ExportProgress from '../ExportProgress';
import ReadyCard from '../ReadyCard';

function StartControls({plan, error, onStart}) {
  const problem = findExportProblem(plan);
  const errorMessage = error ? describeExportError(error) : problem;
  return (
    <>
      {errorMessage && <Notice tone="error" {...errorMessage} />}
      {!errorMessage && plan.missingTracks.length > 0 && (
        <Notice tone="warning" {...describeMissingTracks(plan.missingTracks)} />
      )}
      <Button
        label={error ? 'Try again' : TARGET_WORDING[plan.target].action}
        disabled={problem !== null}
        onPress={onStart}
      />
    </>
  );
}

/**
 * The state of the export and the actions that it allows.
 *
 * @param {object} props
 * @param {import('../../../../audio/export/plan').ExportPlan} props.plan
 * @param {import('../../../../hooks/export/useExportTask').ExportTask} props.task
 * @param {() => void} props.onStart
 * @param {() => void} props.onCancel
 */
export default function ExportFooter({plan, task, onStart, onCancel}) {
  const wording = TARGET_WORDING[plan.target];
  switch (task.status) {
    case 'rendering':
      return (
        <>
          <ExportProgress title={wording.rendering} percent={task.percent} />
          <Button variant="secondary" label="Cancel" onPress={onCancel} />
        </>
      );
    case 'ready':
      return (
        <>
          <ReadyCard
            title={wording.ready}
            file={task.file}
            isArchive={plan.archiveName !== null}
          />
          <Destinations file={task.file} />
        </>
      );
    default:
      return <StartControls plan={plan} error={task.error} onStart={onStart} />;
  }
}
