import {msToFrames} from '../../../src/audio/graph/units';
import {TRACK_FREQUENCY_HZ} from '../../testing/tones';
import {CAPTURE_BLOCK_FRAMES, createCaptureFile} from '../captureFile';

export const INPUT_AMPLITUDE = 0.25;

// A busy JavaScript thread receives most blocks late.
const DELIVERY_DELAYS_MS = [31, 12, 40, 7, 22, 0, 17];

function createToneBlock(blockIndex, frequencyHz, sampleRate) {
  const {sin, PI} = Math;
  return new Float32Array(CAPTURE_BLOCK_FRAMES).map((_, index) => {
    const seconds = (blockIndex * CAPTURE_BLOCK_FRAMES + index) / sampleRate;
    return INPUT_AMPLITUDE * sin(2 * PI * frequencyHz * seconds);
  });
}

/**
 * Captures a tone at TRACK_FREQUENCY_HZ as the virtual audio clock advances. It
 * feeds nothing to the monitor.
 */
export function createRecorder({audioEngine, audioSession, fileSystem}) {
  let startDelayMs = 0;
  let startError = null;
  let isLoopback = false;
  let capture = null;

  function scheduleBlock(scheduledCapture, blockIndex) {
    const {monitor, sampleRate, startFrame, file, onAudio, onError} =
      scheduledCapture;
    const endFrame = startFrame + (blockIndex + 1) * CAPTURE_BLOCK_FRAMES;
    const delayMs = DELIVERY_DELAYS_MS[blockIndex % DELIVERY_DELAYS_MS.length];
    const deliveryTime = endFrame / sampleRate + delayMs / 1000;
    monitor.context.scheduleCallback(deliveryTime, () => {
      if (capture === scheduledCapture) {
        const block = createToneBlock(
          blockIndex,
          TRACK_FREQUENCY_HZ,
          sampleRate,
        );
        file?.append(block).catch(onError);
        onAudio(block);
        scheduleBlock(scheduledCapture, blockIndex + 1);
      }
    });
  }

  /** The output can be rendered only afterwards, so the file is written anew. */
  async function writeLoopback(options) {
    const {inputLatencyMs, outputLatencyMs} = await audioSession.getRoute();
    const latencyMs = inputLatencyMs + outputLatencyMs;
    const latencyFrames = msToFrames(latencyMs, options.sampleRate);
    const [output] = await audioEngine.getOutput();
    const input = new Float32Array(output.length + latencyFrames);
    input.set(output, latencyFrames);
    const file = await createCaptureFile(fileSystem, options);
    await file.append(input.subarray(options.startFrame, output.length));
  }

  return {
    async start(options) {
      if (startError || capture) {
        throw startError ?? new Error('Recorder is already recording');
      }
      const {monitor, sampleRate, filePath} = options;
      const startMs = monitor.context.currentTime * 1000 + startDelayMs;
      capture = {
        ...options,
        startFrame: msToFrames(startMs, sampleRate),
        file: filePath ? await createCaptureFile(fileSystem, options) : null,
      };
      scheduleBlock(capture, 0);
    },

    async stop() {
      const stoppedCapture = capture;
      capture = null;
      await stoppedCapture?.file?.flush();
      if (isLoopback && stoppedCapture?.file) {
        await writeLoopback(stoppedCapture);
      }
    },

    isCapturing: () => capture !== null,

    simulateStartDelay(delayMs) {
      startDelayMs = delayMs;
    },
    simulateStartError(error) {
      startError = error;
    },
    /** Records the left output instead, delayed by the route's latencies. */
    simulateLoopback() {
      isLoopback = true;
    },
    /** Writes a block of another tone, as a device with another rate would. */
    simulateUndeliveredBlock: frequencyHz =>
      capture.file.append(createToneBlock(0, frequencyHz, capture.sampleRate)),
    simulateStopRequest: () => capture.onStopRequest(),
  };
}
