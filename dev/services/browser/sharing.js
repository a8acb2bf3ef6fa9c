import {createSharing as createRecordingSharing} from '../sharing';
import {downloadFile} from './downloadFile';

/** Downloads each shared file. */
export const createSharing = () => createRecordingSharing(downloadFile);
