import {appStarted} from '../device';
import {selectIsForeground, selectIsOnline} from '../device/selectors';
import {syncAccount} from './thunks';

/** Reconciles at launch, on foreground, and when connectivity changes. */
export function addAccountListeners(startListening) {
  startListening({
    // Compares values, because the platforms also report unchanged ones.
    predicate: (action, state, previousState) =>
      appStarted.match(action) ||
      selectIsOnline(state) !== selectIsOnline(previousState) ||
      selectIsForeground(state) !== selectIsForeground(previousState),
    effect: (action, {dispatch, getState}) => {
      if (selectIsForeground(getState())) {
        dispatch(syncAccount());
      }
    },
  });
}
