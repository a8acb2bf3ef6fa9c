import * as Sentry from '@sentry/react-native';
import {redactEvent} from '../utils/redactEvent';

/**
 * Crash and error reports. Nothing is collected outside `start` and `stop`,
 * which also start and close Sentry's native SDK.
 *
 * @param {{sentryDsn?: string}} config
 */
export function createDiagnostics({sentryDsn}) {
  return {
    start(installId) {
      Sentry.init({
        dsn: sentryDsn,
        beforeSend: redactEvent,
        // Native crashes bypass beforeSend, so breadcrumbs (URLs, labels of
        // tapped controls) and strings in memory must never be collected.
        maxBreadcrumbs: 0,
        enableAutoBreadcrumbTracking: false,
        enableNetworkBreadcrumbs: false,
        enableMemoryIntrospection: false,
        enableAutoSessionTracking: false,
        enableAutoPerformanceTracing: false,
        sendClientReports: false,
      });
      Sentry.setUser({id: installId});
    },
    stop: () => Sentry.close(),
    reportError: error => Sentry.captureException(error),
  };
}
