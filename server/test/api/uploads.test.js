import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {Readable} from 'node:stream';
import {test} from 'node:test';
import fc from 'fast-check';
import {createRecording} from '../support/recordings.js';
import {assertError, startTestServer} from '../support/testServer.js';

const PROPERTY_OPTIONS = {seed: 20270109, numRuns: 20};

const recording = await createRecording(2);
// Five parts, the last of them shorter.
const partSizeBytes = Math.ceil(recording.length / 4.5);
const server = await startTestServer({
  variables: {PART_SIZE_BYTES: partSizeBytes},
});
const client = server.createClient();

function readStoredFile({uploadId}) {
  return readFile(server.context.storage.uploads.getPath(uploadId));
}

async function listReceivedParts({path}) {
  const {receivedPartNumbers} = await client.fetchBody('GET', path);
  return receivedPartNumbers;
}

test('completing an upload returns its duration', async () => {
  const upload = await client.startUpload(recording);
  await upload.sendParts();

  assert.deepEqual(await upload.complete(), {
    uploadId: upload.uploadId,
    durationMs: 2000,
  });
});

test('completing needs no body and may be repeated', async () => {
  const upload = await client.startUpload(recording);
  await upload.sendParts();

  const first = await client.fetchBody('POST', `${upload.path}/complete`);

  assert.deepEqual(await upload.complete(), first);
});

test('parts in any order, repeated or concurrent, give the same file', () => {
  const sequences = fc
    .array(fc.integer({min: 1, max: 5}), {maxLength: 5})
    .map(repeats => [1, 2, 3, 4, 5, ...repeats])
    .chain(numbers =>
      fc.shuffledSubarray(numbers, {minLength: numbers.length}),
    );

  return fc.assert(
    fc.asyncProperty(sequences, fc.nat(10), async (sequence, splitIndex) => {
      const upload = await client.startUpload(recording);

      await Promise.all([
        upload.sendParts(sequence.slice(0, splitIndex)),
        upload.sendParts(sequence.slice(splitIndex)),
      ]);

      assert.deepEqual(await readStoredFile(upload), recording);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an upload lists exactly the distinct parts that were sent', () => {
  const sequences = fc.array(fc.integer({min: 1, max: 5}), {maxLength: 6});

  return fc.assert(
    fc.asyncProperty(sequences, async sequence => {
      const upload = await client.startUpload(recording);

      await upload.sendParts(sequence);

      const expected = [...new Set(sequence)].sort();
      assert.deepEqual(await listReceivedParts(upload), expected);
    }),
    PROPERTY_OPTIONS,
  );
});

for (const [description, partNumber, length] of [
  ['an empty part', 1, 0],
  ['a short part', 1, partSizeBytes - 1],
  ['a long part', 1, partSizeBytes + 1],
  ['a full-length last part', 5, partSizeBytes],
  ['a part past the end', 6, partSizeBytes],
]) {
  test(`${description} is refused`, async () => {
    const upload = await client.startUpload(recording);
    const path = `${upload.path}/parts/${partNumber}`;

    const response = await client.send('PUT', path, Buffer.alloc(length));

    assert.equal(response.status, 400);
    assert.deepEqual(await listReceivedParts(upload), []);
  });
}

test('a long part without Content-Length is refused', async () => {
  const upload = await client.startUpload(recording);

  const response = await fetch(`${server.baseUrl}${upload.path}/parts/1`, {
    method: 'PUT',
    headers: {
      'X-Install-Id': client.installId,
      'Content-Type': 'application/octet-stream',
    },
    body: Readable.from([recording]),
    duplex: 'half',
  });

  assert.equal((await response.json()).errorCode, 'invalid_part');
});

test('a part sent after completion changes nothing', async () => {
  const uploadId = await client.uploadFile(recording);
  const path = `/uploads/${uploadId}/parts/1`;

  await client.fetchBody('PUT', path, Buffer.alloc(partSizeBytes));

  assert.deepEqual(await readStoredFile({uploadId}), recording);
});

test('an upload with a missing part cannot be completed', async () => {
  const upload = await client.startUpload(recording);
  await upload.sendParts([1, 2, 4, 5]);

  await assert.rejects(upload.complete(), /409.*upload_incomplete/);
});

test('a corrupt part fails the checksum and discards every part', async () => {
  const upload = await client.startUpload(recording);
  await upload.sendParts();
  const corruptPart = Buffer.alloc(partSizeBytes, 1);
  await client.fetchBody('PUT', `${upload.path}/parts/2`, corruptPart);

  await assert.rejects(upload.complete(), /422.*checksum_mismatch/);
  assert.deepEqual(await listReceivedParts(upload), []);
});

test('an unreadable file is refused and leaves nothing behind', async () => {
  const text = Buffer.from('This is not audio.\n'.repeat(100));

  await assert.rejects(client.uploadFile(text), /422.*unreadable_audio/);
  assert.deepEqual(await server.listFiles(), []);
});

test("a playlist that names another install's upload is unreadable", async () => {
  const otherUploadId = await server.createClient().uploadFile(recording);
  const playlist = Buffer.from(`ffconcat version 1.0\nfile ${otherUploadId}\n`);

  await assert.rejects(client.uploadFile(playlist), /422.*unreadable_audio/);
});

test('a file above 2 GiB is refused', async () => {
  const sizeBytes = 2 * 1024 ** 3 + 1;

  const response = await client.send('POST', '/uploads', {sizeBytes});

  assertError(response, 413, 'file_too_large');
});

test('deleting an upload removes its file', async () => {
  const upload = await client.startUpload(recording);
  await upload.sendParts([1]);

  await client.fetchBody('DELETE', upload.path);

  assertError(await client.send('GET', upload.path), 404, 'not_found');
  assert.deepEqual(await server.listFiles(), []);
});

test("another install's upload answers not_found", async () => {
  const {path, uploadId} = await server.createClient().startUpload(recording);

  const responses = [
    await client.send('GET', path),
    await client.send('PUT', `${path}/parts/1`, Buffer.alloc(partSizeBytes)),
    await client.send('POST', `${path}/complete`, {}),
    await client.send('POST', '/jobs', {uploadId, mode: 'full'}),
    await client.send('DELETE', path),
  ];

  responses.forEach(response => assertError(response, 404, 'not_found'));
});
