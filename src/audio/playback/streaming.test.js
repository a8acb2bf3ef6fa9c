import {
  getMaxError,
  getMaxStep,
  getPeak,
} from '../../../dev/testing/audio/measurements';
import {
  blockReads,
  createPlayerFixture,
} from '../../../dev/testing/audio/playerFixture';
import {
  createConstant,
  createSine,
  toFrames,
} from '../../../dev/testing/audio/signals';

// Above 16-bit rounding, and far below the error of a single frame's shift.
const TOLERANCE = 1e-4;
const FADE_FRAMES = toFrames(0.005) + 1;

/** Has no period within a test's length, so it shows any misalignment. */
const noise = frame =>
  ((frame * frame * 31 + frame * 7919) % 999983) / 999983 - 0.5;

/** The same audio in two files, one on each side. */
const SIDE_BY_SIDE = [
  {signals: [noise], pan: -100},
  {signals: [noise, noise], pan: 100},
];

/** Expects `signal` in both channels, from its frame `startFrame` to the end. */
function expectSignal(channels, signal, {originFrame, startFrame}) {
  for (const samples of channels) {
    const error = getMaxError(
      samples.subarray(originFrame + startFrame),
      frame => signal(startFrame + frame),
    );
    expect(error).toBeLessThan(TOLERANCE);
  }
}

test('plays every frame of every track, across chunk boundaries', async () => {
  const {player, advanceTime, getOriginFrame, getOutput} =
    await createPlayerFixture(SIDE_BY_SIDE);
  await player.play();
  const originFrame = getOriginFrame();
  await advanceTime(7);

  expectSignal(await getOutput(), noise, {
    originFrame,
    startFrame: FADE_FRAMES,
  });
});

test('stays aligned after a seek', async () => {
  const {player, advanceTime, getOriginFrame, getOutput} =
    await createPlayerFixture(SIDE_BY_SIDE);
  await player.play();
  await advanceTime(0.5);
  player.seek(6123);
  await advanceTime(2);

  expectSignal(await getOutput(), noise, {
    originFrame: getOriginFrame(),
    startFrame: toFrames(6.123) + FADE_FRAMES,
  });
});

test('plays only the last position of a scrub', async () => {
  const {player, advanceTime, getOriginFrame, getOutput} =
    await createPlayerFixture(SIDE_BY_SIDE);
  await player.play();
  for (let positionMs = 100; positionMs <= 3000; positionMs += 100) {
    player.seek(positionMs);
    await advanceTime(0.016);
  }
  await advanceTime(1);

  expectSignal(await getOutput(), noise, {
    originFrame: getOriginFrame(),
    startFrame: toFrames(3) + FADE_FRAMES,
  });
});

describe('pause', () => {
  test('silences the effects as well', async () => {
    const {player, advanceTime, getOutput} = await createPlayerFixture([
      {signals: [noise], delayMix: 50, delayMs: 100},
    ]);
    await player.play();
    await advanceTime(0.5);
    player.pause();
    await advanceTime(0.5);

    const [left] = await getOutput();
    expect(getPeak(left.subarray(toFrames(0.6)))).toBe(0);
  });

  test.each([0.2, 5])(
    'of %d s resumes at the paused frame',
    async pauseSeconds => {
      const {player, advanceTime, getOriginFrame, getOutput} =
        await createPlayerFixture(SIDE_BY_SIDE);
      await player.play();
      await advanceTime(1.3);
      player.pause();
      const pausedMs = player.getPositionMs();
      await advanceTime(pauseSeconds);
      await player.play();
      expect(player.getPositionMs()).toBe(pausedMs);
      await advanceTime(1.5);

      expectSignal(await getOutput(), noise, {
        originFrame: getOriginFrame(),
        startFrame: toFrames(pausedMs / 1000) + FADE_FRAMES,
      });
    },
  );
});

