import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {measurePeak} from '../../src/audio/pcm.js';
import {createTemporaryPath} from './temporaryDirectory.js';

export const SAMPLE_SONG_PATH = join(
  import.meta.dirname,
  '../../../dev/sample/song.m4a',
);

const MAX_OUTPUT_BYTES = 2 ** 30;

/** Runs ffmpeg and returns its standard output. */
export async function runFfmpeg(ffmpegArguments) {
  const {stdout} = await promisify(execFile)(
    'ffmpeg',
    ['-v', 'error', '-y', ...ffmpegArguments],
    {encoding: 'buffer', maxBuffer: MAX_OUTPUT_BYTES},
  );
  return stdout;
}

/**
 * Renders an ffmpeg filter source, such as `sine=f=440:d=2`, to a temporary
 * file in the format that `fileName` implies, and returns its path.
 */
export async function generateAudio(
  fileName,
  lavfiSource,
  outputArguments = [],
) {
  const path = createTemporaryPath(fileName);
  await runFfmpeg(['-f', 'lavfi', '-i', lavfiSource, ...outputArguments, path]);
  return path;
}

/** Decodes a whole file to interleaved floats, independently of the server. */
export async function readSamples(path, outputArguments = []) {
  const output = [...outputArguments, '-f', 'f32le', '-'];
  const bytes = await runFfmpeg(['-i', path, ...output]);
  return new Float32Array(new Uint8Array(bytes).buffer);
}

/** Returns the ratio of the energy of `expected` to that of the error, in dB. */
export function computeSnrDb(expected, actual) {
  let signalEnergy = 0;
  let errorEnergy = 0;
  for (let index = 0; index < expected.length; index++) {
    signalEnergy += expected[index] ** 2;
    errorEnergy += (expected[index] - actual[index]) ** 2;
  }
  return 10 * Math.log10(signalEnergy / errorEnergy);
}

/** Returns the change from each stereo frame to the next. */
export function differentiateFrames(samples) {
  return samples.subarray(2).map((sample, index) => sample - samples[index]);
}

export function measureLargestStep(samples) {
  return measurePeak(differentiateFrames(samples));
}

/** Asserts equal lengths and a signal-to-noise ratio of at least `minimumDb`. */
export function assertSimilar(actual, expected, minimumDb) {
  assert.equal(actual.length, expected.length);
  const snrDb = computeSnrDb(expected, actual);
  assert.ok(snrDb >= minimumDb, `snrDb=${snrDb}, expected >= ${minimumDb}`);
}
