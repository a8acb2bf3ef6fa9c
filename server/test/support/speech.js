import {join} from 'node:path';
import {MODEL_SAMPLE_RATE} from '../../src/separation/segments.js';
import {readSamples} from './audio.js';

const SPEECH_PATH = join(import.meta.dirname, '../fixtures/speech.flac');

/** Returns 7 s of clean mono speech at the model's sample rate, without its DC offset. */
export function readSpeech() {
  return readSamples(SPEECH_PATH, [
    '-af',
    'highpass=f=40',
    '-ar',
    `${MODEL_SAMPLE_RATE}`,
  ]);
}

export const applyGain = (samples, gain) =>
  samples.map(sample => gain * sample);
