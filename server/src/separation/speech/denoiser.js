import {
  addArrays,
  computeRms,
  subtractArrays,
} from '../../analysis/statistics.js';
import {resampleAudio} from '../../audio/decoder.js';
import {collectBlocks, deinterleave, interleave} from '../../audio/pcm.js';
import {applyMasks, generateSpectra, getBinPower} from '../../audio/stft.js';
import {MODEL_SAMPLE_RATE} from '../segments.js';
import {GTCRN_SAMPLE_RATE, runGtcrn} from './gtcrn.js';

/** -24 dBFS, the middle of the levels at which GTCRN scores best. */
const GTCRN_INPUT_RMS = 0.063;

const LAYOUT = {fftSize: 2048, hopSize: 512};

const getBin = frequencyHz =>
  Math.round((frequencyHz * LAYOUT.fftSize) / MODEL_SAMPLE_RATE);

/** GTCRN's top octave, up to where the resampler starts to attenuate. */
const TOP_OCTAVE_START_BIN = getBin(3500);
const TOP_OCTAVE_END_BIN = getBin(7000);

/** Resamples one channel, and pads or cuts the result to `outputLength`. */
async function resampleChannel(samples, {outputLength, ...rates}) {
  const blocks = resampleAudio([interleave([samples, samples])], rates);
  const [resampled] = deinterleave(await collectBlocks(blocks));
  const output = new Float32Array(outputLength ?? resampled.length);
  output.set(resampled.subarray(0, output.length));
  return output;
}

async function estimateSpeech(samples) {
  const input = await resampleChannel(samples, {
    inputRate: MODEL_SAMPLE_RATE,
    outputRate: GTCRN_SAMPLE_RATE,
  });
  return resampleChannel(await runGtcrn(input), {
    inputRate: GTCRN_SAMPLE_RATE,
    outputRate: MODEL_SAMPLE_RATE,
    outputLength: samples.length,
  });
}

/** Bins above GTCRN's bandwidth follow its top octave, which keeps sibilants. */
function computeMask(noisySpectrum, speechSpectrum, strength) {
  const computeGain = (speechPower, noisyPower) =>
    speechPower < noisyPower ? (speechPower / noisyPower) ** (strength / 2) : 1;

  const mask = new Float32Array(LAYOUT.fftSize / 2);
  let topSpeechPower = 0;
  let topNoisyPower = 0;
  for (let bin = 1; bin < TOP_OCTAVE_END_BIN; bin++) {
    const speechPower = getBinPower(speechSpectrum, bin);
    const noisyPower = getBinPower(noisySpectrum, bin);
    mask[bin] = computeGain(speechPower, noisyPower);
    if (bin >= TOP_OCTAVE_START_BIN) {
      topSpeechPower += speechPower;
      topNoisyPower += noisyPower;
    }
  }
  return mask.fill(
    computeGain(topSpeechPower, topNoisyPower),
    TOP_OCTAVE_END_BIN,
  );
}

/** Mixes to mono. Channels of opposite polarity are subtracted, or they would cancel. */
export function downmixChannels([left, right]) {
  const sum = addArrays([left, right]);
  const difference = subtractArrays(left, right);
  return computeRms(difference) > 2 * computeRms(sum) ? difference : sum;
}

/**
 * Attenuates everything but speech. GTCRN is mono and stops at 8 kHz, so its
 * output only defines a mask, which keeps the stereo image and the bandwidth.
 *
 * @param {Float32Array[]} channels Left and right.
 * @param {object} options
 * @param {number} options.referenceRms The level of the downmixed recording.
 * @param {number} options.strength Multiplies GTCRN's attenuation in dB.
 * @returns {Promise<Float32Array[]>}
 */
export async function denoiseChannels(channels, {referenceRms, strength}) {
  const gain = GTCRN_INPUT_RMS / referenceRms;
  const noisy = downmixChannels(channels).map(sample => gain * sample);
  const speechSpectra = generateSpectra(await estimateSpeech(noisy), LAYOUT);
  const masks = Array.from(generateSpectra(noisy, LAYOUT), noisySpectrum =>
    computeMask(noisySpectrum, speechSpectra.next().value, strength),
  );
  return channels.map(channel => applyMasks(channel, masks, LAYOUT));
}
