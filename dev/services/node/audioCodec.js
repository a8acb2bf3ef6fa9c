import {randomUUID} from 'node:crypto';

import {BYTES_PER_SAMPLE} from '../../../src/audio/files';
import {throwIfAborted} from '../../../src/utils/abort';
import {createDecodeError, writeDecodedAudio} from '../decodedAudio';
import {
  encodeToM4a,
  getPcmInputArguments,
  probeAudio,
  runFfmpeg,
} from './ffmpeg';

const APPLE_ONLY_CONTAINERS = ['aiff', 'caf'];

function decodeToRawFile({sourcePath, pcmLayout, sampleRate}, rawPath) {
  try {
    const source = pcmLayout ?? probeAudio(sourcePath);
    const format = {
      sampleRate: sampleRate ?? source.sampleRate,
      channelCount: Math.min(source.channelCount, 2),
    };
    runFfmpeg(
      pcmLayout
        ? getPcmInputArguments(sourcePath, pcmLayout)
        : ['-i', sourcePath],
      ['-ar', format.sampleRate, '-ac', format.channelCount],
      ['-f', 's16le', rawPath],
    );
    return format;
  } catch (error) {
    throw createDecodeError(error);
  }
}

/** Runs ffmpeg, limited to the containers that Android's decoders read. */
export function createAudioCodec(fileSystem) {
  async function openRawFile(path, format) {
    const bytesPerFrame = format.channelCount * BYTES_PER_SAMPLE;
    return {
      ...format,
      frameCount: (await fileSystem.getSize(path)) / bytesPerFrame,
      async readSamples(startFrame, endFrame) {
        const {buffer, byteOffset, length} = await fileSystem.readBytes(
          path,
          startFrame * bytesPerFrame,
          (endFrame - startFrame) * bytesPerFrame,
        );
        return new Int16Array(buffer, byteOffset, length / BYTES_PER_SAMPLE);
      },
    };
  }

  return {
    async probe(path) {
      const {container, durationMs} = probeAudio(path);
      if (APPLE_ONLY_CONTAINERS.includes(container)) {
        throw new Error(`No extractor reads the container "${container}"`);
      }
      return {durationMs, isDecodable: true};
    },

    async decodeToWav(options) {
      throwIfAborted(options.signal);
      const rawPath = `${fileSystem.cacheDirectory}/${randomUUID()}.pcm`;
      try {
        const format = decodeToRawFile(options, rawPath);
        const audio = await openRawFile(rawPath, format);
        return await writeDecodedAudio(fileSystem, audio, options);
      } finally {
        await fileSystem.remove(rawPath);
      }
    },

    async encodeToM4a({onProgress, signal, ...options}) {
      throwIfAborted(signal);
      encodeToM4a(options);
      onProgress?.(1);
    },
  };
}
