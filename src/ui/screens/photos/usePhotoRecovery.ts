import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { recoverPendingPhoto } from '../../../actions/takePhoto';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/useToast';

/** On mount, saves the photo that was taken while Android had ended the app's process. */
export function usePhotoRecovery(): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const recovery = useAction(recoverPendingPhoto, {
    onSuccess(result) {
      if (result?.outcome === 'saved') showToast(t('photos:recovered'), 'success');
      if (result?.outcome === 'tooLarge') showToast(t('photos:tooLarge'), 'error');
    },
  });
  const recoverPhoto = useEffectEvent(recovery.run);
  useEffect(() => void recoverPhoto(), []);
}
