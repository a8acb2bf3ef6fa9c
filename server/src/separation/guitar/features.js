import {computeLevels} from './partials.js';
import {
  BIN_COUNT,
  EPSILON,
  VALUES_PER_BIN,
  VALUES_PER_FRAME,
} from './spectrogram.js';

export const FEATURE_COUNT = 105;

const mirrorOffsets = offsets => offsets.flatMap(offset => [-offset, offset]);

/** In frames of 46 ms: dense enough for an attack, long enough for a decay. */
const ENVELOPE_OFFSETS = mirrorOffsets([1, 2, 3, 4, 5, 7, 9, 12, 16]);
const MODULATION_OFFSETS = mirrorOffsets([1, 2, 3, 5]);
const NEIGHBOR_BIN_OFFSETS = mirrorOffsets([1, 2, 3, 4, 6]);
const HARMONIC_RATIOS = [
  1 / 4,
  1 / 3,
  1 / 2,
  2 / 3,
  3 / 4,
  4 / 3,
  3 / 2,
  2,
  3,
  4,
  5,
];
/** In bins; about half an octave each. */
const BAND_EDGES = [
  4,
  12,
  20,
  30,
  44,
  64,
  92,
  132,
  190,
  270,
  380,
  520,
  BIN_COUNT,
];
const BAND_COUNT = BAND_EDGES.length - 1;
const BANDS_BY_BIN = Array.from({length: BIN_COUNT}, (_, bin) =>
  BAND_EDGES.findLastIndex(edge => edge <= bin),
);

/** Maps the ratio of two levels to [-1, 1]: 0 when equal, -0.52 at -20 dB. */
const compareLevels = (level, reference) =>
  (level - reference) / (level + reference + EPSILON);

/** Returns the maximum and the mean level of each band. Their ratio measures tonality. */
function summarizeBands(levels) {
  const maxima = new Float32Array(BAND_COUNT);
  const means = new Float32Array(BAND_COUNT);
  for (let band = 0; band < BAND_COUNT; band++) {
    const start = BAND_EDGES[band];
    const end = BAND_EDGES[band + 1];
    let maximum = 0;
    let sum = 0;
    for (let bin = start; bin < end; bin++) {
      maximum = levels[bin] > maximum ? levels[bin] : maximum;
      sum += levels[bin];
    }
    maxima[band] = maximum;
    means[band] = sum / (end - start);
  }
  return {maxima, means};
}

/** Grows with the distance between a partial's frequency and the centre of `bin`. */
const measureSkew = (levels, bin) =>
  compareLevels(levels[bin + 1], levels[bin - 1]);

/**
 * Describes the partials of a spectrogram. Every feature is a ratio or an
 * angle, so none depends on the recording's level.
 */
export class FeatureExtractor {
  #spectrogram;
  #bands;
  #features = new Float32Array(FEATURE_COUNT);
  #featureIndex = 0;

  /** @param {import('./spectrogram.js').Spectrogram} spectrogram */
  constructor(spectrogram) {
    this.#spectrogram = spectrogram;
    this.levels = computeLevels(spectrogram);
    this.#bands = this.levels.map(summarizeBands);
  }

  /** Returns FEATURE_COUNT values in a buffer that the next call reuses. */
  extractFeatures(frame, bin) {
    this.#featureIndex = 0;
    this.#append(Math.log2(bin / 64) / 2);
    this.#appendEnvelope(frame, bin);
    this.#appendSpectrum(frame, bin);
    this.#appendBands(frame, bin);
    this.#appendStereoImage(frame, bin);
    this.#appendGroupDelay(frame, bin);
    return this.#features;
  }

  /** Returns the position in the stereo field, from -1 (left) to 1 (right). */
  measurePan(frame, bin) {
    const values = this.#spectrogram;
    const index = this.#getIndex(frame, bin);
    return compareLevels(
      Math.sqrt(
        values[index + 2] * values[index + 2] +
          values[index + 3] * values[index + 3],
      ),
      Math.sqrt(
        values[index] * values[index] + values[index + 1] * values[index + 1],
      ),
    );
  }

