import assert from 'node:assert/strict';
import {buffer} from 'node:stream/consumers';
import {test} from 'node:test';
import {readFfmpegOutput} from '../../src/audio/ffmpeg.js';

// Waits for standard input, which never arrives.
const HANGING_ARGUMENTS = '-f s16le -i pipe:0 -f s16le pipe:1'.split(' ');

test('times out a process that makes no progress', async () => {
  const output = readFfmpegOutput(HANGING_ARGUMENTS, {timeoutMs: 200});

  await assert.rejects(buffer(output), /no progress within timeoutMs=200/);
});

test('stops waiting when the signal aborts', async () => {
  const controller = new AbortController();
  const reading = buffer(
    readFfmpegOutput(HANGING_ARGUMENTS, {signal: controller.signal}),
  );

  controller.abort();

  await assert.rejects(reading, {name: 'AbortError'});
});

test('reports the diagnostics of a process that fails', async () => {
  const output = readFfmpegOutput(['-i', 'missing.wav']);

  await assert.rejects(buffer(output), /No such file or directory/);
});
