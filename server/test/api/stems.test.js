import assert from 'node:assert/strict';
import {test} from 'node:test';
import {computeSha256} from '../support/apiClient.js';
import {createDoneJob, downloadStems, getOutcome} from '../support/jobs.js';
import {createRecording} from '../support/recordings.js';
import {assertError, startTestServer} from '../support/testServer.js';

const recording = await createRecording(1);
const server = await startTestServer();
const client = server.createClient();

async function createVocalStem() {
  const {stems} = await createDoneJob(server, client, recording);
  return stems[0];
}

function getRange(url, range) {
  return client.send('GET', url, undefined, {Range: `bytes=${range}`});
}

test('a stem has its listed size and checksum', async () => {
  const stem = await createVocalStem();

  const {headers, body} = await client.send('GET', stem.url);

  assert.equal(headers.get('Content-Type'), 'audio/flac');
  assert.equal(body.length, stem.sizeBytes);
  assert.equal(computeSha256(body), stem.sha256);
});

test('a shared cache may not keep a stem', async () => {
  const stem = await createVocalStem();

  const {headers} = await client.send('GET', stem.url);

  assert.equal(headers.get('Cache-Control'), 'no-store');
});

test('peaksUrl serves the peaks', async () => {
  const stem = await createVocalStem();

  assert.equal(String(await client.download(stem.peaksUrl)), 'vocals peaks');
});

test('a stem supports Range', async () => {
  const stem = await createVocalStem();

  const {status, body} = await getRange(stem.url, '7-');

  assert.equal(status, 206);
  assert.equal(String(body), 'audio');
});

test('a range past the end answers with a JSON error', async () => {
  const stem = await createVocalStem();

  assertError(await getRange(stem.url, '1000-'), 416, 'invalid_request');
});

test("a stem outside the job's mode answers not_found", async () => {
  const {jobId} = await createDoneJob(server, client, recording);

  const response = await client.send('GET', `/jobs/${jobId}/stems/drums`);

  assertError(response, 404, 'not_found');
});

test('the error for a missing file names no path', async () => {
  const {jobId, stems} = await createDoneJob(server, client, recording);
  await server.context.storage.stems.remove(jobId);

  const response = await client.send('GET', stems[0].url);

  assertError(response, 404, 'not_found');
  assert.doesNotMatch(response.body.message, /\//);
});

test('a resumed download counts as delivered', async () => {
  const job = await createDoneJob(server, client, recording);

  await downloadStems(server, client, job, {Range: 'bytes=7-'});

  assert.equal(getOutcome(await client.cancelJob(job.jobId)), 'done');
});

test('peaks and a leading range do not count as delivered', async () => {
  const {jobId, stems} = await createDoneJob(server, client, recording);

  for (const {url, peaksUrl} of stems) {
    await client.send('GET', peaksUrl);
    await getRange(url, '0-3');
  }

  assert.equal(getOutcome(await client.cancelJob(jobId)), 'failed: cancelled');
});
