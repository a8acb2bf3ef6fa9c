import {join} from 'node:path';
import {MODEL_SAMPLE_RATE} from '../../src/separation/segments.js';
import {readSamples} from './audio.js';

export const SPEECH_PATH = join(import.meta.dirname, '../fixtures/speech.flac');

/** Returns 7 s of clean mono speech at the model's sample rate. */
export function readSpeech() {
  return readSamples(SPEECH_PATH, ['-ar', `${MODEL_SAMPLE_RATE}`]);
}
