import assert from 'node:assert/strict';
import {copyFile, stat, truncate, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {test} from 'node:test';
import {probeAudio, UnreadableAudioError} from '../../src/audio/probe.js';
import {generateAudio} from '../support/audio.js';
import {createTemporaryPath} from '../support/temporaryDirectory.js';

const TONE = 'sine=f=440:d=2';
const TOLERANCE_MS = 150;

async function assertDuration(path, expectedMs) {
  const {durationMs} = await probeAudio(path);
  assert.ok(
    Math.abs(durationMs - expectedMs) <= TOLERANCE_MS,
    `durationMs=${durationMs}, expected ${expectedMs}`,
  );
}

for (const extension of ['m4a', 'mp3', 'wav', 'aif', 'flac', 'caf']) {
  test(`measures ${extension} content in a file without an extension`, async () => {
    const path = createTemporaryPath('upload');
    await copyFile(await generateAudio(`tone.${extension}`, TONE), path);

    await assertDuration(path, 2000);
  });
}

test('measures a long variable-bitrate MP3 that has no Xing frame', async () => {
  const path = await generateAudio(
    'variable.mp3',
    "aevalsrc='random(0)*gt(t,5)':d=40:s=16000",
    ['-q:a', '5', '-write_xing', '0'],
  );

  await assertDuration(path, 40_000);
});

test('measures what a truncated file holds, not what its header claims', async () => {
  const path = await generateAudio('cut.wav', 'sine=d=80:r=8000');
  await truncate(path, Math.floor((await stat(path)).size / 2));

  await assertDuration(path, 40_000);
});

test('rejects a file with no samples', async () => {
  const path = await generateAudio('empty.wav', TONE, ['-frames:a', '0']);

  await assert.rejects(probeAudio(path), UnreadableAudioError);
});

test('rejects text', async () => {
  const path = createTemporaryPath('notes.mp3');
  await writeFile(path, 'This is not audio.\n'.repeat(200));

  await assert.rejects(probeAudio(path), UnreadableAudioError);
});

test('rejects a video without sound', async () => {
  const path = await generateAudio('video.mp4', 'color=s=16x16:d=1', [
    '-c:v',
    'mpeg4',
  ]);

  await assert.rejects(probeAudio(path), UnreadableAudioError);
});

const PLAYLISTS = {
  'list.ffconcat': 'ffconcat version 1.0\nfile neighbor.mp3\n',
  'list.m3u8':
    '#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\nneighbor.mp3\n#EXT-X-ENDLIST\n',
};
for (const [fileName, content] of Object.entries(PLAYLISTS)) {
  test(`rejects ${fileName}, which names another file`, async () => {
    const neighborPath = await generateAudio('neighbor.mp3', TONE);
    const path = join(dirname(neighborPath), fileName);
    await writeFile(path, content);

    await assert.rejects(probeAudio(path), error => {
      assert.match(error.cause.message, /not on whitelist/);
      return error instanceof UnreadableAudioError;
    });
  });
}

test('does not blame the file when ffmpeg cannot run', async context => {
  const path = await generateAudio('tone.wav', TONE);
  const brokenFfmpegPath = createTemporaryPath('ffmpeg');
  await writeFile(brokenFfmpegPath, '#!/bin/sh\nexit 127\n', {mode: 0o755});
  const {PATH} = process.env;
  context.after(() => Object.assign(process.env, {PATH}));
  process.env.PATH = dirname(brokenFfmpegPath);

  await assert.rejects(probeAudio(path), {name: 'FfmpegExitError'});
});
