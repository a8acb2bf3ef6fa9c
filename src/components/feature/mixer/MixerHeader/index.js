import {AccessibilityInfo} from 'react-native';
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

function HistoryButton({icon, label, step, action}) {
  const dispatch = useDispatch();

  function applyStep() {
    dispatch(action);
    AccessibilityInfo.announceForAccessibility(`${label}: ${step.label}`);
  }

  return (
    <IconButton
      icon={icon}
      label={label}
      accessibilityHint={step?.label}
      size={22}
      disabled={!step}
      onPress={applyStep}
      style={styles.historyButton}
    />
  );
}

/** With `isNarrow`, Export is an icon, which leaves room for the title. */
export default function MixerHeader({
  project: {id, title},
  isNarrow,
  onExport,
}) {
  const undoStep = useSelector(state => selectUndoStep(state, id));
  const redoStep = useSelector(state => selectRedoStep(state, id));
  const ExportButton = isNarrow ? IconButton : Chip;
  return (
    <ScreenHeader title={title}>
      {/* Redo appears on the left, so that Undo stays under the finger. */}
      {redoStep && (
        <HistoryButton
          icon="redo"
          label="Redo"
          step={redoStep}
          action={redoMixEdit(id)}
        />
      )}
      <HistoryButton
        icon="undo"
        label="Undo"
        step={undoStep}
        action={undoMixEdit(id)}
      />
      <ExportButton
        icon="export-variant"
        label="Export"
        onPress={onExport}
        style={isNarrow && styles.narrowExport}
      />
    </ScreenHeader>
  );
}
