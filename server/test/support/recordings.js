import {runFfmpeg} from './audio.js';

/** Returns the bytes of a tone. A low sample rate keeps a long one small. */
export function createRecording(durationSeconds) {
  const source = `sine=f=500:r=8000:d=${durationSeconds}`;
  return runFfmpeg(['-f', 'lavfi', '-i', source, '-f', 'flac', '-']);
}
