export {findMissingTrackIds} from './missingTracks';
export {ExportTarget, planExport} from './plan';
export {getExportsDirectory, runExport} from './runExport';
export {estimateOutputBytes, exceedsWavLimit} from './sizes';
