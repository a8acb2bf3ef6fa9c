import assert from 'node:assert/strict';
import {once} from 'node:events';
import {request} from 'node:http';
import {test} from 'node:test';
import {startDeployment} from '../support/deployment.js';
import {createRecording} from '../support/recordings.js';

const recording = await createRecording(2);
const partSizeBytes = Math.ceil(recording.length / 3);

/** Sends the first byte of a part and leaves the request open. */
async function startPart({baseUrl, installId}, path) {
  const partRequest = request(baseUrl + path, {
    method: 'PUT',
    headers: {
      'X-Install-Id': installId,
      'Content-Type': 'application/octet-stream',
      'Content-Length': partSizeBytes,
      Expect: '100-continue',
    },
  });
  await once(partRequest, 'continue');
  partRequest.write('x');
  return {disconnection: once(partRequest, 'error')};
}

for (const signal of ['SIGKILL', 'SIGTERM']) {
  test(`an upload resumes after ${signal} in the middle of a part`, async t => {
    const {api, client, restartApi} = await startDeployment(t, {
      variables: {PART_SIZE_BYTES: partSizeBytes},
    });
    const upload = await client.startUpload(recording);
    await upload.sendParts([1]);
    const part = await startPart(client, `${upload.path}/parts/2`);

    await Promise.all([api.stop(signal), part.disconnection]);
    await restartApi();

    const {receivedPartNumbers} = await client.fetchBody('GET', upload.path);
    assert.deepEqual(receivedPartNumbers, [1]);
    await upload.sendParts([2, 3]);
    assert.equal((await upload.complete()).durationMs, 2000);
  });
}
