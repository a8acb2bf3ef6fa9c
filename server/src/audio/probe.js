import {text} from 'node:stream/consumers';
import {decodeAudio} from './decoder.js';
import {
  buildSourceArguments,
  FfmpegExitError,
  readFfmpegOutput,
} from './ffmpeg.js';
import {CHANNEL_COUNT} from './pcm.js';

/** Decoding a whole long file would hold the upload request open for minutes. */
const MAX_DECODED_MS = 30_000;
const PROBE_SAMPLE_RATE = 44100;

export class UnreadableAudioError extends Error {
  name = 'UnreadableAudioError';
}

async function measureDecodedMs(path, signal) {
  let decodedMs = 0;
  const sampleRate = PROBE_SAMPLE_RATE;
  for await (const block of decodeAudio(path, {sampleRate, signal})) {
    decodedMs += (1000 * block.length) / CHANNEL_COUNT / sampleRate;
    if (decodedMs >= MAX_DECODED_MS) {
      break;
    }
  }
  return decodedMs;
}

/**
 * Reads every packet without decoding it. A header's duration is wrong for a
 * truncated file and for variable-bitrate MP3 without a Xing frame.
 */
async function measureDemuxedMs(path, signal) {
  const output = readFfmpegOutput(
    [
      buildSourceArguments(path),
      // Periodic reports would hide a stall from the timeout.
      ['-progress', 'pipe:1', '-stats_period', '3600'],
      ['-c', 'copy', '-f', 'null', '-'],
    ].flat(),
    {signal},
  );
  const reports = [...(await text(output)).matchAll(/out_time_us=(\d+)/g)];
  return Math.max(0, ...reports.map(([, timeUs]) => timeUs / 1000));
}

async function measureDurationMs(path, signal) {
  try {
    const [decodedMs, demuxedMs] = await Promise.all([
      measureDecodedMs(path, signal),
      measureDemuxedMs(path, signal),
    ]);
    return decodedMs < MAX_DECODED_MS
      ? decodedMs
      : Math.max(decodedMs, demuxedMs);
  } catch (error) {
    if (error instanceof FfmpegExitError && !error.isSystemFault) {
      throw new UnreadableAudioError(`ffmpeg cannot read path=${path}`, {
        cause: error,
      });
    }
    throw error;
  }
}

/**
 * Checks that an untrusted file holds decodable audio, and measures it.
 *
 * @param {string} path
 * @param {{signal?: AbortSignal}} [options]
 * @returns {Promise<{durationMs: number}>} Accurate to one packet.
 * @throws {UnreadableAudioError}
 */
export async function probeAudio(path, {signal} = {}) {
  const durationMs = Math.ceil(await measureDurationMs(path, signal));
  if (durationMs === 0) {
    throw new UnreadableAudioError(`No audio samples in path=${path}`);
  }
  return {durationMs};
}
