import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {STEM_AMPLITUDE, STEM_FREQUENCIES_HZ} from '../testing/tones';

const runCommand = promisify(execFile);
const PEAK_INTERVAL_MS = 10;

async function withTemporaryFile(fileName, callback) {
  const directory = await mkdtemp(path.join(tmpdir(), 'takeapart-fake-api-'));
  try {
    return await callback(path.join(directory, fileName));
  } finally {
    await rm(directory, {recursive: true});
  }
}

/** @returns {Promise<number | null>} Null when `content` is not audio. */
function probeDurationMs(content) {
  return withTemporaryFile('upload', async filePath => {
    await writeFile(filePath, content);
    const options = '-v quiet -show_entries format=duration -of csv=p=0';
    // A failed probe also carries stdout, which is then empty.
    const {stdout} = await runCommand('ffprobe', [
      ...options.split(' '),
      filePath,
    ]).catch(error => error);
    return Math.round(Number(stdout) * 1000) || null;
  });
}

/** @returns {Promise<{flac: Buffer, peaks: Buffer}>} */
function renderStem({type, durationMs, sampleRate}) {
  return withTemporaryFile('stem.flac', async filePath => {
    const source = `sine=f=${STEM_FREQUENCIES_HZ[type]}:r=${sampleRate}:d=${durationMs}ms`;
    const options = `-f lavfi -i ${source} -af pan=stereo|c0=c0|c1=c0`;
    await runCommand('ffmpeg', [...options.split(' '), filePath]);
    return {
      flac: await readFile(filePath),
      peaks: Buffer.alloc(
        Math.ceil(durationMs / PEAK_INTERVAL_MS),
        Math.round(255 * Math.sqrt(STEM_AMPLITUDE)),
      ),
    };
  });
}

export const toneMedia = {probeDurationMs, renderStem};
