import {CONTEXT_FRAME_COUNT} from '../../src/separation/guitar/networkInputs.js';
import {
  BIN_COUNT,
  VALUES_PER_BIN,
} from '../../src/separation/guitar/spectrogram.js';
import {Random} from '../random.js';
import {CLIP_LENGTH, CLIP_RMS, readClip} from './clips.js';

/** Weighted source counts. */
const ENSEMBLES = [
  [9, {guitar: 1, other: 0}],
  [7, {guitar: 2, other: 0}],
  [4, {guitar: 3, other: 0}],
  [13, {guitar: 0, other: 1}],
  [8, {guitar: 0, other: 2}],
  [3, {guitar: 0, other: 3}],
  [28, {guitar: 1, other: 1}],
  [12, {guitar: 2, other: 1}],
  [11, {guitar: 1, other: 2}],
  [5, {guitar: 2, other: 2}],
];
const MONO_PROBABILITY = 0.3;
const NOISE = Int16Array.from(
  new Random('noise').drawNoise(2 * CLIP_LENGTH),
  value => value * CLIP_RMS,
);
const BIN_OCTAVES = Float32Array.from({length: BIN_COUNT}, (_, bin) =>
  Math.log2(bin + 1),
);
const UNITY_ENVELOPE = new Float32Array(CONTEXT_FRAME_COUNT).fill(1);

/** Returns a gain per bin that wanders by up to `rangeDb` each octave. */
function drawEqualizer(random, rangeDb) {
  const knots = Array.from({length: 12}, () =>
    random.drawGain(-rangeDb, rangeDb),
  );
  const offset = random.next();
  return BIN_OCTAVES.map(octave => {
    const knot = Math.floor(octave + offset);
    return (
      knots[knot] + (octave + offset - knot) * (knots[knot + 1] - knots[knot])
    );
  });
}

/** Returns a gain per frame. Some sources enter or stop midway. */
function drawEnvelope(random) {
  const edge = random.drawInteger(40, CONTEXT_FRAME_COUNT - 40);
  const silentRange = random.drawItem([[0, edge], [edge]]);
  return random.drawBoolean(0.15)
    ? UNITY_ENVELOPE.slice().fill(0, ...silentRange)
    : UNITY_ENVELOPE;
}

/** Two parts of one kind are often panned against each other. */
function drawPans(random, count) {
  const pans = Array.from({length: count}, () =>
    random.drawBoolean(0.3) ? 0 : random.drawUniform(-1, 1),
  );
  return count > 1 && random.drawBoolean(0.5) ? pans.with(1, -pans[0]) : pans;
}

/** Returns the 2 x 2 matrix that narrows a source to `width` and pans it. */
function buildStereoMatrix(pan, width) {
  const left = Math.cos(((pan + 1) * Math.PI) / 4) / Math.SQRT2;
  const right = Math.sin(((pan + 1) * Math.PI) / 4) / Math.SQRT2;
  return [
    left * (1 + width),
    left * (1 - width),
    right * (1 - width),
    right * (1 + width),
  ];
}

function addClip(target, clip, {equalizer, envelope, matrix}) {
  const [leftToLeft, rightToLeft, leftToRight, rightToRight] = matrix;
  let index = 0;
  for (let frame = 0; frame < CONTEXT_FRAME_COUNT; frame++) {
    const frameGain = envelope[frame];
    for (let bin = 0; bin < BIN_COUNT; bin++, index += VALUES_PER_BIN) {
      const gain = frameGain * equalizer[bin];
      const leftReal = gain * clip[index];
      const leftImaginary = gain * clip[index + 1];
      const rightReal = gain * clip[index + 2];
      const rightImaginary = gain * clip[index + 3];
      target[index] += leftToLeft * leftReal + rightToLeft * rightReal;
      target[index + 1] +=
        leftToLeft * leftImaginary + rightToLeft * rightImaginary;
      target[index + 2] += leftToRight * leftReal + rightToRight * rightReal;
      target[index + 3] +=
        leftToRight * leftImaginary + rightToRight * rightImaginary;
    }
  }
}

function addSources(target, random, {paths, count, gain, isMono}) {
  for (const pan of drawPans(random, count)) {
    const width = random.drawItem([0, random.next(), 1]);
    const sourceGain = gain * random.drawGain(-5, 5);
    const matrix = isMono
      ? buildStereoMatrix(0, 0)
      : buildStereoMatrix(pan * (1 - width / 2), width);
    addClip(target, readClip(random.drawItem(paths)), {
      equalizer: drawEqualizer(random, 6),
      envelope: drawEnvelope(random),
      matrix: matrix.map(value => sourceGain * value),
    });
  }
}

/** Adds a pink noise floor. */
function addNoise(target, random, isMono) {
  const gain = random.drawGain(-50, -15);
  const start = random.drawInteger(0, CLIP_LENGTH);
  addClip(target, NOISE.subarray(start), {
    equalizer: BIN_OCTAVES.map((_, bin) => gain * Math.sqrt(200 / (bin + 8))),
    envelope: UNITY_ENVELOPE,
    matrix: buildStereoMatrix(0, isMono ? 0 : random.next()),
  });
}

/**
 * Imitates a codec and the first stage: a limited band, dips where drums were
 * removed, and errors in proportion to the signal.
 */
function degradeSpectrogram(spectrogram, random) {
  const lowCutBin = random.drawLogUniform(4, 24);
  const highCutBin = random.drawLogUniform(300, 5000);
  const response = BIN_OCTAVES.map(
    (_, bin) =>
      1 / (1 + (lowCutBin / (bin + 1)) ** 3 + (bin / highCutBin) ** 6),
  );
  const errorGain = random.drawGain(-40, -14) / CLIP_RMS;
  const dipProbability = random.drawItem([0, 0.1]);
  const errors = NOISE.subarray(random.drawInteger(0, CLIP_LENGTH));
  let index = 0;
  for (let frame = 0; frame < CONTEXT_FRAME_COUNT; frame++) {
    const frameGain = random.drawBoolean(dipProbability)
      ? random.drawGain(-4, 0)
      : 1;
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const gain = frameGain * response[bin];
      for (const end = index + VALUES_PER_BIN; index < end; index++) {
        spectrogram[index] *= gain * (1 + errorGain * errors[index]);
      }
    }
  }
}

/**
 * Mixes random clips into an imitation of the first stage's "other" stem.
 *
 * @param {Random} random
 * @param {Record<string, string[]>[]} clipPaths From `listClips`.
 * @returns {{guitar: Float32Array, mixture: Float32Array, degraded: Float32Array, counts: object, isMono: boolean}}
 *   Spectrograms of the guitars, of all sources, and of what the network hears.
 */
export function drawMixture(random, clipPaths) {
  const counts = {
    ...random.drawWeighted(ENSEMBLES),
    bleed: random.drawInteger(0, 1),
  };
  const pathsByLabel = random.drawItem(clipPaths);
  const isMono = random.drawBoolean(MONO_PROBABILITY);
  const addLabel = (target, label, gain) =>
    addSources(target, random, {
      paths: pathsByLabel[label],
      count: counts[label],
      gain,
      isMono,
    });

  const guitar = new Float32Array(CLIP_LENGTH);
  addLabel(guitar, 'guitar', 1);
  const mixture = guitar.slice();
  addLabel(mixture, 'other', 1);
  addLabel(mixture, 'bleed', random.drawGain(-28, -12));
  addNoise(mixture, random, isMono);
  const degraded = mixture.slice();
  degradeSpectrogram(degraded, random);
  return {guitar, mixture, degraded, counts, isMono};
}
