import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { removePartLine } from '../../../actions/removePartLine';
import { getPartLineName, type PartLine } from '../../../domain/partLine';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { useAction } from '../../hooks/useAction';

export function RemovePartLineButton({ line }: { line: PartLine }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const remove = useAction(removePartLine, { onSuccess: () => setIsConfirming(false) });
  const name = getPartLineName(line);

  return (
    <>
      <IconButton
        variant="key"
        icon="delete-outline"
        label={t('parts:removeLine', { name })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('parts:removeQuestion')}
          message={name}
          confirmLabel={t('parts:remove')}
          isBusy={remove.isPending}
          onConfirm={() => remove.run(line)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
