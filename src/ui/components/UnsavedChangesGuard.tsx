import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

/** The header's button and the Android back button dispatch `GO_BACK`. The iOS swipe dispatches `POP`. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before the user goes back from unsaved input. After a save, leave with `navigation.popTo`, which passes. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title={t('common:unsavedChanges.title')}
      message={t('common:unsavedChanges.message')}
      confirmLabel={t('common:discard')}
      cancelLabel={t('common:unsavedChanges.keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
