import {getBuildNumber, getVersion} from 'react-native-device-info';

export function createAppInfo() {
  return {version: getVersion(), buildNumber: getBuildNumber()};
}
