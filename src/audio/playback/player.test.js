import {getPeak} from '../../../dev/testing/audio/measurements';
import {createPlayerFixture} from '../../../dev/testing/audio/playerFixture';
import {
  CENTER_GAIN,
  createConstant,
  toFrames,
} from '../../../dev/testing/audio/signals';
import {toAbsolutePath} from '../files';
import {MAX_TRACKS_PER_BATCH} from '../graph/mixGraph';

const createTrack = (level, fields) => ({
  signals: [createConstant(level)],
  ...fields,
});

async function startPlayback(trackFields = [createTrack(0.5)]) {
  const fixture = await createPlayerFixture(trackFields);
  fixture.player.setTitle('Demo');
  await fixture.player.play();
  await fixture.advanceTime(1);
  return fixture;
}

test('the position is the frame that enters the limiter', async () => {
  const {player, getOriginFrame} = await startPlayback();

  const audibleMs = 1000 - (1000 * getOriginFrame()) / toFrames(1);
  expect(Math.abs(player.getPositionMs() - audibleMs)).toBeLessThan(3);
});

test('a pause right after play leaves the player silent', async () => {
  const {player, advanceTime, getOutput} = await createPlayerFixture([
    createTrack(0.5),
  ]);
  const playing = player.play();
  player.pause();
  await playing;
  await advanceTime(0.5);

  const [left] = await getOutput();
  expect(getPeak(left)).toBe(0);
});

test.each([MAX_TRACKS_PER_BATCH, 16])(
  'plays %d tracks with every effect',
  async trackCount => {
    const effects = {
      micModelId: 'stage-dynamic',
      delayMix: 10,
      delayMs: 20,
      delayFeedback: 90,
      reverbMix: 10,
      reverbSize: 0,
    };
    const {player, advanceTime, getOutput} = await createPlayerFixture(
      Array(trackCount).fill(createTrack(0.05, {...effects, seconds: 1})),
    );
    // The graph is built over several blocks, so the clock must run meanwhile.
    await Promise.all([player.play(), advanceTime(0.2)]);

    const [left] = await getOutput();
    expect(getPeak(left)).toBeGreaterThan(0.01);
  },
);

describe('at the end of the last track', () => {
  const tracks = [
    createTrack(0.5, {seconds: 0.3}),
    createTrack(0.2, {seconds: 0.2, startOffsetMs: 500}),
  ];

  test('playback stops', async () => {
    const {player} = await startPlayback(tracks);

    expect(player.getState().isPlaying).toBe(false);
    expect(player.getPositionMs()).toBe(700);
  });

  test('play starts over', async () => {
    const {player} = await startPlayback(tracks);
    await player.play();

    expect(player.getPositionMs()).toBe(0);
  });

  test('the effects ring out', async () => {
    const {getOutput} = await startPlayback([
      createTrack(0.5, {seconds: 0.3, delayMix: 100, delayMs: 500}),
    ]);

    const [left] = await getOutput();
    expect(left[toFrames(0.7)]).toBeCloseTo(0.5 * CENTER_GAIN, 3);
  });
});

describe('a missing file', () => {
  test('is reported before playback', async () => {
    const {player, advanceTime} = await createPlayerFixture([
      createTrack(0.1),
      createTrack(0.2, {filePath: 'absent.wav'}),
    ]);
    await advanceTime(0);

    expect(player.getState().missingTrackIds).toEqual(['track-1']);
  });

  test('during playback leaves the other tracks playing', async () => {
    const {player, fileSystem, tracks, advanceTime, getOutput} =
      await startPlayback([createTrack(0.1), createTrack(0.2)]);
    await fileSystem.remove(toAbsolutePath(fileSystem, tracks[1].filePath));
    await advanceTime(5);

    const [left] = await getOutput();
    expect(left.at(-1)).toBeCloseTo(0.1 * CENTER_GAIN, 4);
    expect(player.getState().missingTrackIds).toEqual(['track-1']);
  });
});

describe('the system', () => {
  test('pauses playback for a call', async () => {
    const {player, audioSession} = await startPlayback();
    audioSession.simulateInterruption();

    expect(player.getState().isPlaying).toBe(false);
  });

  test.each([
    ['speaker', false],
    ['bluetooth', true],
  ])(
    'moves the sound to "%s": isPlaying becomes %s',
    async (output, isPlaying) => {
      const {player, audioSession} = await startPlayback();
      audioSession.simulateRouteChange({output});

      expect(player.getState().isPlaying).toBe(isPlaying);
    },
  );

  test('can refuse playback', async () => {
    const {player, audioSession} = await createPlayerFixture([
      createTrack(0.5),
    ]);
    jest
      .spyOn(audioSession, 'activate')
      .mockRejectedValueOnce(new Error('In a call'));

    await expect(player.play()).rejects.toThrow('In a call');
    expect(player.getState().isPlaying).toBe(false);
  });

  test('gets the device back shortly after a pause', async () => {
    const {player, advanceTime, getOutput} = await startPlayback();
    player.pause();
    await advanceTime(10);

    const [left] = await getOutput();
    expect(left.length).toBeLessThan(toFrames(3.1));
  });
});

describe('the lock screen', () => {
  test('shows the project', async () => {
    const {audioSession} = await startPlayback();

    expect(audioSession.getNowPlaying()).toEqual({
      title: 'Demo',
      durationMs: 10_000,
      positionMs: 0,
      speed: 1,
      isPlaying: true,
    });
  });

  test('pauses and resumes', async () => {
    const {audioSession, advanceTime} = await startPlayback();
    audioSession.simulateRemoteCommand({type: 'pause'});
    await advanceTime(0.1);
    expect(audioSession.getNowPlaying().isPlaying).toBe(false);

    audioSession.simulateRemoteCommand({type: 'play'});
    await advanceTime(0.1);
    expect(audioSession.getNowPlaying().isPlaying).toBe(true);
  });

  test.each([
    [{type: 'seek', positionMs: 4000}, 4000],
    [{type: 'skip', offsetMs: -15_000}, 0],
  ])('moves the playhead on %j', async (command, expectedMs) => {
    const {player, audioSession} = await startPlayback();
    audioSession.simulateRemoteCommand(command);

    expect(player.getPositionMs()).toBe(expectedMs);
  });

  test('follows a loop back to its start', async () => {
    const {player, audioSession, advanceTime} = await startPlayback();
    player.setLoop({startMs: 2000, endMs: 4000});
    await advanceTime(4);

    expect(audioSession.getNowPlaying().positionMs).toBeGreaterThanOrEqual(
      2000,
    );
  });
});

describe('release', () => {
  test('ends the audio session and ignores later commands', async () => {
    const {player, audioSession} = await startPlayback();
    await player.release();
    audioSession.simulateRemoteCommand({type: 'play'});

    expect(audioSession.getActiveMode()).toBeNull();
    expect(player.getState().isPlaying).toBe(false);
  });

  test('does not prevent playing again', async () => {
    const {player, advanceTime, getOutput} = await startPlayback();
    player.release();
    await player.play();
    await advanceTime(0.2);

    const [left] = await getOutput();
    expect(left.at(-1)).toBeCloseTo(0.5 * CENTER_GAIN, 4);
  });
});
