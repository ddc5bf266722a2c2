import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Text } from '../../components/Text';

/** Odoo Online users sign in through odoo.com, and have no password on their own database until one is set. */
export function PasswordHelpButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  return (
    <>
      <Button variant="plain" label={t('account:passwordHelp.open')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={t('account:passwordHelp.title')}
          onClose={closeDialog}
          actions={<Button isLarge label={t('common:close')} onPress={closeDialog} />}
        >
          <Text>{t('account:passwordHelp.cause')}</Text>
          <Text>{t('account:passwordHelp.steps')}</Text>
        </Dialog>
      )}
    </>
  );
}
