import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';

const CODE_PATTERN = /^\d{6}$/;

interface TotpDialogProps {
  error?: string;
  isPending: boolean;
  onSubmit: (code: string) => void;
  onCancel: () => void;
}

export function TotpDialog({ error, isPending, onSubmit, onCancel }: TotpDialogProps): ReactElement {
  const { t } = useTranslation();
  const [codeText, setCodeText] = useState('');
  // Authenticator apps show and copy a code as `123 456`.
  const code = codeText.replace(/\s/g, '');
  const isComplete = CODE_PATTERN.test(code);

  return (
    <Dialog
      title={t('account:totp.title')}
      onClose={onCancel}
      actions={
        <Row wraps>
          <Button isLarge fillsRow label={t('common:cancel')} onPress={onCancel} />
          <Button
            fillsRow
            variant="primary"
            label={t('account:totp.verify')}
            isDisabled={!isComplete}
            isBusy={isPending}
            onPress={() => onSubmit(code)}
          />
        </Row>
      }
    >
      <Text>{t('account:totp.instruction')}</Text>
      <TextField
        autoFocus
        label={t('account:totp.code')}
        error={error}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={codeText}
        onChangeText={setCodeText}
      />
    </Dialog>
  );
}
