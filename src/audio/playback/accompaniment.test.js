import {
  getAmplitude,
  getPeak,
  toDb,
} from '../../../dev/testing/audio/measurements';
import {createPlayerFixture} from '../../../dev/testing/audio/playerFixture';
import {
  CENTER_GAIN,
  createConstant,
  createSine,
  SAMPLE_RATE,
  sampleSignal,
  toFrames,
} from '../../../dev/testing/audio/signals';
import {createBuffer} from '../graph/buffers';
import {getResponseCurve} from '../micModels';

const createFixture = trackFields =>
  createPlayerFixture(trackFields, {isRecording: true});

/** Feeds a sine into the monitor, and resolves with the settled left output. */
async function renderMonitor(settings, frequencyHz) {
  const {player, audioEngine, advanceTime, getOutput} = await createFixture([]);
  const monitor = await player.openMonitor();
  const source = monitor.context.createBufferSource();
  const samples = sampleSignal(createSine(frequencyHz, 0.25), toFrames(1));
  source.buffer = createBuffer(audioEngine, [samples], SAMPLE_RATE);
  source.connect(monitor.input);
  source.start();
  monitor.update(settings);
  await advanceTime(0.8);
  const [left] = await getOutput();
  return left.subarray(toFrames(0.3));
}

test('the session admits input and shows no lock-screen controls', async () => {
  const {player, audioSession} = await createFixture([]);
  await player.play();

  expect(audioSession.getActiveMode()).toBe('playAndRecord');
  expect(audioSession.getNowPlaying()).toBeNull();
});

test('playback runs past the last track', async () => {
  const {player, advanceTime} = await createFixture([
    {signals: [createConstant(0.5)], seconds: 1},
  ]);
  await player.play();
  await advanceTime(8);

  expect(player.getPositionMs()).toBeGreaterThan(7900);
});

test('the monitor plays its input through the mic model', async () => {
  const micModelId = 'stage-dynamic';
  const {frequencyHz, gainDb} = getResponseCurve(micModelId)[8];
  const samples = await renderMonitor({isOn: true, micModelId}, frequencyHz);

  const gain =
    getAmplitude(samples, frequencyHz, SAMPLE_RATE) / (0.25 * CENTER_GAIN);
  expect(toDb(gain)).toBeCloseTo(gainDb, 1);
});

test('the monitor is silent when it is off', async () => {
  const samples = await renderMonitor({isOn: false, micModelId: null}, 440);

  expect(getPeak(samples)).toBe(0);
});
