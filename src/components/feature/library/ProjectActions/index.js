import {useCallback, useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {useDispatch} from 'react-redux';
import {ProjectStatus} from '../../../../constants/project';
import {colors} from '../../../../constants/theme';
import {useAsyncResult} from '../../../../hooks/useAsyncResult';
import {useQuotaGate} from '../../../../hooks/useQuotaGate';
import {
  projectRenamed,
  stemRestoreRequested,
} from '../../../../stores/slices/projects';
import {
  deleteProject,
  detectMissingStems,
  duplicateProject,
} from '../../../../stores/slices/projects/thunks';
import AppText from '../../../common/AppText';
import ConfirmDialog from '../../../common/ConfirmDialog';
import RenameDialog from '../../../common/RenameDialog';
import Row from '../../../common/Row';
import Sheet from '../../../common/Sheet';
import {showToast} from '../../../common/ToastHost';
import Touchable from '../../../common/Touchable';

function ActionRow({isBusy = false, onPress, ...rowProps}) {
  return (
    <Touchable
      aria-label={rowProps.title}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}>
      <Row {...rowProps}>
        {isBusy && <ActivityIndicator color={colors.text} />}
      </Row>
    </Touchable>
  );
}

/**
 * A project's action sheet and the dialogs that it leads to.
 *
 * @param {object} props
 * @param {object} props.project
 * @param {'menu' | 'rename' | 'delete' | null} props.panel The one that is open.
 * @param {(panel: string | null) => void} props.onPanelChange
 * @param {(project: object) => void} props.onOpen
 */
export default function ProjectActions({
  project,
  panel,
  onPanelChange,
  onOpen,
}) {
  const dispatch = useDispatch();
  const [isDuplicating, setIsDuplicating] = useState(false);
  const runWithinQuota = useQuotaGate();
  const {value: hasMissingStems} = useAsyncResult(
    useCallback(
      () => dispatch(detectMissingStems(project.id)),
      [dispatch, project],
    ),
  );
  const isReady = project.status === ProjectStatus.Ready;
  const closePanel = () => onPanelChange(null);

  function handleOpen() {
    closePanel();
    onOpen(project);
  }

  async function handleDuplicate() {
    closePanel();
    setIsDuplicating(true);
    showToast({icon: 'content-copy', title: 'Making a copy…'});
    try {
      const copy = await dispatch(duplicateProject(project.id));
      showToast({
        tone: 'success',
        title: 'Project duplicated',
        message: copy.title,
      });
    } catch {
      showToast({
        tone: 'error',
        title: "Couldn't duplicate this project",
        message: 'Free up some space on your phone, then try again.',
      });
    } finally {
      setIsDuplicating(false);
    }
  }

  function handleSplitAgain() {
    closePanel();
    runWithinQuota('split', () =>
      dispatch(stemRestoreRequested({projectId: project.id})),
    );
  }

  function handleDelete() {
    closePanel();
    dispatch(deleteProject(project.id));
  }

  return (
    <>
      <Sheet isOpen={panel === 'menu'} onClose={closePanel}>
        <AppText role="heading" variant="title">
          {project.title}
        </AppText>
        <ActionRow
          icon="play-circle-outline"
          title="Open"
          onPress={handleOpen}
        />
        <ActionRow
          icon="pencil-outline"
          title="Rename"
          onPress={() => onPanelChange('rename')}
        />
        {isReady && hasMissingStems && (
          <ActionRow
            icon="refresh"
            title="Split again"
            description="Brings back the missing stems. Your takes and mix stay."
            onPress={handleSplitAgain}
          />
        )}
        {isReady && (
          <ActionRow
            icon="content-copy"
            title="Duplicate"
            isBusy={isDuplicating}
            onPress={handleDuplicate}
          />
        )}
        {/* Deleting the original during a copy would leave the copy without files. */}
        <ActionRow
          icon="trash-can-outline"
          title="Delete"
          color={colors.danger}
          isBusy={isDuplicating}
          onPress={() => onPanelChange('delete')}
        />
      </Sheet>
      <RenameDialog
        isOpen={panel === 'rename'}
        title="Rename project"
        name={project.title}
        onRename={title =>
          dispatch(projectRenamed({projectId: project.id, title}))
        }
        onClose={closePanel}
      />
      <ConfirmDialog
        isOpen={panel === 'delete'}
        title="Delete this project?"
        message={`“${project.title}” will be removed, with all its stems and recordings. You can't undo this.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={handleDelete}
        onClose={closePanel}
      />
    </>
  );
}
