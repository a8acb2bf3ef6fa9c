import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {after, test} from 'node:test';
import {dropDatabase, runStatement} from '../../dev/postgres.js';
import {createApiClient} from '../support/apiClient.js';
import {createEnvironment} from '../support/environment.js';
import {SERVER_DIRECTORY, startApiProcess} from '../support/processes.js';

const {variables, remove} = await createEnvironment();
after(remove);

function runEntry(entryPath, overrides) {
  return spawnSync(process.execPath, [entryPath], {
    cwd: SERVER_DIRECTORY,
    env: {...process.env, ...variables, ...overrides},
    encoding: 'utf8',
  });
}

async function sendFakePurchase(t, entryPath) {
  const api = await startApiProcess(variables, entryPath);
  t.after(() => api.stop());
  const {status, headers} = await createApiClient(
    api.baseUrl,
  ).purchaseWeeklyPlan();
  return {status, allowedOrigin: headers.get('Access-Control-Allow-Origin')};
}

test('the production API allows no fake purchase and no other origin', async t => {
  assert.deepEqual(await sendFakePurchase(t, 'src/api.js'), {
    status: 503,
    allowedOrigin: null,
  });
});

test('the development API allows both', async t => {
  assert.deepEqual(await sendFakePurchase(t, 'dev/api.js'), {
    status: 200,
    allowedOrigin: '*',
  });
});

test('the log holds no install ID', async t => {
  const api = await startApiProcess(variables);
  t.after(() => api.stop());
  const client = createApiClient(api.baseUrl);

  await client.purchaseWeeklyPlan();

  const logLine = await api.waitForLog('/entitlement');
  assert.ok(!logLine.includes(client.installId), logLine);
});

test('an unreadable store key stops the API at start-up', () => {
  const {status, stderr} = runEntry('src/api.js', {
    GOOGLE_SERVICE_ACCOUNT_FILE: 'missing.json',
  });

  assert.equal(status, 1);
  assert.match(stderr, /GOOGLE_SERVICE_ACCOUNT_FILE/);
});

test('migrating again changes nothing', () => {
  const {stdout} = runEntry('src/migrate.js');

  assert.equal(stdout, 'The database is up to date\n');
});

test('prepare.js creates and migrates a missing database', async () => {
  await dropDatabase(variables.DATABASE_URL);

  runEntry('dev/prepare.js');

  const {rows} = await runStatement(
    variables.DATABASE_URL,
    'SELECT * FROM jobs',
  );
  assert.deepEqual(rows, []);
});

test('prepare.js explains an unreachable PostgreSQL in one line', () => {
  const {status, stderr} = runEntry('dev/prepare.js', {
    DATABASE_URL: `postgres://localhost/takeapart?host=${variables.STORAGE_DIRECTORY}`,
  });

  assert.equal(status, 1);
  assert.match(stderr, /^PostgreSQL is unreachable .*DATABASE_URL.*\n$/);
});

test('prepare.js explains a missing ffmpeg in one line', () => {
  const {status, stderr} = runEntry('dev/prepare.js', {
    PATH: variables.STORAGE_DIRECTORY,
  });

  assert.equal(status, 1);
  assert.match(stderr, /^ffmpeg is not on PATH.*install ffmpeg.*\n$/);
});
