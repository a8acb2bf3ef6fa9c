import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {mkdir, rename, symlink} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {startDeployment} from '../support/deployment.js';
import {getOutcome} from '../support/jobs.js';
import {createRecording} from '../support/recordings.js';
import {waitUntil} from '../support/waitUntil.js';

// Every write to this Linux device fails with ENOSPC.
const FULL_DEVICE = '/dev/full';

const skip = !existsSync(FULL_DEVICE) && `${FULL_DEVICE} does not exist`;
const recording = await createRecording(1);

test('an upload continues after the disk was full', {skip}, async t => {
  const {client, variables} = await startDeployment(t, {
    variables: {PART_SIZE_BYTES: Math.ceil(recording.length / 2)},
  });
  const upload = await client.startUpload(recording);
  await upload.sendParts([1]);
  const path = join(variables.STORAGE_DIRECTORY, 'uploads', upload.uploadId);

  await rename(path, `${path}.saved`);
  await symlink(FULL_DEVICE, path);
  await assert.rejects(upload.sendParts([2]), /507.*storage_full/);
  await rename(`${path}.saved`, path);

  await assert.rejects(upload.complete(), /upload_incomplete/);
  await upload.sendParts([2]);
  assert.equal((await upload.complete()).durationMs, 1000);
});

test('a full disk fails the job, refunds it and is freed', {skip}, async t => {
  const {client, variables, listFiles, startWorker} = await startDeployment(t);
  const {jobId} = await client.createJob(recording);
  const directory = join(
    variables.STORAGE_DIRECTORY,
    'stems',
    jobId,
    'attempt-1',
  );
  await mkdir(directory, {recursive: true});
  await symlink(FULL_DEVICE, join(directory, 'vocals.flac'));

  await startWorker();

  const job = await client.waitForJob(jobId);
  assert.equal(getOutcome(job), 'failed: storage_full');
  assert.equal(await client.countFreeSplits(), 0);
  await waitUntil(async () => !(await listFiles()).join().includes(jobId));
});
