import {
  createMigrate,
  KEY_PREFIX,
  PAUSE,
  persistReducer,
  REHYDRATE,
} from 'redux-persist';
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

/** Wraps `reducer`, so that PERSISTED_SLICES load from and save to `storage`. */
export function createPersistedReducer(reducer, {storage, onSaveError}) {
  return persistReducer(
    {
      key: PERSIST_KEY,
      version: STATE_VERSION,
      migrate: createMigrate(MIGRATIONS),
      whitelist: PERSISTED_SLICES,
      storage,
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
