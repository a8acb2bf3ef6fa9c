import {roundUpToBlock} from '../graph/units';
import {createMetronome} from './metronome';
import {startStream} from './stream';
import {planStream} from './streamPlan';
import {getHandoverTiming, getStartTiming} from './streamTiming';
import {createTrackQueues} from './trackQueues';

// A stream can skip only into its first chunk, and the rest of that chunk must
// last until the second one is read.
const MAX_SKIPPED_CHUNK_FRACTION = 0.8;

/**
 * @typedef {object} Cue Where playback starts from silence.
 * @property {number} positionFrame On the timeline.
 * @property {boolean} countIn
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
  let countInTiming = null;
  let isStale = false;
  let loading = null;
  // A further replacement waits for this one, so at most two streams hold audio.
  let isHandingOver = false;
  // Grows while reads are so slow that playback outruns a replacement stream.
  let anchorLeadFrames = 0;

  const isRunning = () => stream !== null || cue !== null;
  const shouldLoad = () => isStale && (stream ? !isHandingOver : cue !== null);
  const scheduleBeats = () =>
    metronome.scheduleBeats(getSettings().metronome, stream);

  /** Schedules the clicks, and returns the timing of the stream that follows them. */
  function playCountIn(plan) {
    const leads = metronome
      .getCountInLeads(getSettings().metronome, plan.timelineMap.getPosition(0))
      .map(timelineFrames => Math.round(timelineFrames / plan.stretch.speed));
    const timing = getStartTiming(nodes, plan, leads[0]);
    metronome.playCountIn(leads, timing.startFrame);
    countInTiming = timing;
    nodes.scheduleCallback(timing.startFrame, () => {
      if (countInTiming === timing) {
        onCountInEnded();
      }
    });
    return timing;
  }

  function scheduleStart(plan, anchor) {
    if (anchor) {
      return getHandoverTiming(nodes, plan, stream, anchor);
    }
    return cue.countIn ? playCountIn(plan) : getStartTiming(nodes, plan, 0);
  }

  function handleProgress({stretch}) {
    scheduleBeats();
    onProgress();
    const ageFrames = nodes.getCurrentFrame() - stream.startFrame;
    if (ageFrames > stretch.lifetimeFrames && !loading) {
      reload().catch(onError);
    }
  }

  function handleUnderrun() {
    // A take stays aligned only if the mix skips the gap instead of waiting.
    const recovery = isRecording
      ? reload()
      : start({positionFrame: stream.getPosition(), countIn: false});
    recovery.catch(onError);
  }

  async function retireStream(previous, frame) {
    isHandingOver = true;
    await previous.stop(frame);
    isHandingOver = false;
    await loadIfStale();
  }

  function replaceStream(plan, queues, timing) {
    const previous = stream;
    cue = null;
    stream = startStream({
      nodes,
      plan,
      queues,
      timing,
      onProgress: () => handleProgress(plan),
      onUnderrun: handleUnderrun,
      onEnded,
    });
    isStale = stream.hasStartedLate;
    if (previous) {
      retireStream(previous, timing.fadeInFrame).catch(onError);
    }
    metronome.cancelFrom(timing.startFrame);
    scheduleBeats();
  }

  async function loadStream() {
    const settings = getSettings();
    const anchor = stream?.getAnchor(anchorLeadFrames);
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
    const timing = scheduleStart(plan, anchor);
    if (timing.offsetFrames > MAX_SKIPPED_CHUNK_FRACTION * plan.chunkFrames) {
      queues.stop(nodes.getNextFrame());
      anchorLeadFrames += roundUpToBlock(plan.chunkFrames / 2);
      isStale = true;
    } else {
      anchorLeadFrames = 0;
      replaceStream(plan, queues, timing);
    }
  }

  /** One load runs at a time, so a drag costs no more reads than the disk can do. */
  async function loadUntilCurrent() {
    try {
      while (shouldLoad()) {
        isStale = false;
        await loadStream();
      }
    } finally {
      loading = null;
    }
  }

  async function loadIfStale() {
    if (shouldLoad()) {
      loading ??= loadUntilCurrent();
      await loading;
    }
  }

  /** Continues without a gap on a stream that has the current settings. */
  function reload() {
    isStale = true;
    return loadIfStale();
  }

  function stop() {
    const frame = nodes.getNextFrame();
    stream?.stop(frame);
    metronome.cancelFrom(frame);
    stream = null;
    cue = null;
    countInTiming = null;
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
    getAnchor: () => stream?.getAnchor(0),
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
