import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, type UiServices } from './useServices';
import { useToast } from './useToast';

interface ActionOptions<Result> {
  onSuccess?: (result: Result) => void;
  /** Replaces the default message, which says that the change was not saved. */
  errorMessage?: string;
}

export interface ActionHandle<Arguments extends unknown[], Result> {
  /** Never rejects: it resolves to `null` after a failure. */
  run: (...actionArguments: Arguments) => Promise<{ result: Result } | null>;
  isPending: boolean;
}

/** Binds `action` to the services. When it throws, the user sees a message and the error is reported. */
export function useAction<Arguments extends unknown[], Result>(
  action: (services: UiServices, ...actionArguments: Arguments) => Promise<Result>,
  { onSuccess, errorMessage }: ActionOptions<Result> = {},
): ActionHandle<Arguments, Result> {
  const services = useServices();
  const showToast = useToast();
  const { t } = useTranslation();
  const [pendingCount, setPendingCount] = useState(0);

  const run = useCallback(
    async (...actionArguments: Arguments) => {
      setPendingCount((count) => count + 1);
      try {
        const result = await action(services, ...actionArguments);
        onSuccess?.(result);
        return { result };
      } catch (error) {
        services.crashReporter.reportError(error);
        services.haptics.playFeedback('warning');
        showToast(errorMessage ?? t('common:saveFailed'), 'error');
        return null;
      } finally {
        setPendingCount((count) => count - 1);
      }
    },
    [action, errorMessage, onSuccess, services, showToast, t],
  );

  return { run, isPending: pendingCount > 0 };
}
