import {
  getTrackFilePath,
  openPcmReader,
  toAbsolutePath,
  writeBeatTimes,
} from '../../audio/files';
import {framesToMs} from '../../audio/graph/units';
import {importTrack} from '../../audio/import';
import {AudioType, STEM_TYPES_BY_SPLIT_MODE} from '../../constants/project';
import {checkFreeSpace} from '../../utils/freeSpace';
import {getRequiredBytes} from '../../utils/projects/requiredSpace';
import {splitCompleted, transferProgressed} from '../slices/projects';
import {createTrack, tracksAdded} from '../slices/tracks';
import {downloadStem, getDownloadPath} from './downloadStem';
import {fetchJob} from './pollJob';

// The part of a stem's progress that its download takes; decoding takes the rest.
const DOWNLOAD_SHARE = 0.8;

const SPEECH_TRACK_NAMES = {vocals: 'Voice', instrumental: 'Background'};

const getStemFilePath = (project, stemType) =>
  getTrackFilePath(project.id, project.stemTrackIds[stemType]);

async function listMissingStems(fileSystem, project, stems) {
  const isStored = await Promise.all(
    stems.map(({type}) =>
      fileSystem.exists(
        toAbsolutePath(fileSystem, getStemFilePath(project, type)),
      ),
    ),
  );
  return stems.filter((_, index) => !isStored[index]);
}

async function storeStem(context, project, {stem, onProgress}) {
  const {services, signal} = context;
  const flacPath = getDownloadPath(services.fileSystem, project.id);
  try {
    await downloadStem(context, {
      stem,
      path: flacPath,
      onProgress: fraction => onProgress(fraction * DOWNLOAD_SHARE),
    });
    await importTrack(services, {
      sourcePath: flacPath,
      filePath: getStemFilePath(project, stem.type),
      sampleRate: project.sampleRate,
      isExcludedFromBackup: true,
      onProgress: fraction =>
        onProgress(DOWNLOAD_SHARE + fraction * (1 - DOWNLOAD_SHARE)),
      signal,
    });
  } finally {
    await services.fileSystem.remove(flacPath);
  }
}

async function storeMissingStems(context, project, stems) {
  const {fileSystem} = context.services;
  const missingStems = await listMissingStems(fileSystem, project, stems);
  let storedStemCount = stems.length - missingStems.length;

  function reportProgress(stemFraction) {
    const fraction = (storedStemCount + stemFraction) / stems.length;
    context.dispatch(transferProgressed({projectId: project.id, fraction}));
  }

  for (const stem of missingStems) {
    await checkFreeSpace(
      fileSystem,
      getRequiredBytes(project, storedStemCount),
    );
    reportProgress(0);
    await storeStem(context, project, {stem, onProgress: reportProgress});
    storedStemCount += 1;
  }
}

function readStemTracks(fileSystem, project) {
  const stemTypes = STEM_TYPES_BY_SPLIT_MODE[project.splitMode];
  const isSpeech = project.audioType === AudioType.Speech;
  return Promise.all(
    stemTypes.map(async (stemType, order) => {
      const filePath = getStemFilePath(project, stemType);
      const {channelCount, frameCount} = await openPcmReader(
        fileSystem,
        filePath,
      );
      return createTrack({
        id: project.stemTrackIds[stemType],
        projectId: project.id,
        kind: 'stem',
        stemType,
        ...(isSpeech && {name: SPEECH_TRACK_NAMES[stemType]}),
        order,
        filePath,
        channelCount,
        frameCount,
        durationMs: Math.round(framesToMs(frameCount, project.sampleRate)),
      });
    }),
  );
}

/** Writes the beat times to a file and returns what the project record keeps. */
async function storeAnalysis(fileSystem, projectId, {bpm, key, beatTimesMs}) {
  if (beatTimesMs) {
    await writeBeatTimes(fileSystem, projectId, beatTimesMs);
  }
  return {bpm, key};
}

/**
 * Turns a finished job into tracks. Stems that an interrupted run has stored
 * are not downloaded again.
 *
 * @param {import('./runSplit').SplitContext} context
 */
export async function storeStems(context, project) {
  const {fileSystem} = context.services;
  const projectId = project.id;
  const job = await fetchJob(context, project);
  await storeMissingStems(context, project, job.stems);

  const tracks = await readStemTracks(fileSystem, project);
  const analysis =
    job.analysis && (await storeAnalysis(fileSystem, projectId, job.analysis));
  const [{durationMs}] = tracks;
  context.dispatch(tracksAdded(tracks));
  context.dispatch(splitCompleted({projectId, durationMs, analysis}));
}
