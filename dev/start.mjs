// Prepares the database, then runs the API, a worker and both Metro servers.
import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import concurrently from 'concurrently';

if (!existsSync('server/node_modules')) {
  console.error("Install the server's packages first: npm ci --prefix server");
  process.exit(1);
}

const preparation = spawnSync(process.execPath, ['dev/prepare.js'], {
  cwd: 'server',
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

console.log(`
  Preview        http://localhost:8082
  API            http://localhost:3000
  Phone bundles  http://localhost:8081 (npm run ios, npm run android)
`);

const {result} = concurrently(
  [
    {name: 'api', command: 'node dev/api.js', cwd: 'server'},
    {name: 'worker', command: 'node dev/worker.js', cwd: 'server'},
    {name: 'phone', command: 'npm start --silent -- --no-interactive'},
    {name: 'preview', command: 'npm run preview --silent'},
  ],
  {killOthersOn: ['failure'], prefixColors: 'auto'},
);

// Each process has already printed why it failed.
await result.catch(() => process.exit(1));
