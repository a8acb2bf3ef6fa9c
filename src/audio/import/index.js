export {decodeAudio} from './decodeAudio';
export {UnreadableAudioError, UnsupportedCodecError} from './errors';
export {importTrack} from './importTrack';
export {inspectAudio} from './inspectAudio';
export {readPreviewPeaks} from './readPreviewPeaks';
export {getStagingDirectory, stageFile} from './staging';
