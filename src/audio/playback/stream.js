import {clamp} from '../../utils/clamp';

// Rides out a slow disk or a busy JavaScript thread for about three seconds.
const BUFFERED_CHUNK_COUNT = 4;

/** @typedef {ReturnType<typeof startStream>} Stream */

/**
 * Starts `queues`, which hold the first chunk, and keeps them filled. The tracks,
 * loop and speed of a stream are fixed; a change replaces the stream.
 *
 * @param {object} options
 * @param {import('../graph/nodeFactory').NodeFactory} options.nodes
 * @param {import('./streamPlan').StreamPlan} options.plan
 * @param {number} options.startFrame The context frame of the first sound.
 * @param {number} options.offsetFrames The stream frame that sounds then.
 * @param {() => void} options.onProgress Called about twice a second.
 * @param {() => void} options.onUnderrun The queues ran dry and must be replaced.
 * @param {() => void} options.onEnded
 */
export function startStream({
  nodes,
  plan,
  queues,
  startFrame,
  offsetFrames,
  onProgress,
  onUnderrun,
  onEnded,
}) {
  const {chunkFrames, frameCount, stretch, timelineMap} = plan;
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

  async function fillQueues() {
    const targetFrames = BUFFERED_CHUNK_COUNT * chunkFrames;
    isFilling = true;
    while (isActive && enqueuedFrames - getPlayedFrames() < targetFrames) {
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
      fillQueues();
    }
  }

  queues.start(startFrame, offsetFrames);
  const hasStartedLate = isOverdue(offsetFrames);
  scheduleTick();
  fillQueues();

  return {
    timelineMap,
    startFrame,
    speed: stretch.speed,
    /** If true, the tracks may have started in different blocks. */
    hasStartedLate,
    toStreamFrame,
    toContextFrame,
    /** Returns the timeline frame that sounds now. It stands still in a stall. */
    getPosition: () => timelineMap.getPosition(getPlayedFrames()),
    /** Returns the context frame at which the enqueued audio ends. */
    getBufferedEndFrame: () => toContextFrame(getBufferedFrames()),

    stop(contextFrame) {
      isActive = false;
      queues.stop(contextFrame);
    },
  };
}
