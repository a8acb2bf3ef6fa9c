import assert from 'node:assert/strict';
import {after, afterEach} from 'node:test';
import {fakePurchaseVerifier} from '../../dev/fakePurchaseVerifier.js';
import {readConfig} from '../../src/config.js';
import {openContext} from '../../src/context.js';
import {createApp} from '../../src/http/app.js';
import {startServer} from '../../src/http/server.js';
import {runSweep} from '../../src/sweeper.js';
import {createTaskRunner} from '../../src/tasks/runner.js';
import {createApiClient} from './apiClient.js';
import {createEnvironment} from './environment.js';
import {fakeProcessor} from './fakeProcessor.js';

/**
 * Runs the API in this process for one test file, on its own database, which is
 * emptied after each test. No worker or sweeper runs unless a test asks.
 */
export async function startTestServer({variables, purchaseVerifier} = {}) {
  const environment = await createEnvironment();
  const context = await openContext(
    readConfig({LOG_LEVEL: 'silent', ...environment.variables, ...variables}),
  );
  const app = createApp(context, {
    purchaseVerifier: purchaseVerifier ?? fakePurchaseVerifier,
    validateResponses: true,
  });
  const server = await startServer(app, 0);
  const baseUrl = `http://127.0.0.1:${server.port}`;

  afterEach(async () => {
    for (const table of ['installs', 'task_timings', 'workers', 'pgboss.job']) {
      await context.database.query(`DELETE FROM ${table}`);
    }
    await runSweep(context);
  });
  after(async () => {
    await server.stop();
    await context.close();
    await environment.remove();
  });

  return {
    baseUrl,
    context,
    advanceTime: environment.advanceTime,
    listFiles: environment.listFiles,
    createClient: installId => createApiClient(baseUrl, installId),
    async sweepAfter(interval) {
      await environment.advanceTime(interval);
      await runSweep(context);
    },
    /** Empties the queue, one task at a time. */
    runTasks(overrides) {
      const runner = createTaskRunner(context, {
        ...fakeProcessor,
        ...overrides,
      });
      return runner.drainQueue(new AbortController().signal);
    },
  };
}

export function assertError(response, status, errorCode) {
  assert.deepEqual(
    {status: response.status, errorCode: response.body.errorCode},
    {status, errorCode},
  );
}
