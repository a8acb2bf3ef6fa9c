import {getSettledFrame} from '../graph/automation';
import {roundUpToBlock} from '../graph/units';
import {createMetronome} from './metronome';
import {startStream} from './stream';
import {planStream} from './streamPlan';
import {createTrackQueues} from './trackQueues';

// A stream can skip only into its first chunk, and the rest of that chunk must
// last until the second one is read.
const MAX_SKIPPED_CHUNK_FRACTION = 0.8;

/**
 * @typedef {object} Cue Where playback starts from silence.
 * @property {number} positionFrame On the timeline.
 * @property {boolean} countIn
 *
 * @typedef {object} Anchor A point that a replacement stream continues from.
 * @property {number} positionFrame On the timeline.
 * @property {number} contextFrame When that position sounds.
 * @property {number} speed
 */

/**
 * Starts, replaces and stops streams, and keeps the metronome in step with them.
 *
 * @param {object} options
 * @param {import('./output').Output} options.output
 * @param {() => import('./playbackSettings').PlaybackSettings} options.getSettings
 * @param {boolean} options.isRecording
 */
export function createTransport({
  output,
  chunkReader,
  getSettings,
  isRecording,
  onProgress,
  onCountInEnded,
  onEnded,
  onError,
}) {
  const {nodes} = output;
  const metronome = createMetronome(nodes, output.masterInput);
  /** @type {import('./stream').Stream | null} */
  let stream = null;
  /** @type {Cue | null} Set until the stream for it has started. */
  let cue = null;
  let countInEndFrame = null;
  let isStale = false;
  let loading = null;

  const isRunning = () => stream !== null || cue !== null;
  const scheduleBeats = () =>
    metronome.scheduleBeats(getSettings().metronome, stream);

  /** @returns {Anchor} */
  function getAnchor() {
    const contextFrame = Math.max(nodes.getCurrentFrame(), stream.startFrame);
    const streamFrame = stream.toStreamFrame(contextFrame);
    const positionFrame = stream.timelineMap.getPosition(streamFrame);
    return {positionFrame, contextFrame, speed: stream.speed};
  }

  // The native stretcher misreads a start time that is not on a block boundary.
  const getEarliestFrame = ({stretch}) =>
    roundUpToBlock(getSettledFrame(nodes)) + stretch.latencyFrames;

  /** Skips the audio that the previous stream plays until the handover. */
  function getHandoverTiming(plan, {positionFrame, contextFrame, speed}) {
    const startFrame = Math.max(getEarliestFrame(plan), contextFrame);
    const isContinuous = plan.timelineMap.getPosition(0) === positionFrame;
    const elapsedFrames = Math.round((startFrame - contextFrame) * speed);
    return {startFrame, offsetFrames: isContinuous ? elapsedFrames : 0};
  }

  /** Plays the count-in, if any, and returns the timing of the stream after it. */
  function playCue(plan) {
    const earliestFrame = getEarliestFrame(plan);
    if (!cue.countIn) {
      return {startFrame: earliestFrame, offsetFrames: 0};
    }
    const leads = metronome.getCountInLeads(
      getSettings().metronome,
      plan.timelineMap.getPosition(0),
    );
    const startFrame = earliestFrame + roundUpToBlock(leads[0]);
    metronome.playCountIn(leads, startFrame);
    countInEndFrame = startFrame;
    nodes.scheduleCallback(startFrame, () => {
      if (countInEndFrame === startFrame) {
        onCountInEnded();
      }
    });
    return {startFrame, offsetFrames: 0};
  }

  function handleUnderrun() {
    // A take stays aligned only if the mix skips the gap instead of waiting.
    const recovery = isRecording
      ? reload()
      : start({positionFrame: stream.getPosition(), countIn: false});
    recovery.catch(onError);
  }

  function replaceStream(plan, queues, timing) {
    const previous = stream;
    cue = null;
    stream = startStream({
      nodes,
      plan,
      queues,
      ...timing,
      onProgress() {
        scheduleBeats();
        onProgress();
      },
      onUnderrun: handleUnderrun,
      onEnded,
    });
    isStale = stream.hasStartedLate;
    previous?.stop(timing.startFrame);
    metronome.cancelFrom(timing.startFrame);
    scheduleBeats();
  }

  async function loadStream() {
    const settings = getSettings();
    const anchor = stream && getAnchor();
    const {positionFrame} = anchor ?? cue;
    const plan = planStream({
      nodes,
      chunkReader,
      settings,
      positionFrame,
      isRecording,
    });
    const firstChunk = await plan.readChunk(0);
    if (isStale || !isRunning()) {
      return;
    }
    const inputs = settings.tracks.map(({id}) => output.getTrackInput(id));
    const queues = createTrackQueues(nodes, inputs, plan.stretch);
    queues.enqueue(firstChunk);
    const timing = anchor ? getHandoverTiming(plan, anchor) : playCue(plan);
    if (timing.offsetFrames > MAX_SKIPPED_CHUNK_FRACTION * plan.chunkFrames) {
      queues.stop(nodes.getNextFrame());
      isStale = true;
    } else {
      replaceStream(plan, queues, timing);
    }
  }

  /** One load runs at a time, so a drag costs no more reads than the disk can do. */
  async function loadUntilCurrent() {
    try {
      while (isStale && isRunning()) {
        isStale = false;
        await loadStream();
      }
    } finally {
      loading = null;
    }
  }

  /** Continues without a gap on a stream that has the current settings. */
  async function reload() {
    if (isRunning()) {
      isStale = true;
      loading ??= loadUntilCurrent();
      await loading;
    }
  }

  function stop() {
    const frame = nodes.getNextFrame();
    stream?.stop(frame);
    metronome.cancelFrom(frame);
    stream = null;
    cue = null;
    countInEndFrame = null;
  }

  /** @param {Cue} nextCue */
  function start(nextCue) {
    stop();
    cue = nextCue;
    return reload();
  }

  return {
    start,
    stop,
    reload,
    isRunning,
    getAnchor: () => stream && getAnchor(),
    /** Returns the timeline frame that sounds now. Requires `isRunning()`. */
    getPosition: () => (stream ? stream.getPosition() : cue.positionFrame),

    rescheduleBeats() {
      if (stream) {
        metronome.cancelFrom(Math.max(nodes.getNextFrame(), stream.startFrame));
        scheduleBeats();
      }
    },
  };
}