describe('a loop', () => {
  test.each([
    [500, 750],
    [333, 1777],
  ])(
    'from %d to %d ms repeats without gaining or losing a frame',
    async (startMs, endMs) => {
      const {player, advanceTime, getOriginFrame, getOutput} =
        await createPlayerFixture(SIDE_BY_SIDE);
      player.setLoop({startMs, endMs});
      await player.play();
      const originFrame = getOriginFrame();
      await advanceTime(6.5);

      const startFrame = toFrames(startMs / 1000);
      const loopFrames = toFrames(endMs / 1000) - startFrame;
      const fourthPassOrigin = originFrame + 3 * loopFrames;
      const seamFrame =
        fourthPassOrigin + startFrame + loopFrames - FADE_FRAMES;
      const channels = (await getOutput()).map(samples =>
        samples.subarray(0, seamFrame),
      );
      expectSignal(channels, noise, {
        originFrame: fourthPassOrigin,
        startFrame,
      });
    },
  );

  test('keeps its level through the seam', async () => {
    const {player, advanceTime, getOutput} = await createPlayerFixture([
      {signals: [createConstant(0.5)], pan: -100},
    ]);
    player.setLoop({startMs: 100, endMs: 400});
    await player.play();
    await advanceTime(2);

    const [left] = await getOutput();
    expect(getMaxError(left.subarray(toFrames(0.2)), () => 0.5)).toBeLessThan(
      TOLERANCE,
    );
  });

  test('does not click when its ends differ in phase, even across chunks', async () => {
    const {player, advanceTime, getOutput} = await createPlayerFixture([
      {signals: [createSine(100, 0.5)], pan: -100},
    ]);
    player.setLoop({startMs: 107, endMs: 1002});
    await player.play();
    await advanceTime(3);

    const [left] = await getOutput();
    expect(getMaxStep(left)).toBeLessThan(0.01);
  });

  test('is entered at its start when the playhead is past it', async () => {
    const {player} = await createPlayerFixture(SIDE_BY_SIDE);
    player.setLoop({startMs: 1000, endMs: 2000});
    player.seek(5000);
    await player.play();

    expect(player.getPositionMs()).toBe(1000);
  });

  test('can be set during playback without disturbing it', async () => {
    const {player, advanceTime, getOriginFrame, getOutput} =
      await createPlayerFixture(SIDE_BY_SIDE);
    await player.play();
    const originFrame = getOriginFrame();
    await advanceTime(0.5);
    for (let endMs = 5000; endMs < 6000; endMs += 100) {
      player.setLoop({startMs: 0, endMs});
      await advanceTime(0.03);
    }
    await advanceTime(1);

    expectSignal(await getOutput(), noise, {
      originFrame,
      startFrame: FADE_FRAMES,
    });
  });
});

describe('an underrun', () => {
  async function playUntilStalled(playerOptions) {
    const fixture = await createPlayerFixture(SIDE_BY_SIDE, playerOptions);
    await fixture.player.play();
    const originFrame = fixture.getOriginFrame();
    await fixture.advanceTime(0.6);
    const unblockReads = blockReads(fixture.fileSystem);
    await fixture.advanceTime(4.5);
    return {...fixture, originFrame, unblockReads};
  }

  test('holds the playhead where the audio ran out', async () => {
    const {player} = await playUntilStalled();

    expect(player.getPositionMs()).toBe(4000);
  });

  test('continues all tracks together from that position', async () => {
    const {advanceTime, getOriginFrame, getOutput, unblockReads} =
      await playUntilStalled();
    unblockReads();
    await advanceTime(2);

    expectSignal(await getOutput(), noise, {
      originFrame: getOriginFrame(),
      startFrame: toFrames(4) + FADE_FRAMES,
    });
  });

  test('does not shift the timeline while recording', async () => {
    const {advanceTime, originFrame, getOutput, unblockReads} =
      await playUntilStalled({isRecording: true});
    unblockReads();
    await advanceTime(2);

    expectSignal(await getOutput(), noise, {
      originFrame,
      startFrame: toFrames(5.3),
    });
  });
});

test('a change takes effect even if a read lasts almost as long as a chunk', async () => {
  const {player, tracks, fileSystem, advanceTime, getOriginFrame, getOutput} =
    await createPlayerFixture(SIDE_BY_SIDE);
  await player.play();
  await advanceTime(1);
  let unblockReads = blockReads(fileSystem);
  player.setTracks(tracks.map(track => ({...track, startOffsetMs: 100})));
  for (let readIndex = 0; readIndex < 2; readIndex++) {
    await advanceTime(0.9);
    unblockReads();
    unblockReads = blockReads(fileSystem);
  }
  await advanceTime(0.3);

  expectSignal(await getOutput(), noise, {
    originFrame: getOriginFrame() + toFrames(0.1),
    startFrame: toFrames(2.8),
  });
});
