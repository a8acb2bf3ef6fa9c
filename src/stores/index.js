import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {createApiClient} from '../api/client';
import {
  createConfirmableStorage,
  createPersistedReducer,
  protectUnreadableState,
} from './persistence';
import rootReducer from './reducers';
import {addAccountListeners} from './slices/account/listeners';
import {appStarted, stateSaveFailed} from './slices/device';
import {selectLoadFailed} from './slices/device/selectors';
import {purgeDeletedTakes} from './slices/mixHistory/thunks';
import {addProjectListeners} from './slices/projects/listeners';
import {addSettingsListeners} from './slices/settings/listeners';
import {selectInstallId} from './slices/settings/selectors';
import {addSplitListeners} from './split';

const LISTENER_REGISTRARS = [
  addSettingsListeners,
  addAccountListeners,
  addProjectListeners,
  addSplitListeners,
];

/**
 * The extra argument of every thunk and listener.
 *
 * @typedef {import('../services').Services & {
 *   apiClient: import('axios').AxiosInstance,
 *   flushState: () => Promise<void>,
 * }} ThunkExtra `flushState` resolves once the current state is saved, and
 *   rejects if it cannot be.
 */

/**
 * Creates the store, and resolves to it once the stored state has loaded.
 *
 * @param {import('../services').Services} services
 */
export async function loadStore(services) {
  const storage = createConfirmableStorage(services.storage);
  /** @type {ThunkExtra} */
  const extra = {
    ...services,
    apiClient: createApiClient({
      baseUrl: services.config.apiUrl,
      getInstallId: () => selectInstallId(store.getState()),
    }),
    flushState: () => persistor.flush().then(storage.confirmLastWrite),
  };
  const listeners = createListenerMiddleware({
    extra,
    onError: error => services.diagnostics.reportError(error),
  });
  for (const addListeners of LISTENER_REGISTRARS) {
    addListeners(listeners.startListening);
  }

  const store = configureStore({
    reducer: createPersistedReducer(rootReducer, {
      storage,
      fileSystem: services.fileSystem,
      onSaveError: () => store.dispatch(stateSaveFailed()),
    }),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: extra},
        // Both checks walk the whole state on every action of a fader drag.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(protectUnreadableState, listeners.middleware),
  });

  let persistor;
  await new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  return store;
}

/** Loads the store and, unless loading failed, starts its background work. */
export async function startStore(services) {
  const store = await loadStore(services);
  if (!selectLoadFailed(store.getState())) {
    store.dispatch(appStarted());
    store.dispatch(purgeDeletedTakes());
  }
  return store;
}
