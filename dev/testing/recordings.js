import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {runFfmpeg} from '../services/node/ffmpeg';

/**
 * Creates a file as a user would pick or share it: a mono tone, in the format
 * that the extension of `name` implies. A low sample rate keeps a long one cheap.
 *
 * @returns {{name: string, base64: string}}
 */
export function createRecording(
  name,
  {seconds = 2, sampleRate = 8000, outputOptions = []} = {},
) {
  const directory = mkdtempSync(path.join(tmpdir(), 'takeapart-recording-'));
  const filePath = path.join(directory, `recording${path.extname(name)}`);
  const source = `sine=f=220:r=${sampleRate}:d=${seconds}`;
  try {
    runFfmpeg(['-f', 'lavfi', '-i', source], outputOptions, filePath);
    return {name, base64: readFileSync(filePath, 'base64')};
  } finally {
    rmSync(directory, {recursive: true});
  }
}

/** A recording of 31 minutes, which is over the threshold for an estimate. */
export const createLongRecording = () =>
  createRecording('Rehearsal.wav', {
    seconds: 31 * 60,
    sampleRate: 3000,
    outputOptions: ['-c:a', 'pcm_u8'],
  });

export const CORRUPT_RECORDING = {
  name: 'Notes.mp3',
  base64: btoa('This is text, not audio.'),
};
