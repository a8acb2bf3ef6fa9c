import {AccessibilityInfo, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Chip from '../../../common/Chip';
import IconButton from '../../../common/IconButton';
import ScreenHeader from '../../../common/ScreenHeader';
import {
  selectRedoStep,
  selectUndoStep,
} from '../../../../stores/slices/mixHistory/selectors';
import {
  redoMixEdit,
  undoMixEdit,
} from '../../../../stores/slices/mixHistory/thunks';
import styles from './style';

function HistoryButton({
  projectId,
  label,
  selectStep,
  createAction,
  ...buttonProps
}) {
  const dispatch = useDispatch();
  const step = useSelector(state => selectStep(state, projectId));

  function applyStep() {
    dispatch(createAction(projectId));
    AccessibilityInfo.announceForAccessibility(`${label}: ${step.label}`);
  }

  return (
    <IconButton
      {...buttonProps}
      label={label}
      accessibilityHint={step?.label}
      size={22}
      disabled={!step}
      onPress={applyStep}
    />
  );
}

/** With `isNarrow`, Export is an icon, which leaves room for the title. */
export default function MixerHeader({project, isNarrow, onExport}) {
  const ExportButton = isNarrow ? IconButton : Chip;
  return (
    <ScreenHeader title={project.title}>
      <View style={styles.history}>
        <HistoryButton
          projectId={project.id}
          icon="undo"
          label="Undo"
          selectStep={selectUndoStep}
          createAction={undoMixEdit}
          style={styles.undo}
        />
        <HistoryButton
          projectId={project.id}
          icon="redo"
          label="Redo"
          selectStep={selectRedoStep}
          createAction={redoMixEdit}
        />
      </View>
      <ExportButton
        icon="export-variant"
        label="Export"
        onPress={onExport}
        style={isNarrow && styles.narrowExport}
      />
    </ScreenHeader>
  );
}
