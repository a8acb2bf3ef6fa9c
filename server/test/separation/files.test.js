import assert from 'node:assert/strict';
import {readFile, writeFile} from 'node:fs/promises';
import {test} from 'node:test';
import {createFileOnce} from '../../src/separation/files.js';
import {createTemporaryPath} from '../support/temporaryDirectory.js';

const writeCompleteFile = path => writeFile(path, 'complete');

async function writePartialFile(path) {
  await writeFile(path, 'partial');
  throw new Error('Interrupted');
}

test('concurrent calls write the file once', async context => {
  const path = createTemporaryPath('shared');
  const writeContent = context.mock.fn(writeCompleteFile);

  await Promise.all([
    createFileOnce(path, writeContent),
    createFileOnce(path, writeContent),
  ]);

  assert.equal(writeContent.mock.callCount(), 1);
});

test('a waiting call takes over from one that fails', async () => {
  const path = createTemporaryPath('shared');

  await Promise.all([
    assert.rejects(createFileOnce(path, writePartialFile), /Interrupted/),
    createFileOnce(path, writeCompleteFile),
  ]);

  assert.equal(await readFile(path, 'utf8'), 'complete');
});
