import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '../hooks/useAction';
import { Button } from './Button';
import { Notice } from './Notice';

/** Says that the camera permission is denied, and leads to the system settings. `message` says what needs it. */
export function PermissionPrompt({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const openSettings = useAction(({ externalApps }) => externalApps.openAppSettings(), {
    errorMessage: t('common:openFailed'),
  });
  return (
    <Notice tone="warning" icon="camera-off-outline" title={t('common:cameraDenied')} message={message}>
      <Button icon="cog-outline" label={t('common:openSettings')} onPress={openSettings.run} />
    </Notice>
  );
}
