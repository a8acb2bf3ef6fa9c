import {join} from 'node:path';
import {
  addMaskedSpectrum,
  generateSpectra,
  synthesizeSamples,
} from '../../audio/stft.js';
import {estimateMasks, loadNetwork} from './masks.js';
import {computeSpectrogram, FFT_SIZE} from './spectrogram.js';
import {designWienerFilter} from './wienerFilter.js';

const MODEL_PATH = join(import.meta.dirname, 'guitar.onnx');
const STFT_LAYOUT = {fftSize: FFT_SIZE, hopSize: FFT_SIZE / 2};

let sessionPromise;

/** Yields the spectra of one output channel, which draws on both input channels. */
function* filterSpectra(channels, filter, outputChannel) {
  const inputs = channels.map(samples => generateSpectra(samples, STFT_LAYOUT));
  const buffer = new Float32Array(FFT_SIZE);
  for (const gains of filter) {
    buffer.fill(0);
    inputs.forEach((spectra, inputChannel) => {
      const mask = gains[outputChannel][inputChannel];
      addMaskedSpectrum(buffer, spectra.next().value, mask);
    });
    yield buffer;
  }
}

/**
 * Finds the guitar in the stem that a four-stem model calls "other". Calls
 * share no state, and the result scales with the input's level.
 *
 * @param {{other: Float32Array[]}} stems Left and right at 44.1 kHz.
 * @returns {Promise<Float32Array[]>} Left and right, of the same length.
 */
export async function extractGuitar({other}) {
  sessionPromise ??= loadNetwork(MODEL_PATH);
  const spectrogram = computeSpectrogram(other, STFT_LAYOUT);
  const masks = await estimateMasks(await sessionPromise, spectrogram);
  const filter = designWienerFilter(spectrogram, masks);
  return other.map(({length}, channel) =>
    synthesizeSamples(
      filterSpectra(other, filter, channel),
      length,
      STFT_LAYOUT,
    ),
  );
}
