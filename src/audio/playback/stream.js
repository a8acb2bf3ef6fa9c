import {clamp} from '../../utils/clamp';

// Absorbs a slow disk or a busy JavaScript thread for about three seconds.
const BUFFERED_CHUNK_COUNT = 4;
// A new stream overlaps the previous one, and a drag soon replaces it too.
const INITIAL_CHUNK_COUNT = 2;

/** @typedef {ReturnType<typeof startStream>} Stream */

/**
 * Starts `queues`, which hold the first chunk, and keeps them filled. The tracks,
 * loop and speed of a stream are fixed; a change replaces the stream.
 *
 * @param {object} options
 * @param {import('../graph/nodeFactory').NodeFactory} options.nodes
 * @param {import('./streamPlan').StreamPlan} options.plan
 * @param {import('./streamTiming').StreamTiming} options.timing
 * @param {() => void} options.onProgress Called about twice a second.
 * @param {() => void} options.onUnderrun The queues ran empty and must be replaced.
 * @param {() => void} options.onEnded
 */
export function startStream({
  nodes,
  plan,
  queues,
  timing,
  onProgress,
  onUnderrun,
  onEnded,
}) {
  const {chunkFrames, frameCount, stretch, timelineMap} = plan;
  const {startFrame, offsetFrames, fadeInFrame} = timing;
  let enqueuedFrames = chunkFrames;
  let isFilling = false;
  let isActive = true;

  const toStreamFrame = contextFrame =>
    offsetFrames + Math.round((contextFrame - startFrame) * stretch.speed);
  const toContextFrame = streamFrame =>
    startFrame + Math.round((streamFrame - offsetFrames) / stretch.speed);
  const getBufferedFrames = () => Math.min(enqueuedFrames, frameCount);
  const getPlayedFrames = () =>
    clamp(
      toStreamFrame(nodes.getCurrentFrame()),
      Math.min(offsetFrames, frameCount),
      getBufferedFrames(),
    );

  /** Whether the queues may already have needed `streamFrame`. */
  const isOverdue = streamFrame =>
    nodes.getNextFrame() > toContextFrame(streamFrame) - stretch.latencyFrames;

  /**
   * An empty native queue stalls, and continues with its next buffer. A track
   * that got that buffer a block before the others would stay ahead of them, so
   * the deadline is checked after enqueuing as well.
   */
  function enqueueChunk(buffers) {
    if (!isOverdue(enqueuedFrames)) {
      queues.enqueue(buffers);
    }
    if (isOverdue(enqueuedFrames)) {
      isActive = false;
      onUnderrun();
    } else {
      enqueuedFrames += chunkFrames;
      onProgress();
    }
  }

  /** Reads until `chunkCount` chunks are enqueued, the playing one included. */
  async function fillQueues(chunkCount) {
    const thresholdFrames = (chunkCount - 1) * chunkFrames;
    isFilling = true;
    while (isActive && enqueuedFrames - getPlayedFrames() <= thresholdFrames) {
      const buffers = await plan.readChunk(enqueuedFrames);
      if (isActive) {
        enqueueChunk(buffers);
      }
    }
    isFilling = false;
  }

  function scheduleTick() {
    const remainingFrames = (frameCount - getPlayedFrames()) / stretch.speed;
    const stepFrames = Math.ceil(Math.min(chunkFrames / 2, remainingFrames));
    nodes.scheduleCallback(nodes.getCurrentFrame() + stepFrames, handleTick);
  }

  function handleTick() {
    if (!isActive) {
      return;
    }
    if (getPlayedFrames() >= frameCount) {
      onEnded();
      return;
    }
    scheduleTick();
    onProgress();
    if (!isFilling) {
      fillQueues(BUFFERED_CHUNK_COUNT);
    }
  }

  queues.start(timing);
  const hasStartedLate = isOverdue(offsetFrames);
  scheduleTick();
  fillQueues(INITIAL_CHUNK_COUNT);

  return {
    timelineMap,
    startFrame,
    fadeInFrame,
    speed: stretch.speed,
    /** If true, the tracks may have started in different blocks. */
    hasStartedLate,
    toStreamFrame,
    toContextFrame,
    /** Returns the timeline frame that sounds now. It stands still in a stall. */
    getPosition: () => timelineMap.getPosition(getPlayedFrames()),
    /** Returns the context frame at which the enqueued audio ends. */
    getBufferedEndFrame: () => toContextFrame(getBufferedFrames()),

    /**
     * Returns what plays `leadFrames` from now, ignoring any stall.
     *
     * @returns {import('./streamTiming').Anchor}
     */
    getAnchor(leadFrames) {
      const contextFrame = Math.max(
        nodes.getCurrentFrame() + leadFrames,
        startFrame,
      );
      const positionFrame = timelineMap.getPosition(
        toStreamFrame(contextFrame),
      );
      return {positionFrame, contextFrame};
    },

    stop(contextFrame) {
      isActive = false;
      return queues.stop(contextFrame);
    },
  };
}
