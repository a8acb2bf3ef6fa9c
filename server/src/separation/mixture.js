import {open, stat, writeFile} from 'node:fs/promises';
import {decodeAudio} from '../audio/decoder.js';
import {CHANNEL_COUNT, FLOAT_FRAME_BYTES, viewBytes} from '../audio/pcm.js';
import {createFileOnce} from './files.js';
import {MODEL_SAMPLE_RATE} from './segments.js';

/**
 * Decodes the source to raw PCM at `mixturePath`, unless another range already
 * did. Ranges seek in that file, because seeking in the source follows its
 * timestamps, which drift from the sample count in phone and damaged files.
 *
 * @returns {Promise<number>} The mixture's frame count.
 */
export async function prepareMixture({sourcePath, mixturePath, signal}) {
  await createFileOnce(mixturePath, path =>
    writeFile(
      path,
      decodeAudio(sourcePath, {sampleRate: MODEL_SAMPLE_RATE, signal}),
    ),
  );
  const {size} = await stat(mixturePath);
  return size / FLOAT_FRAME_BYTES;
}

/**
 * @param {string} mixturePath
 * @param {import('./segments.js').Span} span Frames outside the file are zero.
 * @returns {Promise<Float32Array>}
 */
export async function readMixture(mixturePath, {startFrame, frameCount}) {
  const samples = new Float32Array(frameCount * CHANNEL_COUNT);
  const position = startFrame * FLOAT_FRAME_BYTES;
  const file = await open(mixturePath);
  try {
    await file.read(viewBytes(samples), {
      offset: Math.max(0, -position),
      position: Math.max(0, position),
    });
  } finally {
    await file.close();
  }
  return samples;
}
