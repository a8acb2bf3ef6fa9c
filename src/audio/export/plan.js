import {LIMITER_CEILING} from '../graph/limiter';
import {getEffectTailMs} from '../graph/mixGraph';
import {isTrackAudible} from '../graph/trackSettings';
import {dbToGain, msToFrames} from '../graph/units';
import {getTimelineFrameCount, getTrackSpan} from '../playback/trackTiming';
import {createBaseName, deduplicateNames} from './fileNames';
import {MIME_TYPES} from './formats';

export const ExportTarget = {Mix: 'mix', Stems: 'stems', Track: 'track'};

const MAX_TAIL_MS = 30_000;
// Cancels the pan law's -3 dB, so that an untouched stem keeps its level.
const SINGLE_TRACK_GAIN = Math.SQRT2;
// Resampling and AAC encoding raise peaks, which would clip under the usual ceiling.
const CONVERSION_CEILING = dbToGain(-2);

/**
 * @typedef {object} ExportRequest
 * @property {{title: string, sampleRate: number}} project
 * @property {object[]} tracks All tracks of the project, in lane order.
 * @property {string[]} missingTrackIds Tracks whose files cannot be read.
 * @property {string} target An ExportTarget value.
 * @property {string} [trackId] For `ExportTarget.Track`.
 * @property {{startMs: number, endMs: number} | null} loop Null exports everything.
 * @property {'wav' | 'm4a'} format
 * @property {number} sampleRate Of the output.
 *
 * @typedef {object} Mixdown One audio file. Frames are timeline frames.
 * @property {string} name
 * @property {object[]} tracks Neither muted nor solo.
 * @property {number} sampleRate The project's, at which it is rendered.
 * @property {number} startFrame
 * @property {number} endFrame Exclusive.
 * @property {boolean} isTailCut Whether effects still sound at `endFrame`.
 * @property {number} gain Applied before the limiter.
 * @property {number} ceiling The limiter's, as a linear amplitude.
 *
 * @typedef {object} ExportPlan
 * @property {string} target
 * @property {'wav' | 'm4a'} format
 * @property {number} sampleRate Of the output.
 * @property {Mixdown[]} mixdowns Empty when there is no audio to export.
 * @property {string | null} archiveName The zip that holds the mixdowns, if any.
 * @property {string} mimeType
 * @property {object[]} missingTracks Requested tracks that are left out.
 */

function selectTracks({tracks, target, trackId}) {
  switch (target) {
    case ExportTarget.Mix:
      return tracks.filter(track => isTrackAudible(track, tracks));
    case ExportTarget.Track:
      return tracks.filter(({id}) => id === trackId);
    default:
      return tracks;
  }
}

/** Starts at zero, so that single tracks line up in a DAW, and includes effect tails. */
function getFullRange(tracks, sampleRate) {
  const tailEndFrame = Math.max(
    ...tracks.map(
      track =>
        getTrackSpan(track, sampleRate).endFrame +
        msToFrames(getEffectTailMs(track), sampleRate),
    ),
  );
  const maxEndFrame =
    getTimelineFrameCount(tracks, sampleRate) +
    msToFrames(MAX_TAIL_MS, sampleRate);
  return {
    startFrame: 0,
    endFrame: Math.min(tailEndFrame, maxEndFrame),
    isTailCut: tailEndFrame > maxEndFrame,
  };
}

/** Has neither tail nor fade, so that the file repeats in time. */
const getLoopRange = ({startMs, endMs}, sampleRate) => ({
  startFrame: msToFrames(startMs, sampleRate),
  endFrame: msToFrames(endMs, sampleRate),
  isTailCut: false,
});

function groupTracks(tracks, {project: {title}, target}) {
  if (target === ExportTarget.Mix) {
    const mix = {baseName: createBaseName(title), tracks, gain: 1};
    return tracks.length > 0 ? [mix] : [];
  }
  const baseNames = deduplicateNames(
    tracks.map(({name}) => createBaseName(title, name)),
  );
  return tracks.map((track, index) => ({
    baseName: baseNames[index],
    tracks: [track],
    gain: SINGLE_TRACK_GAIN,
  }));
}

/**
 * @param {ExportRequest} request
 * @returns {ExportPlan}
 */
export function planExport(request) {
  const {project, missingTrackIds, target, loop, format, sampleRate} = request;
  const isArchive = target === ExportTarget.Stems;
  const isConverted = format !== 'wav' || sampleRate !== project.sampleRate;
  const suffix = loop ? ' (loop)' : '';

  const isMissing = ({id}) => missingTrackIds.includes(id);
  const requestedTracks = selectTracks(request);
  const includedTracks = requestedTracks
    .filter(track => !isMissing(track))
    .map(track => ({...track, muted: false, solo: false}));

  const planMixdown = ({baseName, tracks, gain}) => ({
    name: `${baseName}${suffix}.${format}`,
    tracks,
    sampleRate: project.sampleRate,
    ...(loop
      ? getLoopRange(loop, project.sampleRate)
      : getFullRange(tracks, project.sampleRate)),
    gain,
    ceiling: isConverted ? CONVERSION_CEILING : LIMITER_CEILING,
  });

  return {
    target,
    format,
    sampleRate,
    mixdowns: groupTracks(includedTracks, request).map(planMixdown),
    archiveName: isArchive
      ? `${createBaseName(project.title, 'Stems')}${suffix}.zip`
      : null,
    mimeType: MIME_TYPES[isArchive ? 'zip' : format],
    missingTracks: requestedTracks.filter(isMissing),
  };
}
