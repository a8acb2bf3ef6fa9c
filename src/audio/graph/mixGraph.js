import {getDelayTailMs} from './delayStage';
import {createReverbBuses, getReverbTailMs} from './reverbBuses';
import {isTrackAudible} from './trackSettings';
import {createTrackStrip} from './trackStrip';

/**
 * The native engine has two queues of 1,024 entries that only a rendered block
 * empties. Too many nodes and connections hang the caller; too many other events
 * are dropped. This many tracks fit with every effect, a source each and a limiter.
 */
export const MAX_TRACKS_PER_BATCH = 6;

/** Returns how long a track's effects take to fall by 60 dB after its end. */
export const getEffectTailMs = track =>
  getDelayTailMs(track) + getReverbTailMs(track);

/**
 * Builds the tracks' processing and sums it into `output`, without limiting.
 * Playback and export both use it.
 *
 * @param {import('./nodeFactory').NodeFactory} nodes
 */
export function createMixGraph(nodes, output) {
  const reverbBuses = createReverbBuses(nodes, output);
  const strips = new Map();

  /**
   * A new track takes its settings at once; a known one glides to them.
   *
   * @param {import('./trackSettings').TrackSettings[]} tracks
   */
  function setTracks(tracks) {
    for (const [trackId, strip] of strips) {
      if (!tracks.some(({id}) => id === trackId)) {
        strip.remove();
        strips.delete(trackId);
      }
    }
    for (const track of tracks) {
      if (!strips.has(track.id)) {
        strips.set(track.id, createTrackStrip(nodes, output, reverbBuses));
      }
      strips.get(track.id).update(track, isTrackAudible(track, tracks));
    }
  }

  return {setTracks, getInput: trackId => strips.get(trackId)?.input};
}
