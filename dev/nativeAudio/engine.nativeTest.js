/* eslint-env jest */
// Behavior that only the phone's engine has.
import {blockReads, createPlayerFixture} from '../testing/audio/playerFixture';
import {renderGraph} from '../testing/audio/renderGraph';
import {createConstant, createSine, toFrames} from '../testing/audio/signals';
import {eventListeners} from './hostNodes';

const TRACK = {signals: [createConstant(0.1)], delayMix: 30, delayMs: 1000};

/** Returns how many more nodes the core keeps after `act` than before it. */
async function countLeakedNodes(act) {
  const fixture = await createPlayerFixture([TRACK]);
  const {player, audioEngine, advanceTime} = fixture;
  await player.play();
  await advanceTime(0.7);
  const initialCount = audioEngine.getEnabledNodeCount();
  await act(fixture);
  await advanceTime(0.7);
  return audioEngine.getEnabledNodeCount() - initialCount;
}

test.each([
  ['a seek', ({player}) => player.seek(3000)],
  [
    'a new delay time',
    ({player, tracks}) => player.setTracks([{...tracks[0], delayMs: 2000}]),
  ],
  [
    'an underrun',
    async ({fileSystem, advanceTime}) => {
      const unblockReads = blockReads(fileSystem);
      await advanceTime(6);
      unblockReads();
    },
  ],
  [
    'a track that is added and removed',
    async ({player, tracks, advanceTime}) => {
      player.setTracks([...tracks, {...tracks[0], id: 'copy'}]);
      await advanceTime(0.3);
      player.setTracks(tracks);
    },
  ],
])('%s leaks no node', async (_, act) => {
  expect(await countLeakedNodes(act)).toBe(0);
});

test('a released player leaves no listener that would retain its context', async () => {
  const {player, advanceTime} = await createPlayerFixture([TRACK]);
  await player.play();
  await advanceTime(0.1);
  expect(eventListeners.size).toBeGreaterThan(0);

  await player.release();
  expect(eventListeners.size).toBe(0);
});

test('the harness reports a graph that would hang a phone', async () => {
  const rendering = renderGraph(0.01, ({nodes}) =>
    Array.from({length: 1024}, () => nodes.createGain()),
  );

  await expect(rendering).rejects.toThrow('would hang a phone');
});

test('pitch-shifted audio stays with the playhead for minutes', async () => {
  // The right channel states its own position; the left one guides the stretcher.
  const signals = [createSine(220, 0.3), frame => frame / toFrames(12)];
  const {player, advanceTime, getOutput} = await createPlayerFixture([
    {signals, volumeDb: 10 * Math.log10(2)},
  ]);
  player.setLoop({startMs: 0, endMs: 10_000});
  player.setPractice({speed: 1, pitchSemitones: -5});
  await player.play();
  await advanceTime(125);

  const [, clock] = await getOutput();
  expect(Math.abs(clock.at(-1) * 12_000 - player.getPositionMs())).toBeLessThan(
    20,
  );
});
