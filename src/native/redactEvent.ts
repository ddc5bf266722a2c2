import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { pick } from 'es-toolkit';

export const SYNC_STAGE_TAG = 'sync_stage';

/** `Error.stack` starts with the message, and Sentry can parse a URL or an e-mail address in it as a frame. */
function isParsedFromMessage(frame: StackFrame, message: string): boolean {
  return frame.colno === undefined || message.includes(`:${frame.lineno}:`);
}

function redactException({ type, value = '', mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames
    ?.filter((frame) => !isParsedFromMessage(frame, value))
    .map((frame) => pick(frame, ['filename', 'function', 'lineno', 'colno', 'in_app']));
  return { type, mechanism: mechanism && pick(mechanism, ['type', 'handled']), stacktrace: frames && { frames } };
}

/**
 * Rebuilds `event` from an allowlist. Error messages are dropped whole: they can quote a server message, a URL or
 * customer data, and no pattern recognizes those reliably.
 */
export function redactEvent(event: ErrorEvent): ErrorEvent {
  const { app = {}, device = {}, os = {} } = event.contexts ?? {};
  return {
    ...pick(event, [
      'type',
      'event_id',
      'timestamp',
      'level',
      'platform',
      'environment',
      'release',
      'dist',
      'sdk',
      'debug_meta',
    ]),
    tags: pick(event.tags ?? {}, [SYNC_STAGE_TAG]),
    contexts: {
      app: pick(app, ['app_version', 'app_build', 'in_foreground']),
      device: pick(device, ['manufacturer', 'model', 'free_memory', 'free_storage']),
      os: pick(os, ['name', 'version']),
    },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}
