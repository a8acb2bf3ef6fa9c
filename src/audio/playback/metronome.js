import {createBuffer} from '../graph/buffers';
import {dbToGain, framesToMs, msToFrames} from '../graph/units';
import {createBeatGrid} from './beatGrid';

const CLICK_MS = 40;
const CLICK_GAIN = 0.5;
const BEAT_FREQUENCY_HZ = 1200;
const COUNT_IN_FREQUENCY_HZ = 1800;
// Covers a busy JavaScript thread. A cancelled click stays in the native graph
// until its start time, so scheduling further ahead would pile them up in a drag.
const SCHEDULE_AHEAD_MS = 1500;

function createClickBuffer({audioEngine, sampleRate}, frequencyHz) {
  const frameCount = msToFrames(CLICK_MS, sampleRate);
  const samples = Float32Array.from({length: frameCount}, (_, frame) => {
    const envelope = CLICK_GAIN * dbToGain((-60 * frame) / frameCount);
    return (
      envelope * Math.sin((2 * Math.PI * frequencyHz * frame) / sampleRate)
    );
  });
  return createBuffer(audioEngine, [samples], sampleRate);
}

/**
 * Schedules clicks on the audio clock, in step with a stream.
 *
 * @param {import('../graph/nodeFactory').NodeFactory} nodes
 */
export function createMetronome(nodes, output) {
  const {sampleRate} = nodes;
  const beatBuffer = createClickBuffer(nodes, BEAT_FREQUENCY_HZ);
  const countInBuffer = createClickBuffer(nodes, COUNT_IN_FREQUENCY_HZ);
  let clicks = [];
  // The context frame up to which beats have been scheduled.
  let scheduledFrame = 0;

  // The earliest time that rounds to `frame`, so that a loop edge or a start
  // position set on a beat includes that beat.
  const getLowerBoundMs = frame => framesToMs(frame - 0.5, sampleRate);

  function playClick(buffer, frame) {
    clicks.push({frame, source: nodes.playBuffer(buffer, output, frame)});
  }

  function getBeatFrames(settings, stream, startFrame, endFrame) {
    const grid = createBeatGrid(settings);
    // The margin of a frame absorbs the rounding between the two clocks.
    const ranges = stream.timelineMap.getRanges(
      Math.max(0, stream.toStreamFrame(startFrame) - 1),
      stream.toStreamFrame(endFrame) + 1,
    );
    return ranges
      .flatMap(range =>
        grid
          .getClickTimesMs(
            getLowerBoundMs(range.startFrame),
            getLowerBoundMs(range.endFrame),
          )
          .map(timeMs => msToFrames(timeMs, sampleRate) - range.startFrame)
          .map(offset => stream.toContextFrame(range.streamFrame + offset)),
      )
      .filter(frame => frame >= startFrame && frame < endFrame);
  }

  return {
    /** Returns how many frames before `positionFrame` each count-in click sounds. */
    getCountInLeads: (settings, positionFrame) =>
      createBeatGrid(settings)
        .getCountInTimesMs(getLowerBoundMs(positionFrame))
        .map(timeMs => positionFrame - msToFrames(timeMs, sampleRate)),

    playCountIn(leads, startFrame) {
      leads.forEach(lead => playClick(countInBuffer, startFrame - lead));
    },

    /** Schedules the beats that follow those already scheduled. */
    scheduleBeats(settings, stream) {
      const nextFrame = nodes.getNextFrame();
      clicks = clicks.filter(({frame}) => frame >= nextFrame);
      const startFrame = Math.max(scheduledFrame, nextFrame, stream.startFrame);
      const endFrame = Math.min(
        nextFrame + msToFrames(SCHEDULE_AHEAD_MS, sampleRate),
        stream.getBufferedEndFrame(),
      );
      if (settings.isOn && startFrame < endFrame) {
        getBeatFrames(settings, stream, startFrame, endFrame).forEach(frame =>
          playClick(beatBuffer, frame),
        );
        scheduledFrame = endFrame;
      }
    },

    /** Cancels the clicks that are due at or after the context frame `frame`. */
    cancelFrom(frame) {
      clicks
        .filter(click => click.frame >= frame)
        .forEach(({source}) => source.stop(0));
      clicks = clicks.filter(click => click.frame < frame);
      scheduledFrame = frame;
    },
  };
}
