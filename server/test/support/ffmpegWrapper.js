import {readFile, rm, writeFile} from 'node:fs/promises';
import {delimiter, join} from 'node:path';
import {waitUntil} from './waitUntil.js';

// Removing the directory releases a blocked process, so none outlives its test.
const SCRIPT = `#!/bin/sh
directory=$(dirname "$0")
if [ -e "$directory/fail" ]; then kill -KILL $$; fi
if [ -e "$directory/block" ]; then
  echo $$ > "$directory/blocked"
  while [ -e "$directory/blocked" ]; do sleep 0.2; done
fi
PATH=\${PATH#*:} exec ffmpeg "$@"
`;

/** Writes an `ffmpeg` that runs the real one unless told to fail or block. */
export async function createFfmpegWrapper(directory) {
  const getPath = name => join(directory, name);
  await writeFile(getPath('ffmpeg'), SCRIPT, {mode: 0o755});

  return {
    PATH: directory + delimiter + process.env.PATH,
    failEveryRun: () => writeFile(getPath('fail'), ''),
    blockNextRun: () => writeFile(getPath('block'), ''),
    /** Resolves with the PID of the blocked process. */
    async waitUntilBlocked() {
      const pid = await waitUntil(() =>
        readFile(getPath('blocked'), 'utf8').then(Number, () => null),
      );
      await rm(getPath('block'));
      return pid;
    },
    unblock: () => rm(getPath('blocked')),
  };
}
