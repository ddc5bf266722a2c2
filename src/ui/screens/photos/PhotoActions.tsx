import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { deletePhoto } from '../../../actions/deletePhoto';
import type { Photo } from '../../../domain/photo';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/useToast';
import { CaptionDialog } from './CaptionDialog';

/** Above this, labelled buttons would take a second row from the photo. */
const MAX_LABELLED_FONT_SCALE = 1.15;

function PhotoButton(props: { icon: IconName; label: string; onPress: () => void }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return fontScale > MAX_LABELLED_FONT_SCALE ? <IconButton variant="key" {...props} /> : <Button fillsRow {...props} />;
}

export function PhotoActions({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const [openDialog, setOpenDialog] = useState<'caption' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const deletion = useAction(deletePhoto, {
    onSuccess({ outcome }) {
      closeDialog();
      if (outcome === 'deleted') navigation.goBack();
      else showToast(t('photos:delete.alreadySynced'), 'warning');
    },
  });
  const isOwnPhoto = photo.origin === 'phone';

  return (
    <Row wraps isJustified>
      {isOwnPhoto && photo.serverId === null && (
        <IconButton
          variant="key"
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
          isDestructive
          title={t('photos:delete.title')}
          message={t('photos:delete.message')}
          confirmLabel={t('common:delete')}
          isBusy={deletion.isPending}
          onConfirm={() => deletion.run(photo)}
          onCancel={closeDialog}
        />
      )}
    </Row>
  );
}
