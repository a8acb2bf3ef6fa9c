import {getExportsDirectory} from '../../../audio/export';
import {getStagingDirectory} from '../../../audio/import';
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
    for (const project of selectProjects(getState())) {
      await dispatch(deleteProject(project.id));
    }
    await dispatch(deleteRecordingData());
    await fileSystem.remove(getStagingDirectory(fileSystem));
    await fileSystem.remove(getExportsDirectory(fileSystem));
  };
