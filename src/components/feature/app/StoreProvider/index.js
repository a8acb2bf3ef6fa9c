import {useCallback, useEffect, useState} from 'react';
import {Provider} from 'react-redux';
import {useServices} from '../../../../context/ServicesContext';
import {useAppLifecycle} from '../../../../hooks/useAppLifecycle';
import {startStore} from '../../../../stores';
import {selectLoadFailed} from '../../../../stores/slices/device/selectors';
import LaunchView from '../LaunchView';
import UnreadableStateView from '../UnreadableStateView';

// Android can recreate the activity, and with it this component, while the
// JavaScript runtime lives on. A second store would save over the first.
const storesByServices = new WeakMap();

function RunningApp({children}) {
  useAppLifecycle();
  return children;
}

/** Loads the stored state, and renders `children` only if that succeeded. */
export default function StoreProvider({children}) {
  const services = useServices();
  const [store, setStore] = useState(null);

  const openStore = useCallback(async () => {
    if (!storesByServices.has(services)) {
      storesByServices.set(services, startStore(services));
    }
    setStore(await storesByServices.get(services));
    services.splashScreen.hide();
  }, [services]);

  useEffect(() => {
    openStore();
  }, [openStore]);

  function reloadStore() {
    storesByServices.delete(services);
    setStore(null);
    openStore();
  }

  if (!store) {
    return <LaunchView />;
  }
  return (
    <Provider store={store}>
      {selectLoadFailed(store.getState()) ? (
        <UnreadableStateView onReload={reloadStore} />
      ) : (
        <RunningApp>{children}</RunningApp>
      )}
    </Provider>
  );
}
