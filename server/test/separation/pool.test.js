import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createPool} from '../../src/separation/pool.js';
import {waitForExit} from '../support/processes.js';

function startPool(context, options) {
  const tasksUrl = new URL('poolTasks.js', import.meta.url);
  const pool = createPool({tasksUrl, processCount: 1, ...options});
  context.after(pool.close);
  return pool;
}

test('aborting a running task kills its process', async context => {
  const pool = startPool(context);
  const pid = await pool.runTask('getPid', {});
  const controller = new AbortController();
  const task = pool.runTask('blockForever', {}, {signal: controller.signal});

  controller.abort();

  await assert.rejects(task, {name: 'AbortError'});
  await waitForExit(pid);
  assert.notEqual(await pool.runTask('getPid', {}), pid);
});

test('aborting a waiting task rejects it while the pool is busy', async context => {
  const pool = startPool(context);
  const [running, waiting] = [0, 1].map(() => {
    const controller = new AbortController();
    const task = pool.runTask('blockForever', {}, {signal: controller.signal});
    return {controller, task};
  });

  for (const {controller, task} of [waiting, running]) {
    controller.abort();
    await assert.rejects(task, {name: 'AbortError'});
  }
});

test('times out a task that hangs', async context => {
  const pool = startPool(context, {timeoutMs: 500});

  await assert.rejects(pool.runTask('blockForever', {}), /timeoutMs=500/);
});

test('replaces a process that crashes during a task', async context => {
  const pool = startPool(context);

  await assert.rejects(pool.runTask('crashProcess', {}));

  assert.ok(await pool.runTask('getPid', {}));
});

test('replaces a process that is killed while idle', async context => {
  const pool = startPool(context);
  const pid = await pool.runTask('getPid', {});

  process.kill(pid, 'SIGKILL');
  await waitForExit(pid);

  assert.notEqual(await pool.runTask('getPid', {}), pid);
});

test('keeps the message and code of an error thrown by a task', async context => {
  const pool = startPool(context);

  await assert.rejects(pool.runTask('throwDiskFull', {}), {
    message: 'Disk full',
    code: 'ENOSPC',
  });
});

test('passes the environment on to its processes', async context => {
  const pool = startPool(context);

  assert.equal(await pool.runTask('getSearchPath', {}), process.env.PATH);
});
