import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {openStemWriter} from '../../src/audio/stemWriter.js';
import {readSamples} from '../support/audio.js';
import {createTemporaryPath} from '../support/temporaryDirectory.js';

const SAMPLE_RATE = 48000;
const FULL_DEVICE_PATH = '/dev/full';
const STREAMINFO_FRAME_COUNT_OFFSET = 22;

const ONE_SECOND = Int16Array.from(
  {length: 2 * SAMPLE_RATE},
  (_, index) => index,
);

async function writeStem(path = createTemporaryPath('stem.flac')) {
  const peaksPath = createTemporaryPath('stem.peaks');
  const writer = await openStemWriter({
    path,
    peaksPath,
    sampleRate: SAMPLE_RATE,
  });
  try {
    await writer.write(ONE_SECOND.subarray(0, SAMPLE_RATE));
    await writer.write(ONE_SECOND.subarray(SAMPLE_RATE));
    await writer.finish();
  } finally {
    await writer.close();
  }
  return {path, peaksPath};
}

test('encodes without loss', async () => {
  const {path} = await writeStem();

  const expected = Float32Array.from(ONE_SECOND, sample => sample / 32768);
  assert.deepEqual(await readSamples(path), expected);
});

test('states the frame count in the FLAC header', async () => {
  const {path} = await writeStem();

  const bytes = await readFile(path);
  assert.equal(bytes.readUInt32BE(STREAMINFO_FRAME_COUNT_OFFSET), SAMPLE_RATE);
});

test('writes 100 peaks per second', async () => {
  const {peaksPath} = await writeStem();

  assert.equal((await readFile(peaksPath)).length, 100);
});

test(
  'reports a full disk as ENOSPC',
  {skip: !existsSync(FULL_DEVICE_PATH)},
  async () => {
    await assert.rejects(writeStem(FULL_DEVICE_PATH), {code: 'ENOSPC'});
  },
);
