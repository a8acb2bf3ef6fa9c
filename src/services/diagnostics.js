import * as Sentry from '@sentry/react-native';
import {
  getBundleId,
  getModel,
  getSystemName,
  getSystemVersion,
} from 'react-native-device-info';
import {redactEvent} from '../utils/redactEvent';

/**
 * Reports JavaScript crashes and errors between `start` and `stop`.
 *
 * @param {{sentryDsn: string}} config
 * @param {{version: string, buildNumber: string}} appInfo
 */
export function createDiagnostics({sentryDsn}, {version, buildNumber}) {
  return {
    start(installId) {
      Sentry.init({
        dsn: sentryDsn,
        beforeSend: redactEvent,
        // Events of the native SDKs bypass beforeSend, and the message of a Java
        // or Objective-C exception can hold a path.
        enableNative: false,
        sendClientReports: false,
        release: `${getBundleId()}@${version}+${buildNumber}`,
        dist: buildNumber,
        initialScope: {
          user: {id: installId},
          contexts: {
            device: {model: getModel()},
            os: {name: getSystemName(), version: getSystemVersion()},
          },
        },
      });
    },
    stop: () => Sentry.close(),
    reportError: error => Sentry.captureException(error),
  };
}
