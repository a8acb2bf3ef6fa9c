import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {showToast} from '../components/common/ToastHost';
import {useServices} from '../context/ServicesContext';
import {syncAccount} from '../stores/slices/account/thunks';
import {connectivityChanged, foregroundChanged} from '../stores/slices/device';
import {selectSaveFailureCount} from '../stores/slices/device/selectors';
import {selectIsTransferring} from '../stores/split/selectors';
import {useKeepAwake} from './useKeepAwake';

/** Connects the store to the device for as long as the app is mounted. */
export function useAppLifecycle() {
  const dispatch = useDispatch();
  const {billing, network} = useServices();
  const saveFailureCount = useSelector(selectSaveFailureCount);

  useKeepAwake(useSelector(selectIsTransferring));

  useEffect(
    () =>
      network.subscribe(isOnline => dispatch(connectivityChanged(isOnline))),
    [dispatch, network],
  );

  useEffect(
    () => billing.subscribe(() => dispatch(syncAccount())),
    [billing, dispatch],
  );

  useEffect(() => {
    const reportState = appState =>
      dispatch(foregroundChanged(appState !== 'background'));
    // On Android the store outlives the activity, so its value can be stale.
    reportState(AppState.currentState);
    const listener = AppState.addEventListener('change', reportState);
    return () => listener.remove();
  }, [dispatch]);

  useEffect(() => {
    if (saveFailureCount > 0) {
      showToast({
        tone: 'error',
        title: "Your latest changes aren't saved",
        message: 'Free up space on this phone, then make the change again.',
      });
    }
  }, [saveFailureCount]);
}
