import {useSelector} from 'react-redux';
import ConfirmDialog from '../../components/common/ConfirmDialog';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import ScreenBody from '../../components/common/ScreenBody';
import ScreenHeader from '../../components/common/ScreenHeader';
import ExportFooter from '../../components/feature/export/ExportFooter';
import ExportOptions from '../../components/feature/export/ExportOptions';
import TargetPicker from '../../components/feature/export/TargetPicker';
import {useExportPlan} from '../../hooks/export/useExportPlan';
import {useExportTask} from '../../hooks/export/useExportTask';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useKeepAwake} from '../../hooks/useKeepAwake';
import {selectProjectById} from '../../stores/slices/projects/selectors';
import {selectProjectTracks} from '../../stores/slices/tracks/selectors';
import {isPracticing} from '../../utils/mixer/practice';

export default function ExportScreen({route}) {
  const {projectId, trackId} = route.params;
  const project = useSelector(state => selectProjectById(state, projectId));
  const tracks = useSelector(state => selectProjectTracks(state, projectId));
  const {choices, changeChoices, loop, plan} = useExportPlan(
    project,
    tracks,
    trackId,
  );
  const {task, startExport, cancelExport} = useExportTask(plan);
  const isRendering = task.status === 'rendering';
  const {dialogProps} = useDiscardGuard(isRendering, cancelExport);
  useKeepAwake(isRendering);
  const choiceProps = {choices, disabled: isRendering, onChange: changeChoices};

  return (
    <Screen>
      <ScreenHeader title="Export" exit="close" />
      <ScreenBody
        footer={
          <ExportFooter
            plan={plan}
            task={task}
            onStart={startExport}
            onCancel={cancelExport}
          />
        }>
        {isPracticing(project) && (
          <Notice
            title="Export uses the original speed and key"
            message="Your speed and pitch only change playback."
          />
        )}
        <TargetPicker tracks={tracks} {...choiceProps} />
        <ExportOptions plan={plan} loop={loop} {...choiceProps} />
      </ScreenBody>
      <ConfirmDialog
        title="Leave this export?"
        message="You would have to start it again."
        cancelLabel="Stay"
        confirmLabel="Leave"
        isDestructive
        {...dialogProps}
      />
    </Screen>
  );
}
