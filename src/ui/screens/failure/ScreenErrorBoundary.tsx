import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useServices';

/** Confines a rendering error to its screen. The other screens and the sync keep running. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary FallbackComponent={ScreenFailure} onError={(error) => crashReporter.reportError(error)}>
      {children}
    </ErrorBoundary>
  );
}

function ScreenFailure({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('common:appName')}
      showsTimer={false}
      actions={<Button variant="primary" icon="refresh" label={t('common:tryAgain')} onPress={resetErrorBoundary} />}
    >
      <EmptyState
        icon="alert-octagon-outline"
        title={t('common:screenFailure.title')}
        message={t('common:screenFailure.message')}
      />
    </Screen>
  );
}
