// A clip is the 16-bit spectrogram of one source. Mixing spectrograms spares
// the trainer a Fourier transform per example.
import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {computeRms} from '../../src/analysis/statistics.js';
import {INT16_FULL_SCALE, measurePeak} from '../../src/audio/pcm.js';
import {CONTEXT_FRAME_COUNT} from '../../src/separation/guitar/networkInputs.js';
import {
  computeSpectrogram,
  FFT_SIZE,
  VALUES_PER_FRAME,
} from '../../src/separation/guitar/spectrogram.js';
import {MODEL_SAMPLE_RATE} from '../../src/separation/segments.js';
import {SAMPLE_RATE} from './signal.js';

export const CLIP_LENGTH = CONTEXT_FRAME_COUNT * VALUES_PER_FRAME;
/** Leaves 44 dB of headroom for partials and puts rounding noise at -57 dB. */
export const CLIP_RMS = 200;
/** Skipped, so that a clip starts in the middle of a phrase. */
const LEAD_IN_FRAME_COUNT = 12;
const CLIP_FFT_SIZE = (FFT_SIZE * SAMPLE_RATE) / MODEL_SAMPLE_RATE;
const CLIP_LAYOUT = {fftSize: CLIP_FFT_SIZE, hopSize: CLIP_FFT_SIZE / 2};
export const SOURCE_SECONDS =
  ((LEAD_IN_FRAME_COUNT + CONTEXT_FRAME_COUNT) * CLIP_LAYOUT.hopSize) /
  SAMPLE_RATE;
const MIN_AUDIBLE_RMS = 1e-3;

/** Stores SOURCE_SECONDS of stereo audio as a clip, unless it is silent. */
export function writeClip(path, channels) {
  const start = LEAD_IN_FRAME_COUNT * VALUES_PER_FRAME;
  const spectrogram = computeSpectrogram(channels, CLIP_LAYOUT).subarray(
    start,
    start + CLIP_LENGTH,
  );
  const rms = computeRms(spectrogram);
  if (rms > MIN_AUDIBLE_RMS) {
    const gain = Math.min(
      CLIP_RMS / rms,
      (INT16_FULL_SCALE - 1) / measurePeak(spectrogram),
    );
    mkdirSync(dirname(path), {recursive: true});
    const values = new Int16Array(CLIP_LENGTH);
    for (let index = 0; index < CLIP_LENGTH; index++) {
      values[index] = Math.floor(gain * spectrogram[index] + 0.5);
    }
    writeFileSync(path, values);
  }
}

export function readClip(path) {
  const bytes = readFileSync(path);
  return new Int16Array(bytes.buffer, bytes.byteOffset, CLIP_LENGTH);
}

/**
 * Clips are stored as `<split>/<key>/<label>/<name>`. Mixing within one key
 * makes partials coincide, as they do when instruments play together.
 *
 * @returns {Record<'guitar' | 'other' | 'bleed', string[]>[]} Paths by key and label.
 */
export function listClips(clipDirectory, split) {
  const listPaths = directory =>
    readdirSync(directory)
      .sort()
      .map(name => join(directory, name));
  return listPaths(join(clipDirectory, split)).map(keyDirectory =>
    Object.fromEntries(
      listPaths(keyDirectory).map(directory => [
        basename(directory),
        listPaths(directory),
      ]),
    ),
  );
}
