import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { savePhotoCaption } from '../../../actions/savePhotoCaption';
import { MAX_CAPTION_LENGTH, type PhonePhoto } from '../../../domain/photo';
import { FormDialog } from '../../components/FormDialog';
import { TextField } from '../../components/TextField';
import { useAction } from '../../hooks/useAction';

export function CaptionDialog({ photo, onClose }: { photo: PhonePhoto; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  // A pull that lands while the dialog is open must not become the base of this edit.
  const [basePhoto] = useState(photo);
  const [text, setText] = useState(basePhoto.caption ?? '');
  const save = useAction(savePhotoCaption, { onSuccess: onClose });

  return (
    <FormDialog
      title={t('photos:captionTitle')}
      hasUnsavedChanges={text !== (basePhoto.caption ?? '')}
      isSaving={save.isPending}
      onSave={() => save.run(basePhoto, text)}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t('photos:caption')}
        help={t('photos:captionHelp')}
        maxLength={MAX_CAPTION_LENGTH}
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => save.run(basePhoto, text)}
      />
    </FormDialog>
  );
}
