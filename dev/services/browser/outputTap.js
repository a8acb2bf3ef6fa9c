const PROCESSOR_NAME = 'output-tap';
const PROCESSOR_SOURCE = `
  registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
    process([channels]) {
      if (channels.length > 0) this.port.postMessage(channels);
      return true;
    }
  });
`;

/**
 * Returns a function that resolves with the left and right samples that `node`
 * outputs during the next `durationMs`.
 */
export function createOutputTap(context, node) {
  let recorderPromise;

  async function createRecorder() {
    const blob = new Blob([PROCESSOR_SOURCE], {type: 'text/javascript'});
    await context.audioWorklet.addModule(URL.createObjectURL(blob));
    const recorder = new AudioWorkletNode(context, PROCESSOR_NAME, {
      channelCount: 2,
      channelCountMode: 'explicit',
      numberOfOutputs: 0,
    });
    recorder.port.start();
    return node.connect(recorder);
  }

  return async function captureOutput(durationMs) {
    recorderPromise ??= createRecorder();
    const {port} = await recorderPromise;
    const blocks = [];
    const addBlock = ({data}) => blocks.push(data);
    port.addEventListener('message', addBlock);
    await new Promise(resolve => setTimeout(resolve, durationMs));
    port.removeEventListener('message', addBlock);
    return [0, 1].map(index =>
      blocks.flatMap(block => Array.from(block[index])),
    );
  };
}
