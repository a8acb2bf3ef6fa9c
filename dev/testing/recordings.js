import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {runFfmpeg} from '../services/node/ffmpeg';

const SAMPLE_SONG_PATH = path.join(__dirname, '../sample/song.m4a');

function encodeFile(name, inputOptions, outputOptions) {
  const directory = mkdtempSync(path.join(tmpdir(), 'takeapart-recording-'));
  const filePath = path.join(directory, `recording${path.extname(name)}`);
  try {
    runFfmpeg(inputOptions, outputOptions, filePath);
    return {name, base64: readFileSync(filePath, 'base64')};
  } finally {
    rmSync(directory, {recursive: true});
  }
}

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
  const source = `sine=f=220:r=${sampleRate}:d=${seconds}`;
  return encodeFile(name, ['-f', 'lavfi', '-i', source], outputOptions);
}

/** The sample song, looped to three minutes. */
export const createThreeMinuteSong = name =>
  encodeFile(
    name,
    ['-stream_loop', '-1', '-i', SAMPLE_SONG_PATH],
    ['-t', '180', '-c', 'copy'],
  );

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
