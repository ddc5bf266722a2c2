import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deletePhoto } from '../../../actions/deletePhoto';
import type { Photo } from '../../../domain/photo';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/useToast';
import { useHasLargeText } from '../../theme/theme';
import { CaptionDialog } from './CaptionDialog';

/** With large text, labelled buttons would take a second row from the photo. */
function PhotoButton(props: { icon: IconName; label: string; onPress: () => void }): ReactElement {
  return useHasLargeText() ? <IconButton variant="outlined" {...props} /> : <Button fillsRow {...props} />;
}

export function PhotoActions({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [openDialog, setOpenDialog] = useState<'caption' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const deletion = useAction(deletePhoto, {
    onSuccess({ outcome }) {
      if (outcome === 'deleted') navigation.goBack();
      else showToast(t('photos:delete.alreadySynced'), 'warning');
    },
  });
  const isOwnPhoto = photo.origin === 'phone';

  return (
    <Row wraps isJustified>
      {isOwnPhoto && photo.serverId === null && (
        <IconButton
          variant="outlined"
          icon="delete-outline"
          label={t('photos:delete.button')}
          onPress={() => setOpenDialog('delete')}
        />
      )}
      <PhotoButton
        icon="draw"
        label={t('photos:drawing.button')}
        onPress={() => navigation.navigate('PhotoDrawing', { taskId: photo.taskId, photoId: photo.id })}
      />
      {isOwnPhoto && (
        <PhotoButton
          icon="text-box-edit-outline"
          label={t('photos:caption')}
          onPress={() => setOpenDialog('caption')}
        />
      )}
      {isOwnPhoto && openDialog === 'caption' && <CaptionDialog photo={photo} onClose={closeDialog} />}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title={t('photos:delete.title')}
          message={t('photos:delete.message')}
          confirmLabel={t('common:delete')}
          onConfirm={() => deletion.run(photo)}
          onClose={closeDialog}
        />
      )}
    </Row>
  );
}
