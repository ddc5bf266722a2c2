import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../components/Button';
import { useAction } from '../hooks/useAction';

export function SyncNowButton(buttonProps: Pick<ButtonProps, 'variant' | 'fillsRow'>): ReactElement {
  const { t } = useTranslation();
  const sync = useAction(({ syncScheduler }) => syncScheduler.requestSync());
  return <Button {...buttonProps} icon="sync" label={t('outbox:syncNow')} isBusy={sync.isPending} onPress={sync.run} />;
}
