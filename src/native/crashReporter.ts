import { captureException, init, setTag, type ReactNativeOptions } from '@sentry/react-native';

import type { CrashReporter } from '../platform/CrashReporter';
import { redactEvent, SYNC_STAGE_TAG } from './redactEvent';

/**
 * Starts Sentry, which also reports uncaught errors and native crashes. Its native transport stores reports on disk
 * while the phone is offline. Without `options.dsn` Sentry is not started and both methods do nothing.
 */
export function createCrashReporter(options: Pick<ReactNativeOptions, 'dsn' | 'release' | 'transport'>): CrashReporter {
  if (options.dsn) {
    init({
      ...options,
      beforeSend: redactEvent,
      // A native crash bypasses beforeSend, so nothing that names a URL, a screen or a user is collected at all.
      maxBreadcrumbs: 0,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
      enableCaptureFailedRequests: false,
      tracePropagationTargets: [],
    });
  }

  return {
    reportError: (error) => void captureException(error),
    setSyncStage: (syncStage) => setTag(SYNC_STAGE_TAG, syncStage ?? 'idle'),
  };
}
