// `npm run test:audio:native` runs this file on the phone's node as well.
import {createBuffer} from '../../src/audio/graph/buffers';
import {findOnsets} from '../testing/audio/measurements';
import {SAMPLE_RATE, toFrames} from '../testing/audio/signals';
import {createAudioEngine} from './node/audioEngine';

async function createQueue() {
  const audioEngine = createAudioEngine();
  const context = audioEngine.createContext(SAMPLE_RATE);
  await context.resume();
  const queue = new audioEngine.AudioBufferQueueSourceNode(context, {});
  queue.connect(context.destination);
  return {audioEngine, queue};
}

test('an empty queue stalls, then continues with the next buffer', async () => {
  const {audioEngine, queue} = await createQueue();
  const samples = new Float32Array(toFrames(0.1)).fill(0.5);
  const enqueueBuffer = () =>
    queue.enqueueBuffer(createBuffer(audioEngine, [samples], SAMPLE_RATE));
  enqueueBuffer();
  enqueueBuffer();
  queue.start(0, 0);
  await audioEngine.simulateElapsedTime(0.4);
  enqueueBuffer();
  await audioEngine.simulateElapsedTime(0.2);

  const [left] = await audioEngine.getOutput();
  expect(findOnsets(left, {gapFrames: 1})).toEqual([0, toFrames(0.4)]);
});

test('start requires an offset', async () => {
  const {queue} = await createQueue();

  expect(() => queue.start(0)).toThrow('offset must be');
});
