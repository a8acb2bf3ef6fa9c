import {createSerialQueue} from '../../utils/serialQueue';

// All inputs share one recorder, which must stop before it starts again.
const runInOrder = createSerialQueue();

/**
 * @typedef {object} InputBlock
 * @property {Float32Array} samples
 * @property {number} contextTime The audio clock, in seconds, on delivery.
 */

/** Connects the microphone to the monitor of `player`. */
export function createInput({services, player, sampleRate}) {
  const {recorder, diagnostics} = services;
  let monitoring = {isOn: false, micModelId: null};
  let monitor = null;

  async function open({onBlock, ...options}) {
    // Neither platform can turn file output on while the recorder runs.
    if (monitor) {
      await recorder.stop();
    }
    monitor ??= await player.openMonitor();
    monitor.update(monitoring);
    const {context} = monitor;
    await recorder.start({
      ...options,
      sampleRate,
      monitor,
      onAudio: samples => onBlock({samples, contextTime: context.currentTime}),
    });
  }

  async function close() {
    player.pause();
    if (monitor) {
      monitor = null;
      await recorder.stop().catch(diagnostics.reportError);
    }
    await player.release();
  }

  return {
    /**
     * Starts or restarts capturing.
     *
     * @param {{onBlock: (block: InputBlock) => void}} options Also the recorder's
     *   filePath, onStopRequest and onError.
     */
    open: options => runInOrder(() => open(options)),

    /** Also stops playback and frees the audio device. Never rejects. */
    close: () => runInOrder(close),

    /** @param {{isOn: boolean, micModelId: string | null}} nextMonitoring */
    setMonitoring(nextMonitoring) {
      monitoring = nextMonitoring;
      monitor?.update(monitoring);
    },
  };
}
