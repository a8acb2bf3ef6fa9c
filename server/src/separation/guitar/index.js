import {join} from 'node:path';
import {applyMasks} from '../../audio/stft.js';
import {estimateMasks, loadNetwork} from './masks.js';
import {computeSpectrogram, FFT_SIZE} from './spectrogram.js';

const MODEL_PATH = join(import.meta.dirname, 'guitar.onnx');
const STFT_LAYOUT = {fftSize: FFT_SIZE, hopSize: FFT_SIZE / 2};

let sessionPromise;

/**
 * Finds the guitar in the stem that a four-stem model calls "other". Calls
 * share no state, and the result scales with the input's level.
 *
 * @param {{other: Float32Array[]}} stems Left and right at 44.1 kHz.
 * @returns {Promise<Float32Array[]>} Left and right, of the same length.
 */
export async function extractGuitar({other}) {
  sessionPromise ??= loadNetwork(MODEL_PATH);
  const masks = await estimateMasks(
    await sessionPromise,
    computeSpectrogram(other, STFT_LAYOUT),
  );
  return other.map(samples => applyMasks(samples, masks, STFT_LAYOUT));
}
