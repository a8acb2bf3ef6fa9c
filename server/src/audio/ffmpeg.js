import {spawn} from 'node:child_process';
import {once} from 'node:events';
import pTimeout from 'p-timeout';
import {CHANNEL_COUNT} from './pcm.js';

/** Limits one read, write or exit, so it does not depend on the duration. */
const STALL_TIMEOUT_MS = 60_000;
const MAX_STDERR_LENGTH = 2000;

/** 126 and 127: the program could not be loaded. 255: it handled SIGTERM. */
const SYSTEM_EXIT_CODES = [126, 127, 255];

/**
 * Demuxers that read only their own file; playlist formats are absent on
 * purpose. AAC, Ogg and Matroska streams often arrive named .m4a or .mp3.
 */
const ALLOWED_FORMATS = 'mov,mp3,wav,w64,aiff,flac,caf,aac,ogg,matroska';

export class FfmpegExitError extends Error {
  name = 'FfmpegExitError';

  constructor({exitCode, signalName, stderr}) {
    super(
      `ffmpeg ended with ${signalName ?? `exitCode=${exitCode}`}: ${stderr}`,
    );
    /** True when the machine is at fault, whatever the input was. */
    this.isSystemFault =
      exitCode === null || SYSTEM_EXIT_CODES.includes(exitCode);
    if (stderr.includes('No space left on device')) {
      this.code = 'ENOSPC';
    }
  }
}

/** Arguments that open the first audio stream of an untrusted file. */
export function buildSourceArguments(path) {
  return [
    ['-protocol_whitelist', 'file'],
    ['-format_whitelist', ALLOWED_FORMATS],
    ['-i', `file:${path}`],
    ['-map', '0:a:0'],
  ].flat();
}

/** Arguments that describe raw stereo PCM, on either side of a command. */
export function buildPcmArguments(format, sampleRate) {
  return ['-f', format, '-ar', `${sampleRate}`, '-ac', `${CHANNEL_COUNT}`];
}

/**
 * Starts ffmpeg. Every method rejects when the process fails, when it stalls
 * for `timeoutMs`, or when `signal` aborts. The caller must call `kill`.
 *
 * @param {string[]} ffmpegArguments
 * @param {{signal?: AbortSignal, timeoutMs?: number}} [options]
 */
export function startFfmpeg(
  ffmpegArguments,
  {signal, timeoutMs = STALL_TIMEOUT_MS} = {},
) {
  const child = spawn('ffmpeg', [
    '-nostdin',
    '-v',
    'error',
    ...ffmpegArguments,
  ]);
  const output = child.stdout[Symbol.asyncIterator]();
  let stderr = '';
  child.stderr.on('data', text => {
    stderr = `${stderr}${text}`.slice(-MAX_STDERR_LENGTH);
  });
  const exit = once(child, 'close').then(([exitCode, signalName]) => {
    if (exitCode !== 0) {
      throw new FfmpegExitError({exitCode, signalName, stderr});
    }
  });
  // Both errors reach the caller through the methods below.
  exit.catch(() => {});
  child.stdin.on('error', () => {});

  const limitWait = promise =>
    pTimeout(promise, {
      milliseconds: timeoutMs,
      message: `ffmpeg made no progress within timeoutMs=${timeoutMs}`,
      signal,
    });

  return {
    async *readOutput() {
      let chunk = await limitWait(output.next());
      while (!chunk.done) {
        yield chunk.value;
        chunk = await limitWait(output.next());
      }
      await limitWait(exit);
    },
    async writeInput(bytes) {
      const writeError = await limitWait(
        new Promise(resolve => child.stdin.write(bytes, resolve)),
      );
      if (writeError) {
        // The exit status explains a broken pipe better than EPIPE does.
        await limitWait(exit);
        throw writeError;
      }
    },
    endInput: () => child.stdin.end(),
    waitForExit: () => limitWait(exit),
    kill() {
      child.kill('SIGKILL');
      child.stdio.forEach(stream => stream.destroy());
    },
  };
}

/** Runs ffmpeg and yields its standard output. See `startFfmpeg`. */
export async function* readFfmpegOutput(ffmpegArguments, options) {
  const ffmpeg = startFfmpeg(ffmpegArguments, options);
  try {
    yield* ffmpeg.readOutput();
  } finally {
    ffmpeg.kill();
  }
}
