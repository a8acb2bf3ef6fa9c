import {exceedsWavLimit, ExportTarget} from '../../audio/export';
import {describeInsufficientSpace, InsufficientSpaceError} from '../freeSpace';

/**
 * @typedef {import('../../audio/export/plan').ExportPlan} ExportPlan
 * @typedef {{title: string, message: string}} Message
 */

export const TARGET_WORDING = {
  [ExportTarget.Mix]: {
    action: 'Export mix',
    rendering: 'Rendering your mix',
    ready: 'Your mix is ready',
  },
  [ExportTarget.Stems]: {
    action: 'Export stems',
    rendering: 'Rendering your stems',
    ready: 'Your stems are ready',
  },
  [ExportTarget.Track]: {
    action: 'Export track',
    rendering: 'Rendering your track',
    ready: 'Your track is ready',
  },
};

const listNames = tracks => tracks.map(({name}) => name).join(', ');

/**
 * @param {ExportPlan} plan
 * @returns {Message | null} Why the plan cannot be exported.
 */
export function findExportProblem(plan) {
  const {mixdowns, missingTracks} = plan;
  if (mixdowns.length === 0 && missingTracks.length > 0) {
    return {
      title: 'Nothing to export',
      message: `The audio of ${listNames(missingTracks)} is missing. Export another track, or see the Mixer for how to get it back.`,
    };
  }
  if (mixdowns.length === 0) {
    return {
      title: 'Every track is muted',
      message: 'Unmute a track in the Mixer, or choose Each stem.',
    };
  }
  if (exceedsWavLimit(plan)) {
    return {
      title: 'Too long for WAV',
      message:
        'A WAV file holds about 6 hours. Choose M4A, or set a loop in the Mixer and export that part.',
    };
  }
  return null;
}

/** @returns {Message} */
export const describeMissingTracks = missingTracks => ({
  title: `${listNames(missingTracks)} will be left out`,
  message: 'The audio is missing. See the Mixer for how to get it back.',
});

/** @returns {Message} */
export function describeExportError(error) {
  if (error instanceof InsufficientSpaceError) {
    return describeInsufficientSpace(error);
  }
  return {
    title: "The export didn't finish",
    message:
      'Your project is unchanged. Try again, or choose the other format.',
  };
}
