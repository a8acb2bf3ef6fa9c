import {open} from 'node:fs/promises';
import {buildPcmArguments, startFfmpeg} from './ffmpeg.js';
import {viewBytes} from './pcm.js';
import {computePeaks} from './peaks.js';

/**
 * Opens a 16-bit stereo FLAC file and its peaks file for streaming. The files
 * are complete once `finish` resolves; `close` must be called in every case.
 *
 * @param {{path: string, peaksPath: string, sampleRate: number,
 *   signal?: AbortSignal}} options
 */
export async function openStemWriter({path, peaksPath, sampleRate, signal}) {
  const peaksFile = await open(peaksPath, 'w');
  const encoder = startFfmpeg(
    [
      // Without -xerror, a failure to write the last frames exits with 0.
      ['-xerror', '-y'],
      [...buildPcmArguments('s16le', sampleRate), '-i', 'pipe:0'],
      ['-f', 'flac', `file:${path}`],
    ].flat(),
    {signal},
  );
  return {
    /** @param {Int16Array} samples A multiple of 10 ms, except at the end. */
    async write(samples) {
      await Promise.all([
        encoder.writeInput(viewBytes(samples)),
        peaksFile.appendFile(computePeaks(samples, sampleRate)),
      ]);
    },
    async finish() {
      encoder.endInput();
      await encoder.waitForExit();
    },
    async close() {
      encoder.kill();
      await peaksFile.close();
    },
  };
}
