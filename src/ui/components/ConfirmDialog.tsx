import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Row } from './Row';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: 'danger' | 'primary';
  onConfirm: () => void;
  /** Called for either choice, and before `onConfirm`, which may unmount the screen below the dialog. */
  onClose: () => void;
}

/** It is open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  confirmVariant = 'danger',
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <Row wraps>
          <Button isLarge fillsRow label={cancelLabel ?? t('common:cancel')} onPress={onClose} />
          <Button
            isLarge
            fillsRow
            variant={confirmVariant}
            label={confirmLabel}
            onPress={() => {
              onClose();
              onConfirm();
            }}
          />
        </Row>
      }
    >
      <Text>{message}</Text>
    </Dialog>
  );
}
