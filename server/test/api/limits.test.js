import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readConfig} from '../../src/config.js';
import {createRecording} from '../support/recordings.js';
import {assertError, startTestServer} from '../support/testServer.js';

const server = await startTestServer({
  variables: {
    TRUSTED_PROXY_COUNT: 1,
    MAX_OPEN_UPLOADS_PER_INSTALL: 2,
    MAX_OPEN_UPLOADS_PER_ADDRESS: 3,
    MAX_REQUESTS_PER_MINUTE_PER_INSTALL: 10,
    MAX_REQUESTS_PER_MINUTE_PER_ADDRESS: 15,
  },
});

/** Calls the loopback server as a proxy would for the client at `address`. */
function createProxiedClient(address) {
  const client = server.createClient();
  const headers = {'X-Forwarded-For': address};
  return {
    register: () => client.send('POST', '/installs', undefined, headers),
    createUpload: () =>
      client.send('POST', '/uploads', {sizeBytes: 1}, headers),
  };
}

async function assertLimit(sendRequest, limit, errorCode) {
  for (let index = 0; index < limit; index++) {
    assert.ok((await sendRequest(index)).status < 400);
  }
  const response = await sendRequest(limit);
  assertError(response, 429, errorCode);
  assert.ok(Number(response.headers.get('Retry-After')) > 0);
}

test('the request rate is limited per install', async () => {
  const {register} = createProxiedClient('192.0.2.1');

  await assertLimit(register, 10, 'rate_limited');

  assert.equal((await createProxiedClient('192.0.2.1').register()).status, 200);
});

test('the request rate is limited per address', async () => {
  const register = () => createProxiedClient('192.0.2.2').register();

  await assertLimit(register, 15, 'rate_limited');

  assert.equal((await createProxiedClient('192.0.2.3').register()).status, 200);
});

test('open uploads are limited per install', async () => {
  const {createUpload} = createProxiedClient('192.0.2.4');

  await assertLimit(createUpload, 2, 'too_many_uploads');
});

test('open uploads are limited per IPv6 subnet', async () => {
  const createUpload = index =>
    createProxiedClient(`2001:db8::${index}`).createUpload();

  await assertLimit(createUpload, 3, 'too_many_uploads');
});

test('an upload that has a job is no longer open', async () => {
  const client = server.createClient();
  await client.createJob(await createRecording(1));

  const createUpload = () => client.send('POST', '/uploads', {sizeBytes: 1});

  await assertLimit(createUpload, 2, 'too_many_uploads');
});

test('the defaults admit the largest upload twice a minute', () => {
  const config = readConfig({DATABASE_URL: '', STORAGE_DIRECTORY: ''});

  const partCount = config.maxUploadBytes / config.partSizeBytes;

  assert.ok(config.maxRequestsPerMinute.install > 2 * partCount);
});

test('the defaults admit 100 phones that upload at 100 Mbit/s', () => {
  const config = readConfig({DATABASE_URL: '', STORAGE_DIRECTORY: ''});

  const partsPerMinute = (100 * (100e6 / 8) * 60) / config.partSizeBytes;

  assert.ok(config.maxRequestsPerMinute.address > partsPerMinute);
});
