import {captureException, captureMessage, init} from '@sentry/react-native';
import type {CrashReporter} from '../devicePorts';
import {scrubCrashEvent} from './conversions/crashEvent';

/** Without `dsn`, Sentry has no client and discards every report. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      beforeSend: scrubCrashEvent,
      // beforeSend does not see native crashes, so the native SDKs must collect no URLs.
      maxBreadcrumbs: 0,
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      enableAutoPerformanceTracing: false,
      enableAutoSessionTracking: false,
      enableMemoryIntrospection: false,
    });
  }
  return {
    reportError(error) {
      captureException(error);
    },
    reportFailedCall({method, routeTemplate, status}) {
      const message = `${method} ${routeTemplate} failed: ${status ?? 'no response'}`;
      captureMessage(message, {level: 'warning', fingerprint: [message]});
    },
  };
}
