import {resolve} from 'node:path';
import {cleanEnv, makeValidator, str} from 'envalid';

const MIB = 1024 * 1024;

function makeIntegerValidator(minimum) {
  return makeValidator(input => {
    if (!/^\d+$/.test(input) || Number(input) < minimum) {
      throw new Error(`Expected an integer >= ${minimum}, received "${input}"`);
    }
    return Number(input);
  });
}

const naturalNumber = makeIntegerValidator(0);
export const positiveInteger = makeIntegerValidator(1);

// docs/operations.md describes each setting.
const SETTINGS = {
  DATABASE_URL: str({example: 'postgres://user:password@host/takeapart'}),
  STORAGE_DIRECTORY: str({example: '/var/lib/takeapart'}),
  PORT: naturalNumber({default: 3000}),
  LOG_LEVEL: str({
    choices: ['debug', 'info', 'warn', 'error', 'silent'],
    default: 'info',
  }),
  TRUSTED_PROXY_COUNT: naturalNumber({default: 0}),
  PART_SIZE_BYTES: positiveInteger({default: MIB}),
  MAX_UPLOAD_BYTES: positiveInteger({default: 2048 * MIB}),
  MAX_OPEN_UPLOADS_PER_INSTALL: positiveInteger({default: 50}),
  MAX_OPEN_UPLOADS_PER_ADDRESS: positiveInteger({default: 1000}),
  MAX_REQUESTS_PER_MINUTE_PER_INSTALL: positiveInteger({default: 6000}),
  MAX_REQUESTS_PER_MINUTE_PER_ADDRESS: positiveInteger({default: 120000}),
  LEASE_DURATION_MS: positiveInteger({default: 30000}),
  SWEEP_INTERVAL_MS: positiveInteger({default: 10000}),
};

/** Reads the settings common to the API and the worker. Exits on a bad one. */
export function readConfig(environment) {
  const settings = cleanEnv(environment, SETTINGS);
  return {
    databaseUrl: settings.DATABASE_URL,
    storageDirectory: resolve(settings.STORAGE_DIRECTORY),
    port: settings.PORT,
    logLevel: settings.LOG_LEVEL,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    partSizeBytes: settings.PART_SIZE_BYTES,
    maxUploadBytes: settings.MAX_UPLOAD_BYTES,
    maxOpenUploads: {
      install: settings.MAX_OPEN_UPLOADS_PER_INSTALL,
      address: settings.MAX_OPEN_UPLOADS_PER_ADDRESS,
    },
    maxRequestsPerMinute: {
      install: settings.MAX_REQUESTS_PER_MINUTE_PER_INSTALL,
      address: settings.MAX_REQUESTS_PER_MINUTE_PER_ADDRESS,
    },
    leaseDurationMs: settings.LEASE_DURATION_MS,
    sweepIntervalMs: settings.SWEEP_INTERVAL_MS,
  };
}

export function readDatabaseUrl(environment) {
  const {DATABASE_URL} = SETTINGS;
  return cleanEnv(environment, {DATABASE_URL}).DATABASE_URL;
}
