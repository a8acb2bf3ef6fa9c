import {dbToGain, msToFrames} from './units';

// Air and walls absorb treble first, so the cutoff falls as the response decays.
const START_CUTOFF_HZ = 9000;
const END_CUTOFF_HZ = 1500;

// The Park-Miller generator. Fixed seeds make every render of a mix identical.
const RANDOM_MODULUS = 2 ** 31 - 1;
const RANDOM_MULTIPLIER = 48271;

function synthesizeChannel({decayMs, preDelayMs}, sampleRate, seed) {
  const startFrame = msToFrames(preDelayMs, sampleRate);
  const decayFrames = msToFrames(decayMs, sampleRate);
  const samples = new Float32Array(startFrame + decayFrames);

  const getSmoothing = cutoffHz =>
    1 - Math.exp((-2 * Math.PI * cutoffHz) / sampleRate);
  let smoothing = getSmoothing(START_CUTOFF_HZ);
  const smoothingStep =
    (getSmoothing(END_CUTOFF_HZ) / smoothing) ** (1 / decayFrames);

  const envelopeStep = dbToGain(-60 / decayFrames);
  // Unit energy for uniform noise, whose variance is 1/3: below the cutoff, the
  // wet signal is as loud as the dry one.
  let envelope = Math.sqrt(3 * (1 - envelopeStep ** 2));

  let randomState = seed;
  let filteredNoise = 0;
  for (let frame = startFrame; frame < samples.length; frame++) {
    randomState = (randomState * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    const noise = (2 * randomState) / RANDOM_MODULUS - 1;
    filteredNoise += smoothing * (noise - filteredNoise);
    samples[frame] = envelope * filteredNoise;
    envelope *= envelopeStep;
    smoothing *= smoothingStep;
  }
  return samples;
}

// An export builds a graph for each block, and Hermes has no JIT.
const cache = new Map();

/**
 * Returns decaying noise that is uncorrelated between channels and rooms.
 *
 * @param {{decayMs: number, preDelayMs: number}} room `decayMs` is the RT60.
 * @returns {Float32Array[]} The left and right channels.
 */
export function getImpulseResponse(room, sampleRate) {
  const key = `${room.decayMs}/${room.preDelayMs}/${sampleRate}`;
  if (!cache.has(key)) {
    const seeds = [room.decayMs * 7919, room.decayMs * 104729 + 1];
    cache.set(
      key,
      seeds.map(seed => synthesizeChannel(room, sampleRate, seed)),
    );
  }
  return cache.get(key);
}
