import {version} from '../../package.json';

export function createAppInfo() {
  return {version, buildNumber: '1'};
}
