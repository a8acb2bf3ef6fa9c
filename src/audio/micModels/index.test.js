import {
  getAmplitude,
  getPeak,
  toDb,
} from '../../../dev/testing/audio/measurements';
import {renderMix} from '../../../dev/testing/audio/renderGraph';
import {SAMPLE_RATE, toFrames} from '../../../dev/testing/audio/signals';
import {getResponseCurve, MIC_MODELS} from '.';

const MODEL_IDS = MIC_MODELS.map(({id}) => id);

const getVocalRangeGainsDb = micModelId =>
  getResponseCurve(micModelId)
    .filter(({frequencyHz}) => frequencyHz >= 80 && frequencyHz <= 12000)
    .map(({gainDb}) => gainDb);

test.each([null, ...MODEL_IDS])(
  'model %s sounds as its curve is drawn',
  async micModelId => {
    // At the center of the analysis window, an impulse has a flat spectrum.
    const impulseFrame = toFrames(0.25);
    const signals = [frame => (frame === impulseFrame ? 0.25 : 0)];
    const [left] = await renderMix([{signals, micModelId, pan: -100}], 0.5);

    const errorsDb = getResponseCurve(micModelId).map(
      ({frequencyHz, gainDb}) =>
        toDb(getAmplitude(left, frequencyHz, SAMPLE_RATE) * left.length) -
        gainDb,
    );
    expect(getPeak(errorsDb)).toBeLessThan(0.1);
  },
);

test.each(MODEL_IDS)(
  'model %s keeps the loudness of pink noise',
  micModelId => {
    const gainsDb = getVocalRangeGainsDb(micModelId);
    const power = gainsDb.reduce((sum, gainDb) => sum + 10 ** (gainDb / 10), 0);

    expect(Math.abs(10 * Math.log10(power / gainsDb.length))).toBeLessThan(0.2);
  },
);

test.each(MODEL_IDS)(
  'model %s differs from every other by at least 3 dB',
  micModelId => {
    const gainsDb = getVocalRangeGainsDb(micModelId);
    const isSimilar = otherId =>
      getVocalRangeGainsDb(otherId).every(
        (gainDb, index) => Math.abs(gainDb - gainsDb[index]) < 3,
      );

    expect(MODEL_IDS.filter(isSimilar)).toEqual([micModelId]);
  },
);
