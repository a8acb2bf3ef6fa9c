import {createFileSystem} from '../../../dev/services/node/fileSystem';
import {openPeaksReader, PEAKS_PER_SECOND, writePeaks} from './peaks';

const HOUR_MS = 3_600_000;

let fileSystem;

beforeEach(() => {
  fileSystem = createFileSystem();
});

afterEach(() => fileSystem.dispose());

async function createReader(basePeaks) {
  const path = `${fileSystem.cacheDirectory}/base`;
  await fileSystem.writeBase64(path, Buffer.from(basePeaks).toString('base64'));
  await writePeaks(fileSystem, 'a.wav', path);
  return openPeaksReader(fileSystem, 'a.wav');
}

const createTwoSilentHours = () => new Uint8Array(7200 * PEAKS_PER_SECOND);

test.each([
  ['returns base peaks at 10 ms a bar', 10, 40, [20, 30, 5]],
  ['takes the root mean square of wider bars', 0, 40, [16, 22]],
  ['repeats a peak over narrower bars', 0, 20, [10, 10, 20, 20]],
  ['pads with zeros outside the file', -20, 60, [0, 16, 22, 0]],
  ['returns zeros after the end', 1000, 2000, [0, 0]],
])('%s', async (_, startMs, endMs, expected) => {
  const {readBars} = await createReader([10, 20, 30, 5]);
  const bars = await readBars({startMs, endMs, barCount: expected.length});
  expect([...bars]).toEqual(expected);
});

test('an overview of two hours shows a passage in its own bar', async () => {
  const basePeaks = createTwoSilentHours();
  basePeaks.fill(200, 4300 * PEAKS_PER_SECOND, 4500 * PEAKS_PER_SECOND);
  const {readBars} = await createReader(basePeaks);
  const bars = await readBars({startMs: 0, endMs: 2 * HOUR_MS, barCount: 4});
  expect([...bars].map(Math.sign)).toEqual([0, 0, 1, 0]);
});

test.each([10_000, 600_000, 2 * HOUR_MS])(
  'reads at most 8 bytes a bar for a range of %i ms',
  async endMs => {
    const {readBars} = await createReader(createTwoSilentHours());
    const readBase64 = jest.spyOn(fileSystem, 'readBase64');
    await readBars({startMs: 0, endMs, barCount: 100});
    const lengths = readBase64.mock.calls.map(([, , length]) => length);
    expect(lengths).toHaveLength(1);
    expect(lengths[0]).toBeLessThanOrEqual(800);
  },
);

test('returns zeros for a track without peaks', async () => {
  const {readBars} = await createReader([]);
  const bars = await readBars({startMs: 0, endMs: 100, barCount: 2});
  expect([...bars]).toEqual([0, 0]);
});
