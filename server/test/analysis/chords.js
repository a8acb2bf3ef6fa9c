import {concatenateSamples} from '../../src/audio/pcm.js';
import {MODEL_SAMPLE_RATE} from '../../src/separation/segments.js';

const C3_FREQUENCY_HZ = 130.81;

/** Tonic, subdominant, dominant and tonic triads, in semitones above the tonic. */
const CADENCES = {
  major: [
    [0, 4, 7],
    [5, 9, 12],
    [7, 11, 14],
    [0, 4, 7],
  ],
  minor: [
    [0, 3, 7],
    [5, 8, 12],
    [7, 10, 14],
    [0, 3, 7],
  ],
};

/** Renders sinusoids at `notes`, in semitones above C3. */
export function renderChord(notes, durationSeconds) {
  const samples = new Float32Array(durationSeconds * MODEL_SAMPLE_RATE);
  for (const note of notes) {
    const frequencyHz = C3_FREQUENCY_HZ * 2 ** (note / 12);
    const phaseStep = (2 * Math.PI * frequencyHz) / MODEL_SAMPLE_RATE;
    for (let index = 0; index < samples.length; index++) {
      samples[index] += 0.1 * Math.sin(phaseStep * index);
    }
  }
  return samples;
}

/** Renders four chords of 1 s. A fractional `tonic` detunes them. */
export function renderCadence({tonic, scale}) {
  const chords = CADENCES[scale].map(notes => notes.map(note => note + tonic));
  return concatenateSamples(chords.map(notes => renderChord(notes, 1)));
}
