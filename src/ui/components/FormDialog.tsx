import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Row } from './Row';
import { Text } from './Text';

interface FormDialogProps {
  title: string;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  onSave: () => void;
  onClose: () => void;
  /** Adds a button that deletes the edited record after `question` is confirmed. */
  deletion?: Confirmation;
  children: ReactNode;
}

interface Confirmation {
  question: string;
  label: string;
  onConfirm: () => void;
}

/** A short form. It confirms in its own action bar, because iOS cannot dismiss two nested modals at once. */
export function FormDialog({
  title,
  hasUnsavedChanges,
  isSaving,
  onSave,
  onClose,
  deletion,
  children,
}: FormDialogProps): ReactElement {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  function requestClose(): void {
    if (!hasUnsavedChanges) return onClose();
    setConfirmation({ question: t('common:unsavedChanges.title'), label: t('common:discard'), onConfirm: onClose });
  }

  const actions = confirmation ? (
    <>
      <Text role="alert" aria-live="polite" variant="heading">
        {confirmation.question}
      </Text>
      <Row wraps>
        <Button isLarge fillsRow label={t('common:unsavedChanges.keepEditing')} onPress={() => setConfirmation(null)} />
        <Button isLarge fillsRow variant="danger" label={confirmation.label} onPress={confirmation.onConfirm} />
      </Row>
    </>
  ) : (
    <Row wraps>
      <Button isLarge fillsRow label={t('common:cancel')} onPress={requestClose} />
      <Button fillsRow variant="primary" label={t('common:save')} isBusy={isSaving} onPress={onSave} />
    </Row>
  );

  return (
    <Dialog title={title} actions={actions} onClose={requestClose}>
      {children}
      {deletion && !confirmation && (
        <Button
          variant="danger"
          icon="delete-outline"
          label={deletion.label}
          onPress={() => setConfirmation(deletion)}
        />
      )}
    </Dialog>
  );
}
