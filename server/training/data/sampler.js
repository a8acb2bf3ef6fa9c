import {computeRms} from '../../src/analysis/statistics.js';
import {
  addClick,
  addScaled,
  CONTROL_BLOCK_SIZE,
  countSamples,
  createOscillator,
  interpolateSample,
  SAMPLE_RATE,
} from './signal.js';

/**
 * @callback Instrument Produces a held note at or near `pitch`.
 * @param {number} pitch MIDI note number.
 * @param {number} seconds
 * @returns {Tone | Promise<Tone>}
 *
 * @typedef {{samples: Float32Array, pitch: number}} Tone
 */

/** A release ends after this many time constants, at -52 dB. */
const RELEASE_SPAN = 6;

/** Draws the habits of one player. Pitch amounts are in semitones. */
function drawStyle(random, {maxReleaseSeconds, maxPitchError, maxAttackNoise}) {
  return {
    releaseSeconds: random.drawLogUniform(0.008, maxReleaseSeconds),
    mutedDecaySeconds: random.drawLogUniform(0.02, 0.15),
    tuning: random.drawUniform(-0.08, 0.08),
    pitchError: random.drawUniform(0, maxPitchError),
    attackNoise: random.drawUniform(0, maxAttackNoise),
  };
}

/** Returns a note's offset in semitones as a function of time. */
function drawPitchCurve(random, {bend = 0, vibrato = 0}, style) {
  const bendSeconds = random.drawUniform(0.04, 0.2);
  const offset = style.tuning + style.pitchError * random.drawUniform(-1, 1);
  const attackGlide = style.pitchError * random.drawUniform(-0.5, 2);
  const getVibrato = createOscillator(random.drawUniform(4.5, 7));
  const getDrift = createOscillator(
    random.drawUniform(0.5, 3),
    random.drawUniform(0, 2 * Math.PI),
  );
  return time =>
    offset +
    attackGlide * Math.exp(-time / 0.12) +
    0.2 * style.pitchError * getDrift(time) +
    bend * Math.exp(-((time / bendSeconds) ** 2)) +
    vibrato * Math.min(1, time / 0.35) * getVibrato(time);
}

/** Returns `seconds` of a tone with its own comb filter and attack noise, so that no two notes are alike. */
function varyTone(random, {samples}, {seconds, attackNoise}) {
  const varied = samples.slice(0, countSamples(seconds));
  addScaled(
    varied.subarray(random.drawInteger(2, 24)),
    samples,
    random.drawUniform(-0.35, 0.35),
  );
  return addClick(
    varied,
    random,
    attackNoise * computeRms(varied.subarray(0, countSamples(0.05))),
  );
}

/** Returns how much of a tone at `tonePitch` a note consumes. */
const getToneSeconds = (note, style, tonePitch) =>
  2 ** ((note.pitch - tonePitch) / 12) *
  (note.duration + RELEASE_SPAN * style.releaseSeconds);

function addNote(output, random, {note, tone, style}) {
  const samples = varyTone(random, tone, {
    ...style,
    seconds: getToneSeconds(note, style, tone.pitch),
  });
  const getOffset = drawPitchCurve(random, note, style);
  const decaySeconds = note.isMuted ? style.mutedDecaySeconds : Infinity;
  // Softer and muted notes are darker.
  const smoothing = note.isMuted ? 0.3 : Math.min(1, 0.25 + note.gain);
  const first = countSamples(note.start);
  let position = 0;
  let filtered = 0;
  for (
    let start = first;
    start < output.length && position < samples.length;
    start += CONTROL_BLOCK_SIZE
  ) {
    const time = (start - first) / SAMPLE_RATE;
    const rate = 2 ** ((note.pitch + getOffset(time) - tone.pitch) / 12);
    const release = Math.max(0, time - note.duration) / style.releaseSeconds;
    const gain = note.gain * Math.exp(-release - time / decaySeconds);
    const end = Math.min(output.length, start + CONTROL_BLOCK_SIZE);
    for (let index = start; index < end; index++) {
      filtered += smoothing * (interpolateSample(samples, position) - filtered);
      output[index] += gain * filtered;
      position += rate;
    }
  }
}

/**
 * Plays notes in mono. The instrument is transposed and resampled back, which
 * shifts its formants and so multiplies the few instruments at hand.
 *
 * @param {import('../random.js').Random} random
 * @param {object} performance
 * @param {Instrument} performance.instrument
 * @param {import('./families.js').Family} performance.family
 * @param {import('./parts.js').Note[]} performance.notes
 * @param {number} performance.seconds
 */
export async function playNotes(random, {instrument, family, notes, seconds}) {
  const style = drawStyle(random, family);
  const transposition = random.drawInteger(-3, 3);
  const output = new Float32Array(countSamples(seconds));
  for (const pitch of new Set(notes.map(note => note.pitch))) {
    const repeats = notes.filter(note => note.pitch === pitch);
    const toneSeconds = Math.max(
      ...repeats.map(note =>
        getToneSeconds(note, style, pitch + transposition),
      ),
    );
    const tone = await instrument(pitch + transposition, toneSeconds);
    repeats.forEach(note => addNote(output, random, {note, tone, style}));
  }
  return output;
}
