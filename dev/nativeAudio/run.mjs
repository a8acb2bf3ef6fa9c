// Runs the audio tests on the phone's engine. Arguments are passed on to Jest.
import {join} from 'node:path';

import jest from 'jest';

import {buildHarness} from './buildHarness.mjs';

process.env.NODE_ENV = 'test';
process.env.AUDIO_HARNESS_PATH = buildHarness();
await jest.run([
  `--config=${join(import.meta.dirname, 'jest.config.js')}`,
  ...process.argv.slice(2),
]);
