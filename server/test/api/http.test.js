import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {assertError, startTestServer} from '../support/testServer.js';

const server = await startTestServer();

test('GET /health needs no install ID', async () => {
  const response = await fetch(`${server.baseUrl}/health`);

  assert.deepEqual(await response.json(), {status: 'ok'});
});

test('any other route needs an install ID', async () => {
  const response = await fetch(`${server.baseUrl}/installs`, {method: 'POST'});

  assert.equal(response.status, 401);
});

test('an install ID must be a UUID', async () => {
  const response = await server
    .createClient('1 OR 1')
    .send('POST', '/installs');

  assertError(response, 401, 'invalid_install_id');
});

test('an install ID is case-insensitive', async () => {
  const installId = randomUUID();
  const client = server.createClient(installId.toUpperCase());

  const install = await client.fetchBody('POST', '/installs');

  assert.equal(install.installId, installId);
});

test('an unknown route answers not_found', async () => {
  const response = await server.createClient().send('GET', '/unknown');

  assertError(response, 404, 'not_found');
});

test('a request that breaks the contract names the field', async () => {
  const client = server.createClient();

  const response = await client.send('POST', '/uploads', {sizeBytes: 0});

  assertError(response, 400, 'invalid_request');
  assert.match(response.body.message, /sizeBytes/);
});

test('a title or file name is refused', async () => {
  const body = {sizeBytes: 1, fileName: 'demo.m4a'};

  const response = await server.createClient().send('POST', '/uploads', body);

  assertError(response, 400, 'invalid_request');
});

for (const id of [
  '..%2F..%2Fuploads',
  `urn:uuid:${randomUUID()}`,
  '%E0%A4%A',
]) {
  test(`the malformed ID ${id} answers invalid_request`, async () => {
    const response = await server.createClient().send('GET', `/jobs/${id}`);

    assertError(response, 400, 'invalid_request');
  });
}

test('malformed JSON answers invalid_request', async () => {
  const response = await server
    .createClient()
    .send('POST', '/uploads', Buffer.from('{'), {
      'Content-Type': 'application/json',
    });

  assertError(response, 400, 'invalid_request');
});

test('an oversized JSON body answers body_too_large', async () => {
  const body = {padding: 'x'.repeat(40000)};

  const response = await server.createClient().send('POST', '/uploads', body);

  assertError(response, 413, 'body_too_large');
});
