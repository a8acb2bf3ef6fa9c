import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const rootDirectory = mkdtempSync(join(tmpdir(), 'takeapart-'));
process.once('exit', () =>
  rmSync(rootDirectory, {recursive: true, force: true}),
);

/** Returns a new, empty directory that is removed when the process exits. */
export function createTemporaryDirectory() {
  return mkdtempSync(join(rootDirectory, 'directory-'));
}

/** Returns the path of a file named `fileName` in a new temporary directory. */
export function createTemporaryPath(fileName) {
  return join(createTemporaryDirectory(), fileName);
}
