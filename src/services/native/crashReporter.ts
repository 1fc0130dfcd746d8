import { captureException, init } from '@sentry/react-native';
import DeviceInfo from 'react-native-device-info';

import type { CrashReporter } from '../device';
import { scrubCrashEvent } from './scrubCrashEvent';

function startSentry(dsn: string): void {
  const buildNumber = DeviceInfo.getBuildNumber();
  init({
    dsn,
    release: `${DeviceInfo.getBundleId()}@${DeviceInfo.getVersion()}+${buildNumber}`,
    dist: buildNumber,
    initialScope: {
      tags: {
        os: `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`,
        model: DeviceInfo.getModel(),
      },
    },
    // The native SDKs send their own events, with exception messages and request URLs, and those
    // bypass `beforeSend`. The stores' consoles report native crashes instead.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    beforeSend: scrubCrashEvent,
  });
}

/** With an empty `sentryDsn`, Sentry does not start and errors only reach the device's log. */
export function createCrashReporter(sentryDsn: string): CrashReporter {
  if (sentryDsn === '') {
    return { reportError: (error, operation) => console.warn(`${operation} failed`, error) };
  }
  startSentry(sentryDsn);
  return {
    reportError(error: unknown, operation: string): void {
      captureException(error, { tags: { operation } });
    },
  };
}
