export {findMissingTrackIds} from './missingTracks';
export {ExportTarget, planExport} from './plan';
export {
  getExportsDirectory,
  InsufficientSpaceError,
  runExport,
} from './runExport';
export {estimateOutputBytes, exceedsWavLimit} from './sizes';
