import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {waitUntil} from './waitUntil.js';

export const SERVER_DIRECTORY = join(import.meta.dirname, '../..');

/** Resolves once the entry logs that it is ready. */
async function startProcess(entryPath, variables) {
  const child = spawn(process.execPath, [entryPath], {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, LOG_LEVEL: 'info', ...variables},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit').then(([exitCode]) => exitCode);
  const logLines = [];
  const readyRecord = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      if (line.includes('is ready')) {
        resolve(JSON.parse(line));
      }
    });
    exit.then(exitCode =>
      reject(new Error(`${entryPath} ended early with exitCode=${exitCode}`)),
    );
  });

  return {
    pid: child.pid,
    port: readyRecord.port,
    /** Resolves with the first log line that includes `text`. */
    waitForLog: text =>
      waitUntil(() => logLines.find(line => line.includes(text))),
    /** Resolves with the exit code. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}

export async function startApiProcess(variables, entryPath = 'src/api.js') {
  const api = await startProcess(entryPath, {PORT: '0', ...variables});
  return {...api, baseUrl: `http://127.0.0.1:${api.port}`};
}

export function startWorkerProcess(variables) {
  return startProcess('src/worker.js', variables);
}

export function waitForExit(pid, waitOptions) {
  return waitUntil(() => {
    try {
      // Signal 0 only checks that the process exists.
      return !process.kill(pid, 0);
    } catch (error) {
      return error.code === 'ESRCH';
    }
  }, waitOptions);
}
