import {PROJECTS_DIRECTORY, toAbsolutePath} from '../audio/files';
import {STORAGE_KEY} from './persistence';
import {deleteRecordingData} from './slices/recording/thunks';

/** Discards stored state that cannot be read, with the audio files it indexed. */
export const discardUnreadableState =
  () =>
  async (dispatch, getState, {fileSystem, storage}) => {
    await fileSystem.remove(toAbsolutePath(fileSystem, PROJECTS_DIRECTORY));
    await dispatch(deleteRecordingData());
    await storage.removeItem(STORAGE_KEY);
  };
