import { captureException, init, type ErrorEvent, type Exception } from '@sentry/react-native';

import type { CrashReporter } from '../crashReporter';

function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    // A line of a multi-line message can be parsed as a frame, but has no line number.
    stacktrace: { frames: stacktrace?.frames?.filter(frame => frame.lineno !== undefined) },
  };
}

/** Copies only the listed fields, so a field that a later SDK version adds is not sent. */
function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

/** Without a DSN, Sentry is not started and `captureException` does nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      // Breadcrumbs quote URLs, labels and logs. Native crashes bypass `beforeSend`, so record none.
      maxBreadcrumbs: 0,
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      beforeSend: scrubEvent,
    });
  }
  return { reportError: error => captureException(error) };
}
