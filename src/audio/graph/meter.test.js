import {renderGraph} from '../../../dev/testing/audio/renderGraph';
import {
  createConstant,
  createSine,
  toFrames,
} from '../../../dev/testing/audio/signals';
import {createMeter} from './meter';
import {dbToGain} from './units';

async function measureLevels(signals) {
  let readLevels;
  await renderGraph(0.2, ({nodes, playSignals}) => {
    const input = nodes.createBus().node;
    playSignals(signals, input);
    readLevels = createMeter(nodes, input);
  });
  return readLevels();
}

test('reads the peak of each channel', async () => {
  const {left, right} = await measureLevels([
    createSine(1000, 0.25),
    createConstant(-1.5),
  ]);

  expect(left).toBeCloseTo(0.25, 4);
  expect(right).toBeCloseTo(1.5, 4);
});

test.each([
  [-0.31, false],
  [-0.29, true],
])('one sample at %d dBFS sets isClipping to %s', async (peakDb, expected) => {
  const spike = frame => (frame === toFrames(0.1) ? dbToGain(peakDb) : 0);
  const {isClipping} = await measureLevels([createConstant(0), spike]);

  expect(isClipping).toBe(expected);
});
