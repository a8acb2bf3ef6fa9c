import {CAPTURE_BLOCK_FRAMES, createCaptureFile} from '../captureFile';

const PROCESSOR_NAME = 'capture';
const PROCESSOR_SOURCE = `
  registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
    block = new Float32Array(${CAPTURE_BLOCK_FRAMES});
    frameCount = 0;

    process([[samples]]) {
      if (samples) {
        this.block.set(samples, this.frameCount);
        this.frameCount = (this.frameCount + samples.length) % this.block.length;
        if (this.frameCount === 0) this.port.postMessage(this.block);
      }
      return true;
    }
  });
`;
// One URL, so that a context that captures twice registers the processor once.
const PROCESSOR_URL = URL.createObjectURL(
  new Blob([PROCESSOR_SOURCE], {type: 'text/javascript'}),
);

const UNPROCESSED_AUDIO = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

async function createCaptureNode(context) {
  await context.audioWorklet.addModule(PROCESSOR_URL);
  return new AudioWorkletNode(context, PROCESSOR_NAME, {
    channelCount: 1,
    channelCountMode: 'explicit',
    numberOfOutputs: 0,
  });
}

/** Records the computer's microphone. */
export function createRecorder(fileSystem) {
  let stream = null;
  let captureNode = null;
  let file = null;

  return {
    async start(options) {
      const {monitor, filePath, onAudio, onError} = options;
      file = filePath ? await createCaptureFile(fileSystem, options) : null;
      stream = await navigator.mediaDevices.getUserMedia({
        audio: UNPROCESSED_AUDIO,
      });
      captureNode = await createCaptureNode(monitor.context);
      captureNode.port.onmessage = ({data: samples}) => {
        file?.append(samples).catch(onError);
        onAudio(samples);
      };
      const source = monitor.context.createMediaStreamSource(stream);
      source.connect(captureNode);
      source.connect(monitor.input);
    },

    async stop() {
      stream?.getTracks().forEach(track => track.stop());
      if (captureNode) {
        captureNode.port.onmessage = null;
      }
      await file?.flush();
    },
  };
}
