import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { hasLocalFile, type Photo } from '../../../domain/photo';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/theme';
import { PhotoActions } from './PhotoActions';
import { PhotoFrame } from './PhotoFrame';
import { PhotoStateLabel } from './PhotoStateLabel';
import { usePhotos } from './usePhotos';

export function PhotoScreen({ route, navigation }: ScreenProps<'Photo'>): ReactElement {
  const { taskId, photoId } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const query = usePhotos(taskId);
  const photos = query.data ?? [];
  const index = photos.findIndex(({ id }) => id === photoId);
  const [previousPhoto, photo, nextPhoto] = [photos[index - 1], photos[index], photos[index + 1]];

  function showPhoto(target: Photo | undefined): void {
    if (target) navigation.setParams({ photoId: target.id });
  }

  if (!photo) {
    return (
      <Screen title={t('photos:photo')}>
        <QueryView query={query}>
          {() => !query.isFetching && <EmptyState icon="image-off-outline" title={t('photos:missing')} />}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      title={photo.origin === 'phone' ? t(`photos:tags.${photo.kind}`) : photo.file.fileName}
      subtitle={t('photos:position', { number: index + 1, total: photos.length })}
      isScrollable={false}
      headerButtons={
        <>
          <IconButton
            variant="header"
            icon="chevron-left"
            label={t('photos:previous')}
            isDisabled={!previousPhoto}
            onPress={() => showPhoto(previousPhoto)}
          />
          <IconButton
            variant="header"
            icon="chevron-right"
            label={t('photos:next')}
            isDisabled={!nextPhoto}
            onPress={() => showPhoto(nextPhoto)}
          />
        </>
      }
      actions={hasLocalFile(photo) && <PhotoActions photo={photo} />}
    >
      <PhotoFrame key={`${photo.id} ${hasLocalFile(photo)}`} photo={photo}>
        {(image) => (
          <ResumableZoom
            extendGestures
            style={StyleSheet.absoluteFill}
            onSwipe={(direction) => {
              if (direction === 'left') showPhoto(nextPhoto);
              if (direction === 'right') showPhoto(previousPhoto);
            }}
          >
            {image}
          </ResumableZoom>
        )}
      </PhotoFrame>
      <ScrollView tabIndex={0} style={styles.details} contentContainerStyle={styles.detailsContent}>
        {photo.caption !== null && <Text>{photo.caption}</Text>}
        <Row wraps isJustified>
          <Text variant="label" color="secondaryText">
            {formatDateTime(photo.createdAt)}
          </Text>
          <PhotoStateLabel photo={photo} />
        </Row>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 0, maxHeight: '30%' },
  detailsContent: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
