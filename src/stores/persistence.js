import {
  createMigrate,
  getStoredState,
  KEY_PREFIX,
  PAUSE,
  persistReducer,
  REHYDRATE,
} from 'redux-persist';
import {listStoredProjectIds} from '../audio/files';
import {stateLoadFailed} from './slices/device';

const PERSIST_KEY = 'takeapart';
export const STORAGE_KEY = KEY_PREFIX + PERSIST_KEY;

// To change a stored shape, raise STATE_VERSION and add a function to
// MIGRATIONS under the new number.
const STATE_VERSION = 1;
const MIGRATIONS = {};

const PERSISTED_SLICES = [
  'account',
  'projects',
  'recording',
  'settings',
  'tracks',
];

/**
 * Project files without a state mean that the state was lost. Starting empty
 * would remove those files as stale, so this counts as a failed load.
 */
async function readStoredState(config, fileSystem) {
  const state = await getStoredState(config);
  if (!state && (await listStoredProjectIds(fileSystem)).length > 0) {
    throw new Error(`Project directories exist, but ${STORAGE_KEY} is absent`);
  }
  return state;
}

/**
 * Wraps `storage`, because redux-persist's `flush` resolves after a failed write
 * and does not repeat it. `confirmLastWrite` repeats it, and rejects if it fails again.
 */
export function createConfirmableStorage(storage) {
  let lastWrite = null;

  function setItem(key, value) {
    lastWrite = {key, value, result: storage.setItem(key, value)};
    return lastWrite.result;
  }

  return {
    getItem: key => storage.getItem(key),
    setItem,
    confirmLastWrite: () =>
      lastWrite?.result.catch(() => setItem(lastWrite.key, lastWrite.value)),
  };
}

/** Wraps `reducer`, so that PERSISTED_SLICES load from and save to `storage`. */
export function createPersistedReducer(
  reducer,
  {storage, fileSystem, onSaveError},
) {
  return persistReducer(
    {
      key: PERSIST_KEY,
      version: STATE_VERSION,
      migrate: createMigrate(MIGRATIONS),
      whitelist: PERSISTED_SLICES,
      storage,
      getStoredState: config => readStoredState(config, fileSystem),
      // The default of 5 s would treat a slow read as a failed one.
      timeout: 0,
      writeFailHandler: onSaveError,
    },
    reducer,
  );
}

/**
 * Middleware. After a failed load, redux-persist would save the initial state
 * over the stored one; pausing it first keeps the stored state intact.
 */
export const protectUnreadableState =
  ({dispatch}) =>
  next =>
  action => {
    if (action.type === REHYDRATE && action.err) {
      dispatch({type: PAUSE});
      dispatch(stateLoadFailed());
    }
    return next(action);
  };
