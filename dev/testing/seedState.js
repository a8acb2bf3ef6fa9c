import {
  getProjectDirectory,
  getTrackFilePath,
  toAbsolutePath,
  writeBeatTimes,
} from '../../src/audio/files';
import {
  ProjectStatus,
  SplitMode,
  STEM_TYPES_BY_SPLIT_MODE,
} from '../../src/constants/project';
import {loadStore} from '../../src/stores';
import {projectAdded} from '../../src/stores/slices/projects';
import {createProject} from '../../src/stores/slices/projects/project';
import {settingsChanged} from '../../src/stores/slices/settings';
import {createTrack, tracksAdded} from '../../src/stores/slices/tracks';
import {createId} from '../../src/utils/ids';
import {saveState} from './saveState';
import {STEM_FREQUENCIES_HZ, TRACK_FREQUENCY_HZ} from './tones';
import {writeToneTrack} from './writeToneTrack';

/**
 * @typedef {object} Seed
 * @property {object[]} [projects] Project fields; by default a ready, five-stem
 *   project of 10 s. `beatTimesMs` writes its beats. `tracks` lists Track fields
 *   plus `frequencyHz` and `isFileMissing`; by default those of the split mode.
 * @property {object} [settings]
 */

function getDefaultTracks({status, splitMode}) {
  if (status !== ProjectStatus.Ready) {
    return [];
  }
  return splitMode === SplitMode.None
    ? [{kind: 'original'}]
    : STEM_TYPES_BY_SPLIT_MODE[splitMode].map(stemType => ({stemType}));
}

async function seedTrack(fileSystem, project, trackSeed, order) {
  const {
    frequencyHz = STEM_FREQUENCIES_HZ[trackSeed.stemType] ?? TRACK_FREQUENCY_HZ,
    isFileMissing = false,
    id = createId(),
    durationMs = project.durationMs,
    ...fields
  } = trackSeed;
  const {sampleRate} = project;
  const track = createTrack({
    id,
    projectId: project.id,
    kind: 'stem',
    filePath: getTrackFilePath(project.id, id),
    channelCount: fields.kind === 'recording' ? 1 : 2,
    frameCount: Math.round((durationMs / 1000) * sampleRate),
    durationMs,
    order,
    ...fields,
  });
  if (!isFileMissing) {
    await writeToneTrack(fileSystem, track, {frequencyHz, sampleRate});
  }
  return track;
}

const seedProject =
  ({tracks: trackSeeds, beatTimesMs, ...fields}) =>
  async (dispatch, getState, {fileSystem}) => {
    const project = createProject({
      title: 'Paper Lanterns',
      durationMs: 10_000,
      status: ProjectStatus.Ready,
      ...fields,
    });
    const directory = getProjectDirectory(project.id);
    await fileSystem.makeDirectory(toAbsolutePath(fileSystem, directory));
    if (beatTimesMs) {
      await writeBeatTimes(fileSystem, project.id, beatTimesMs);
    }
    const tracks = await Promise.all(
      (trackSeeds ?? getDefaultTracks(project)).map((trackSeed, order) =>
        seedTrack(fileSystem, project, trackSeed, order),
      ),
    );
    // Tracks first: adding them to an existing project would change updatedAt.
    dispatch(tracksAdded(tracks));
    dispatch(projectAdded(project));
  };

/**
 * Stores what an earlier launch would have left, for the next one to load.
 *
 * @param {import('../../src/services').Services} services
 * @param {Seed} seed
 */
export async function seedState(services, {projects = [], settings = {}}) {
  const {dispatch} = await loadStore(services);
  dispatch(settingsChanged(settings));
  for (const project of projects) {
    await dispatch(seedProject(project));
  }
  await dispatch(saveState());
}
