import {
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
const MUTED_DECAY_SECONDS = 0.07;

/** Returns a note's offset in semitones as a function of time. */
function drawPitchCurve(random, {bend = 0, vibrato = 0}, detune) {
  const bendSeconds = random.drawUniform(0.04, 0.2);
  const offset = random.drawUniform(-detune, detune);
  const oscillator = createOscillator(random.drawUniform(4.5, 7));
  return time =>
    offset +
    bend * Math.exp(-((time / bendSeconds) ** 2)) +
    vibrato * Math.min(1, time / 0.35) * oscillator(time);
}

function addNote(output, random, {note, tone, style}) {
  const getOffset = drawPitchCurve(random, note, style.detune);
  const decaySeconds = note.isMuted ? MUTED_DECAY_SECONDS : Infinity;
  // Softer and muted notes are darker.
  const smoothing = note.isMuted ? 0.2 : Math.min(1, 0.25 + note.gain);
  const first = countSamples(note.start);
  const last = Math.min(
    output.length,
    first + countSamples(note.duration + RELEASE_SPAN * style.releaseSeconds),
  );
  let position = 0;
  let filtered = 0;
  for (
    let start = first;
    start < last && position < tone.samples.length;
    start += CONTROL_BLOCK_SIZE
  ) {
    const time = (start - first) / SAMPLE_RATE;
    const rate =
      2 ** ((note.pitch + style.tuning + getOffset(time) - tone.pitch) / 12);
    const release = Math.max(0, time - note.duration) / style.releaseSeconds;
    const gain = note.gain * Math.exp(-release - time / decaySeconds);
    const end = Math.min(last, start + CONTROL_BLOCK_SIZE);
    for (let index = start; index < end; index++) {
      filtered +=
        smoothing * (interpolateSample(tone.samples, position) - filtered);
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
 * @param {import('./parts.js').Note[]} performance.notes
 * @param {number} performance.seconds
 * @param {number} performance.releaseSeconds
 */
export async function playNotes(
  random,
  {instrument, notes, seconds, releaseSeconds},
) {
  const style = {
    releaseSeconds,
    tuning: random.drawUniform(-0.2, 0.2),
    detune: random.drawUniform(0, 0.08),
  };
  const transposition = random.drawInteger(-3, 3);
  const output = new Float32Array(countSamples(seconds));
  for (const pitch of new Set(notes.map(note => note.pitch))) {
    const repeats = notes.filter(note => note.pitch === pitch);
    const longest = Math.max(...repeats.map(note => note.duration));
    // Resampling upwards consumes the tone up to a quarter faster.
    const tone = await instrument(
      pitch + transposition,
      1.25 * (longest + RELEASE_SPAN * releaseSeconds),
    );
    repeats.forEach(note => addNote(output, random, {note, tone, style}));
  }
  return output;
}
