import {encodePeak, PEAKS_PER_SECOND} from '../../src/audio/files';
import {getSegmentPath} from '../../src/audio/files/paths';
import {BYTES_PER_SAMPLE, writeWavHeader} from '../../src/audio/files/wav';
import {throwIfAborted} from '../../src/utils/abort';
import {splitRange} from '../../src/utils/splitRange';

const BLOCK_SECONDS = 10;

/**
 * @typedef {object} DecodedAudio
 * @property {number} sampleRate
 * @property {number} channelCount
 * @property {number} frameCount
 * @property {(startFrame: number, endFrame: number) => Promise<Int16Array>} readSamples
 *   Resolves with interleaved samples.
 */

export function createDecodeError(cause) {
  const error = new Error('The decoder rejected the file', {cause});
  return Object.assign(error, {code: 'decode_failed'});
}

function measurePeaks(samples, {sampleRate, channelCount}) {
  const peaks = [];
  for (let index = 0; index < samples.length;) {
    const endFrame = ((peaks.length + 1) * sampleRate) / PEAKS_PER_SECOND;
    const end = Math.min(Math.ceil(endFrame) * channelCount, samples.length);
    let maximum = 0;
    for (; index < end; index++) {
      maximum = Math.max(maximum, Math.abs(samples[index]));
    }
    peaks.push(encodePeak(maximum / 32_768));
  }
  return Uint8Array.from(peaks);
}

async function writeSegments(fileSystem, audio, options) {
  const {outputPath, maxSegmentBytes, onProgress, signal} = options;
  const bytesPerFrame = audio.channelCount * BYTES_PER_SAMPLE;
  const segmentFrames = Math.floor(maxSegmentBytes / bytesPerFrame);
  const blockFrames = audio.sampleRate * BLOCK_SECONDS;
  const segments = splitRange(0, audio.frameCount, segmentFrames);
  for (const [index, [start, end]] of segments.entries()) {
    const path = getSegmentPath(outputPath, index);
    await writeWavHeader(fileSystem, path, {...audio, frameCount: end - start});
    for (const [blockStart, blockEnd] of splitRange(start, end, blockFrames)) {
      throwIfAborted(signal);
      const samples = await audio.readSamples(blockStart, blockEnd);
      const {buffer, byteOffset, byteLength} = samples;
      const bytes = new Uint8Array(buffer, byteOffset, byteLength);
      await fileSystem.writeBytes(path, bytes, 'end');
      onProgress?.(blockEnd / audio.frameCount);
    }
  }
}

async function writeBasePeaks(fileSystem, audio, {peaksPath, signal}) {
  const blockFrames = audio.sampleRate * BLOCK_SECONDS;
  await fileSystem.remove(peaksPath);
  for (const [start, end] of splitRange(0, audio.frameCount, blockFrames)) {
    throwIfAborted(signal);
    const peaks = measurePeaks(await audio.readSamples(start, end), audio);
    await fileSystem.writeBytes(peaksPath, peaks, 'end');
  }
}

/**
 * Writes the files that the native `decodeToWav` writes for `options`.
 *
 * @param {DecodedAudio} audio
 */
export async function writeDecodedAudio(fileSystem, audio, options) {
  if (options.outputPath) {
    await writeSegments(fileSystem, audio, options);
  }
  if (options.peaksPath) {
    await writeBasePeaks(fileSystem, audio, options);
  }
  return {channelCount: audio.channelCount, frameCount: audio.frameCount};
}
