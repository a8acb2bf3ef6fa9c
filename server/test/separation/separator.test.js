import assert from 'node:assert/strict';
import {readdir, rm} from 'node:fs/promises';
import {dirname} from 'node:path';
import {after, test} from 'node:test';
import {generateAudio} from '../support/audio.js';
import {
  createRangeRequest,
  createTinySeparator,
} from '../support/separation.js';

const FOUR_SEGMENTS = 'sine=f=440:d=25';
const RANGE_FILE_NAMES = ['summary.v8', 'vocals.f32'];

const separator = await createTinySeparator();
after(separator.close);

const sourcePath = await generateAudio('tone.wav', FOUR_SEGMENTS);

test('reports progress after each segment, and keeps a share for finishing', async () => {
  const fractions = [];

  await separator.separateRange(
    createRangeRequest(sourcePath, {
      onProgress: fraction => fractions.push(fraction),
    }),
  );

  assert.deepEqual(fractions, [0.225, 0.45, 0.675, 0.9]);
});

test('stops when cancelled, and then serves the next range', async context => {
  const controller = new AbortController();
  const onProgress = context.mock.fn(() => controller.abort());
  const cancelled = createRangeRequest(sourcePath, {
    signal: controller.signal,
    onProgress,
  });
  const next = createRangeRequest(sourcePath);

  await assert.rejects(separator.separateRange(cancelled), {
    name: 'AbortError',
  });
  await separator.separateRange(next);

  assert.equal(onProgress.mock.callCount(), 1);
  assert.deepEqual(await readdir(next.outputDirectory), RANGE_FILE_NAMES);
});

test('decodes the source once for all ranges', async () => {
  const removablePath = await generateAudio('tone.wav', FOUR_SEGMENTS);
  const first = createRangeRequest(removablePath, {
    range: {index: 0, count: 2},
  });
  const second = createRangeRequest(removablePath, {
    range: {index: 1, count: 2},
    mixturePath: first.mixturePath,
  });

  await separator.separateRange(first);
  await rm(removablePath);
  await separator.separateRange(second);

  assert.deepEqual(await readdir(second.outputDirectory), RANGE_FILE_NAMES);
});

test('leaves no partial mixture when decoding fails', async () => {
  const request = createRangeRequest(`${sourcePath}.missing`);

  await assert.rejects(separator.separateRange(request), /No such file/);

  assert.deepEqual(await readdir(dirname(request.mixturePath)), []);
});
