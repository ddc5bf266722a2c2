import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addPhoto, type AddPhotoResult } from '../../../actions/addPhoto';
import { importPhotos } from '../../../actions/importPhotos';
import { takePhoto } from '../../../actions/takePhoto';
import type { PhotoTarget } from '../../../domain/photo';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useAction } from '../../hooks/useAction';
import type { UiServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

async function addCameraPhoto(services: UiServices, target: PhotoTarget): Promise<AddPhotoResult | null> {
  const uri = await takePhoto(services, target);
  return uri === null ? null : addPhoto(services, { ...target, uri });
}

export function AddPhotoControls({
  target,
  canUseCamera,
}: {
  target: PhotoTarget;
  canUseCamera: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const cameraAction = useAction(addCameraPhoto, {
    onSuccess: (result) => result?.outcome === 'tooLarge' && showToast(t('photos:tooLarge'), 'error'),
  });
  const importAction = useAction(importPhotos, {
    onSuccess: ({ failureCount }) =>
      failureCount > 0 && showToast(t('photos:importFailed', { count: failureCount }), 'error'),
  });
  const isBusy = cameraAction.isPending || importAction.isPending;

  return (
    <Row>
      <IconButton
        variant="outlined"
        icon="image-plus"
        label={t('photos:import')}
        isDisabled={isBusy}
        onPress={() => importAction.run(target)}
      />
      <View style={styles.mainAction}>
        <Button
          variant="primary"
          icon="camera"
          label={t('photos:take')}
          isDisabled={!canUseCamera}
          isBusy={isBusy}
          onPress={() => cameraAction.run(target)}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ mainAction: { flex: 1 } });
