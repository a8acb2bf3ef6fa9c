import {
  buildPcmArguments,
  buildSourceArguments,
  readFfmpegOutput,
  startFfmpeg,
} from './ffmpeg.js';
import {readFloatBlocks, viewBytes} from './pcm.js';

/**
 * Downmixes surround with the normalised default matrix, then copies mono to
 * both channels at unity; `-ac 2` alone would attenuate mono by 3 dB. `<`
 * normalises the gains of the channels present, so the opposite side counts
 * only in a mono file that labels its channel left or right.
 */
const STEREO_FILTER = [
  'aresample=rematrix_maxval=1',
  'aformat=sample_fmts=flt:channel_layouts=mono|FL|FR|stereo',
  'pan=stereo|FL<1e30*FL+FC+FR|FR<1e30*FR+FC+FL',
].join(',');

/** Float files can hold NaN and infinity, which would spread through a model. */
function zeroNonFiniteSamples(samples) {
  for (let index = 0; index < samples.length; index++) {
    if (!Number.isFinite(samples[index])) {
      samples[index] = 0;
    }
  }
}

/**
 * Decodes an untrusted file to interleaved stereo, in blocks of one second.
 *
 * @param {string} path
 * @param {{sampleRate: number, signal?: AbortSignal}} options
 * @returns {AsyncGenerator<Float32Array>}
 */
export async function* decodeAudio(path, {sampleRate, signal}) {
  const chunks = readFfmpegOutput(
    [
      buildSourceArguments(path),
      ['-af', STEREO_FILTER],
      [...buildPcmArguments('f32le', sampleRate), 'pipe:1'],
    ].flat(),
    {signal},
  );
  for await (const block of readFloatBlocks(chunks, sampleRate)) {
    zeroNonFiniteSamples(block);
    yield block;
  }
}

async function writeBlocks(ffmpeg, blocks) {
  try {
    for await (const block of blocks) {
      await ffmpeg.writeInput(viewBytes(block));
    }
  } finally {
    ffmpeg.endInput();
  }
}

/**
 * Resamples interleaved stereo without delaying it, in blocks of one second.
 *
 * @param {Iterable<Float32Array> | AsyncIterable<Float32Array>} blocks
 * @param {{inputRate: number, outputRate: number, signal?: AbortSignal}} options
 * @returns {AsyncGenerator<Float32Array>}
 */
export async function* resampleAudio(blocks, {inputRate, outputRate, signal}) {
  const ffmpeg = startFfmpeg(
    [
      [...buildPcmArguments('f32le', inputRate), '-i', 'pipe:0'],
      [...buildPcmArguments('f32le', outputRate), 'pipe:1'],
    ].flat(),
    {signal},
  );
  const writing = writeBlocks(ffmpeg, blocks);
  // Awaited below, unless reading fails or the consumer stops first.
  writing.catch(() => {});
  try {
    yield* readFloatBlocks(ffmpeg.readOutput(), outputRate);
    await writing;
  } finally {
    ffmpeg.kill();
  }
}
