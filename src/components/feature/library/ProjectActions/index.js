import {useDispatch} from 'react-redux';
import {projectRenamed} from '../../../../stores/slices/projects';
import {deleteProject} from '../../../../stores/slices/projects/thunks';
import ConfirmDialog from '../../../common/ConfirmDialog';
import RenameDialog from '../../../common/RenameDialog';
import ActionSheet from './ActionSheet';

/**
 * A project's action sheet and the dialogs that it leads to.
 *
 * @param {object} props
 * @param {object} props.project
 * @param {'menu' | 'rename' | 'delete' | null} props.panel The one that is open.
 * @param {(panel: string | null) => void} props.onPanelChange
 * @param {(project: object) => void} props.onOpen
 */
export default function ProjectActions(props) {
  const {project, panel, onPanelChange} = props;
  const dispatch = useDispatch();
  const closePanel = () => onPanelChange(null);

  function handleDelete() {
    closePanel();
    dispatch(deleteProject(project.id));
  }

  return (
    <>
      <ActionSheet {...props} />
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
