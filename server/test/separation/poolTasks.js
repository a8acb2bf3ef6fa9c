/** Tasks for pool.test.js. */
export const getPid = () => process.pid;

export const getSearchPath = () => process.env.PATH;

export function blockForever() {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
}

export function crashProcess() {
  process.kill(process.pid, 'SIGKILL');
}

export function throwDiskFull() {
  throw Object.assign(new Error('Disk full'), {code: 'ENOSPC'});
}
