import {execFileSync, spawnSync} from 'node:child_process';
import {chmodSync, existsSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

// PostgreSQL refuses to run as root.
const OWNER = process.getuid() === 0 ? {uid: 65534, gid: 65534} : {};

const binaryDirectory = String(
  spawnSync('pg_config', ['--bindir']).stdout,
).trim();

/** False where DATABASE_URL names a remote or containerised server. */
export const hasPostgresBinaries = existsSync(join(binaryDirectory, 'initdb'));

/** Starts a private PostgreSQL server on a Unix socket. */
export function startPostgresCluster() {
  const directory = mkdtempSync(join(tmpdir(), 'takeapart-pg-'));
  chmodSync(directory, 0o777);
  const runProgram = (name, ...programArguments) =>
    execFileSync(
      join(binaryDirectory, name),
      ['-D', 'data', ...programArguments],
      {
        ...OWNER,
        cwd: directory,
      },
    );
  const serverOptions = `-h '' -p 5432 -k '${directory}' -c fsync=off`;
  const start = () =>
    runProgram('pg_ctl', 'start', '-l', 'log', '-o', serverOptions);
  // An immediate stop skips the shutdown checkpoint, as a crash does.
  const crash = () => runProgram('pg_ctl', 'stop', '-m', 'immediate');

  runProgram('initdb', '--username=postgres', '--auth=trust', '--no-sync');
  start();
  return {
    url: `postgres://postgres@localhost:5432/postgres?host=${directory}`,
    start,
    crash,
    remove() {
      crash();
      rmSync(directory, {recursive: true});
    },
  };
}
