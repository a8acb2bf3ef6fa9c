import {availableParallelism, totalmem} from 'node:os';
import {join} from 'node:path';
import {cleanEnv, str} from 'envalid';
import {positiveInteger} from '../config.js';
import {BUNDLED_MANIFEST_PATH} from './model/manifest.js';

const MIB = 1024 * 1024;

/** Leaves room for the page cache, and for an API on the same machine. */
const DEFAULT_MEMORY_SHARE = 0.5;

function getDefaultMemoryBudgetMib() {
  const limitBytes = Math.min(
    totalmem(),
    process.constrainedMemory() || Infinity,
  );
  return Math.floor((limitBytes * DEFAULT_MEMORY_SHARE) / MIB);
}

/** Returns the options of `createSeparator` from environment variables. */
export function readSeparatorConfig(environment) {
  const settings = cleanEnv(environment, {
    SEPARATION_MODEL_MANIFEST: str({default: BUNDLED_MANIFEST_PATH}),
    SEPARATION_CACHE_DIRECTORY: str({
      default: join(import.meta.dirname, '../../.cache/models'),
    }),
    SEPARATION_EXECUTION_PROVIDER: str({default: 'cpu'}),
    SEPARATION_CORE_COUNT: positiveInteger({default: availableParallelism()}),
    SEPARATION_MEMORY_MIB: positiveInteger({
      default: getDefaultMemoryBudgetMib(),
    }),
  });
  return {
    manifestPath: settings.SEPARATION_MODEL_MANIFEST,
    cacheDirectory: settings.SEPARATION_CACHE_DIRECTORY,
    executionProvider: settings.SEPARATION_EXECUTION_PROVIDER,
    coreCount: settings.SEPARATION_CORE_COUNT,
    memoryBudgetMib: settings.SEPARATION_MEMORY_MIB,
  };
}
