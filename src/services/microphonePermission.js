import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const PERMISSION = Platform.select({
  android: PERMISSIONS.ANDROID.RECORD_AUDIO,
  ios: PERMISSIONS.IOS.MICROPHONE,
});

export function createMicrophonePermission() {
  return {
    isGranted: async () => (await check(PERMISSION)) === RESULTS.GRANTED,
    /** Resolves with whether it is granted, after a prompt if one is allowed. */
    request: async () => (await request(PERMISSION)) === RESULTS.GRANTED,
    openSettings: () => openSettings('application'),
  };
}
