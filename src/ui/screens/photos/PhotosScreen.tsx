import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PhotoTag } from '../../../domain/attachment';
import { PHOTO_TAGS } from '../../../domain/photo';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { EmptyState } from '../../components/EmptyState';
import { PermissionPrompt } from '../../components/PermissionPrompt';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useTaskName } from '../../hooks/useTaskName';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/theme';
import { AddPhotoControls } from './AddPhotoControls';
import { PhotoTile } from './PhotoTile';
import { usePhotos } from './usePhotos';

// Both are in dp at the default text size.
const MIN_COLUMN_WIDTH = 136;
/** In a lower window the tag scrolls with the grid, which the action bar would otherwise hide. */
const MIN_HEIGHT_FOR_FIXED_TAG = 500;

export function PhotosScreen({ route, navigation }: ScreenProps<'Photos'>): ReactElement {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const { width, height, fontScale } = useWindowDimensions();
  const taskName = useTaskName(taskId);
  const permission = useCameraPermission();
  const query = usePhotos(taskId);
  const [tag, setTag] = useState<PhotoTag>('found');
  const isCameraRefused = permission !== null && permission !== 'granted';
  const isTagFixed = height >= MIN_HEIGHT_FOR_FIXED_TAG * fontScale;

  const tagField = (
    <ChoiceGroup
      label={t('photos:nextTag')}
      options={PHOTO_TAGS.map((id) => ({ id, name: t(`photos:tags.${id}`) }))}
      value={tag}
      onChange={setTag}
    />
  );

  return (
    <Screen
      title={t('photos:title')}
      subtitle={taskName}
      isScrollable={false}
      actions={
        <>
          {isTagFixed && tagField}
          <AddPhotoControls target={{ taskId, tag }} canUseCamera={permission === 'granted'} />
        </>
      }
    >
      <QueryView query={query}>
        {(photos) => (
          <FlashList
            data={photos}
            keyExtractor={(photo) => photo.id}
            numColumns={Math.max(1, Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))))}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.grid}
            ListHeaderComponent={
              <View style={styles.listHeader}>
                {isCameraRefused && <PermissionPrompt message={t('photos:cameraDenied')} />}
                {!isTagFixed && tagField}
              </View>
            }
            ListEmptyComponent={
              <EmptyState icon="camera-outline" title={t('photos:empty.title')} message={t('photos:empty.message')} />
            }
            renderItem={({ item: photo }) => (
              <PhotoTile photo={photo} onPress={() => navigation.navigate('Photo', { taskId, photoId: photo.id })} />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { padding: SPACING.md, paddingTop: SPACING.xs },
  listHeader: { gap: SPACING.md, padding: SPACING.xs },
});
