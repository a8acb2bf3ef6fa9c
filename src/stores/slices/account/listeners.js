import {isAnyOf} from '@reduxjs/toolkit';
import {appStarted, connectivityChanged, foregroundChanged} from '../device';
import {selectIsForeground} from '../device/selectors';
import {syncAccount} from './thunks';

/** Reconciles at launch, on foreground, and when connectivity changes. */
export function addAccountListeners(startListening) {
  startListening({
    matcher: isAnyOf(appStarted, connectivityChanged, foregroundChanged),
    effect: (action, {dispatch, getState}) => {
      if (selectIsForeground(getState())) {
        dispatch(syncAccount());
      }
    },
  });
}
