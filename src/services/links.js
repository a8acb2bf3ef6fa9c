import {Linking} from 'react-native';

export function createLinks() {
  return {
    /** Rejects when no installed app handles `url`. */
    openUrl: url => Linking.openURL(url),
  };
}
