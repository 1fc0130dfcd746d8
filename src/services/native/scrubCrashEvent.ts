import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception|Rejection)$/;
const BUNDLE_FILE_NAMES = ['app:///index.android.bundle', 'app:///main.jsbundle'];

/**
 * Sentry parses frames out of `error.stack`, which starts with the message, so a frame can hold
 * message text. A Hermes bytecode frame is always on line 1 of the bundle.
 */
function isBytecodeFrame(frame: StackFrame): boolean {
  return frame.lineno === 1 && BUNDLE_FILE_NAMES.includes(frame.filename ?? '');
}

function scrubException({ type, mechanism, stacktrace }: Exception, operation: string): Exception {
  const frames = (stacktrace?.frames ?? []).filter(isBytecodeFrame);
  return {
    type: ERROR_TYPE_PATTERN.test(type ?? '') ? type : 'Error',
    // Messages quote rejected values, SQL parameters and URLs.
    value: operation,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    // Sentry restores function names and source lines from the uploaded source map.
    stacktrace: {
      frames: frames.map(({ filename, lineno, colno }) => ({ filename, lineno, colno })),
    },
  };
}

/** Builds a new event from an allow list, so a field that the SDK adds later is not sent. */
export function scrubCrashEvent(event: ErrorEvent): ErrorEvent {
  const operation = String(event.tags?.operation ?? 'unhandled');
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    tags: { operation, os: event.tags?.os, model: event.tags?.model },
    exception: {
      values: event.exception?.values?.map((exception) => scrubException(exception, operation)),
    },
  };
}
