import {Platform} from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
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
    async request() {
      const isGranted = (await request(PERMISSION)) === RESULTS.GRANTED;
      if (isGranted && Platform.OS === 'android') {
        // A refusal only hides the recording notification and its Stop action.
        await requestNotifications();
      }
      return isGranted;
    },
    openSettings: () => openSettings('application'),
  };
}
