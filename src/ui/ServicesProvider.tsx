import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ToastProvider } from './components/Toast';
import { useDatabaseQueryClient } from './hooks/useDatabaseQueryClient';
import { ServicesContext, type UiServices } from './hooks/useServices';

/** Gives `services` to the hooks, and runs the sync scheduler while it is mounted. */
export function ServicesProvider({ services, children }: { services: UiServices; children: ReactNode }): ReactElement {
  const queryClient = useDatabaseQueryClient(services);
  const { i18n, syncScheduler } = services;

  useEffect(() => {
    syncScheduler.start();
    return () => void syncScheduler.stop();
  }, [syncScheduler]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <ToastProvider>{children}</ToastProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
