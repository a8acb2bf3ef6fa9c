import {getExportsDirectory} from '../../../audio/export';
import {getStagingDirectory} from '../../../audio/import';
import {projectDeleted} from '../projects';
import {selectProjects} from '../projects/selectors';
import {deleteProject} from '../projects/thunks';
import {deleteRecordingData} from '../recording/thunks';
import {settingsReset} from '.';

/**
 * Removes every project with its files and server copies, cached imports and
 * exports, and the settings. The install ID, usage and subscription remain.
 */
export const deleteAllData =
  () =>
  async (dispatch, getState, {fileSystem}) => {
    dispatch(settingsReset());
    const projectIds = selectProjects(getState()).map(({id}) => id);
    // Removing files takes time, in which no project may be left to open.
    projectIds.forEach(projectId => dispatch(projectDeleted({projectId})));
    for (const projectId of projectIds) {
      await dispatch(deleteProject(projectId));
    }
    await dispatch(deleteRecordingData());
    await fileSystem.remove(getStagingDirectory(fileSystem));
    await fileSystem.remove(getExportsDirectory(fileSystem));
  };
