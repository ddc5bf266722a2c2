import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import type { UiServices } from './useServices';

function openUrl({ externalApps }: UiServices, url: string): Promise<void> {
  return externalApps.openUrl(url);
}

function openNavigation({ externalApps }: UiServices, destination: string): Promise<void> {
  return externalApps.openNavigation(destination);
}

/** Hands over to other apps, and tells the user when the phone has none for it. */
export function useExternalApps(): Record<'openUrl' | 'openNavigation', (target: string) => void> {
  const { t } = useTranslation();
  const options = { errorMessage: t('common:openFailed') };
  return { openUrl: useAction(openUrl, options).run, openNavigation: useAction(openNavigation, options).run };
}