  /** Returns a partial's frequency in bins. The factor fits the Hann window. */
  measureFrequency(frame, bin) {
    return bin + 1.33 * measureSkew(this.levels[frame], bin);
  }

  #append(value) {
    this.#features[this.#featureIndex++] = value;
  }

  #appendRatio(level, reference) {
    this.#append(3 * compareLevels(level, reference));
  }

  #clampFrame(frame) {
    return Math.max(0, Math.min(this.levels.length - 1, frame));
  }

  #getIndex(frame, bin) {
    return this.#clampFrame(frame) * VALUES_PER_FRAME + bin * VALUES_PER_BIN;
  }

  /** Attack, decay and vibrato tell a plucked string from a bowed or blown note. */
  #appendEnvelope(frame, bin) {
    const levels = this.levels[frame];
    for (const offset of ENVELOPE_OFFSETS) {
      const shifted = this.levels[this.#clampFrame(frame + offset)];
      this.#appendRatio(shifted[bin], levels[bin]);
    }
    const skew = measureSkew(levels, bin);
    for (const offset of MODULATION_OFFSETS) {
      const shifted = this.levels[this.#clampFrame(frame + offset)];
      this.#append(3 * (measureSkew(shifted, bin) - skew));
    }
  }

  #appendSpectrum(frame, bin) {
    const levels = this.levels[frame];
    for (const offset of NEIGHBOR_BIN_OFFSETS) {
      this.#appendRatio(levels[bin + offset], levels[bin] / 2);
    }
    for (const ratio of HARMONIC_RATIOS) {
      const related = Math.min(BIN_COUNT - 2, Math.round(bin * ratio));
      const level = Math.max(
        levels[related - 1],
        levels[related],
        levels[related + 1],
      );
      this.#appendRatio(level, levels[bin]);
    }
  }

  /** The frame's timbre, and the noise bursts of nearby attacks. */
  #appendBands(frame, bin) {
    const {maxima, means} = this.#bands[frame];
    for (let band = 0; band < BAND_COUNT; band++) {
      this.#appendRatio(maxima[band], this.levels[frame][bin]);
      this.#appendRatio(means[band], maxima[band] / 2);
    }
    const band = BANDS_BY_BIN[bin];
    for (const offset of MODULATION_OFFSETS) {
      const shifted = this.#bands[this.#clampFrame(frame + offset)];
      this.#appendRatio(shifted.means[band], means[band]);
    }
  }

  /** A panned microphone holds its position; reverb, chorus and rotary speakers move. */
  #appendStereoImage(frame, bin) {
    const pan = this.measurePan(frame, bin);
    this.#append(2 * pan);
    for (const offset of MODULATION_OFFSETS) {
      this.#append(
        2 * Math.sqrt(Math.abs(this.measurePan(frame + offset, bin) - pan)),
      );
    }
    for (let offset = -2; offset <= 2; offset += 2) {
      const index = this.#getIndex(frame + offset, bin);
      this.#appendPhaseDifference(index, index + 2, 1);
    }
  }

  /** The phase slope across bins locates energy in time, finer than a frame. */
  #appendGroupDelay(frame, bin) {
    for (let offset = -2; offset <= 2; offset++) {
      const index = this.#getIndex(frame + offset, bin);
      this.#appendPhaseDifference(index - VALUES_PER_BIN, index, 4);
    }
  }

  /** Appends the cosine and sine of the mean angle between two runs of complex values. */
  #appendPhaseDifference(firstIndex, secondIndex, complexCount) {
    const values = this.#spectrogram;
    let real = 0;
    let imaginary = 0;
    for (let offset = 0; offset < 2 * complexCount; offset += 2) {
      const first = firstIndex + offset;
      const second = secondIndex + offset;
      real +=
        values[first] * values[second] + values[first + 1] * values[second + 1];
      imaginary +=
        values[first] * values[second + 1] - values[first + 1] * values[second];
    }
    const magnitude = Math.sqrt(real * real + imaginary * imaginary) + EPSILON;
    this.#append(real / magnitude);
    this.#append((2 * imaginary) / magnitude);
  }
}
