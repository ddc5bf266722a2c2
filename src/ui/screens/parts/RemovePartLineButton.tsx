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
  const remove = useAction(removePartLine);
  const name = getPartLineName(line);

  return (
    <>
      <IconButton
        variant="outlined"
        icon="delete-outline"
        label={t('parts:removeLine', { name })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('parts:removeQuestion')}
          message={name}
          confirmLabel={t('parts:remove')}
          onConfirm={() => remove.run(line)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
