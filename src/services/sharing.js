import {Linking, Platform} from 'react-native';
import Share from 'react-native-share';

import NativeAudioSupport from '../../specs/NativeAudioSupport';
import {toFileUrl} from '../utils/fileUrl';

async function shareFile({path, mimeType}) {
  const {success} = await Share.open({
    url: toFileUrl(path),
    type: mimeType,
    failOnCancel: false,
  });
  return success;
}

/**
 * A shared file must be in the cache directory, the only one that Android's
 * file provider exposes. The receiver sees the last component of `path` as the
 * name, and can still be reading the file after the promise resolves.
 *
 * @param {{androidPackage: string, iosUrlScheme: string}} masteringApp
 */
export function createSharing({androidPackage, iosUrlScheme}) {
  return {
    /** Opens the share sheet. Resolves with false if the user dismissed it. */
    shareFile,

    async isMasteringAppInstalled() {
      if (Platform.OS === 'android') {
        return (await Share.isPackageInstalled(androidPackage)).isInstalled;
      }
      return iosUrlScheme !== '' && Linking.canOpenURL(`${iosUrlScheme}://`);
    },

    /** iOS cannot address one app, so there the user selects it in the share sheet. */
    async sendToMasteringApp({path, mimeType}) {
      if (Platform.OS !== 'android') {
        await shareFile({path, mimeType});
        return;
      }
      const isSent = await NativeAudioSupport.sendFileToPackage(
        path,
        mimeType,
        androidPackage,
      );
      if (!isSent) {
        throw new Error(
          `Package ${androidPackage} does not accept ${mimeType}`,
        );
      }
    },
  };
}
