import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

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
 * Renders an ffmpeg filter source, such as `sine=f=440:d=2`, to `path` in the
 * format that its extension names, and returns `path`.
 */
export async function generateAudio(path, lavfiSource, outputArguments = []) {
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
