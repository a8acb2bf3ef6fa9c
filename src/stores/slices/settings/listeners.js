import {isAnyOf} from '@reduxjs/toolkit';
import {appStarted} from '../device';
import {settingsChanged, settingsReset} from '.';
import {selectDiagnosticsEnabled, selectInstallId} from './selectors';

/** Runs the diagnostics service exactly while its setting is on. */
export function addSettingsListeners(startListening) {
  let isRunning = false;
  startListening({
    matcher: isAnyOf(appStarted, settingsChanged, settingsReset),
    effect: (action, {getState, extra: {diagnostics}}) => {
      const isEnabled = selectDiagnosticsEnabled(getState());
      if (isEnabled && !isRunning) {
        diagnostics.start(selectInstallId(getState()));
      } else if (!isEnabled && isRunning) {
        diagnostics.stop();
      }
      isRunning = isEnabled;
    },
  });
}
