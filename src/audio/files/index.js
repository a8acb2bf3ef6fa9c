export {readBeatTimes, writeBeatTimes} from './beatTimes';
export {
  getProjectDirectory,
  getTrackFilePath,
  PROJECTS_DIRECTORY,
  toAbsolutePath,
} from './paths';
export {openPcmReader} from './pcmReader';
export {
  encodePeak,
  openPeaksReader,
  PEAKS_PER_SECOND,
  writePeaks,
} from './peaks';
export {
  getProjectPath,
  getProjectSizeBytes,
  listStoredProjectIds,
} from './projectDirectories';
export {copyTrackFiles, removeTrackFiles} from './trackFiles';
export {
  BYTES_PER_SAMPLE,
  readWavHeader,
  repairWavHeader,
  WAV_HEADER_BYTES,
  writeWavHeader,
} from './wav';
export {writeAtomically} from './writeAtomically';
