import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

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

/** At the default text size. */
const MIN_COLUMN_WIDTH = 136;

export function PhotosScreen({ route, navigation }: ScreenProps<'Photos'>): ReactElement {
  const { taskId } = route.params;
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const taskName = useTaskName(taskId);
  const permission = useCameraPermission();
  const query = usePhotos(taskId);
  const isCameraRefused = permission !== null && permission !== 'granted';

  return (
    <Screen
      title={t('photos:title')}
      subtitle={taskName}
      isScrollable={false}
      actions={<AddPhotoControls taskId={taskId} canUseCamera={permission === 'granted'} />}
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
              isCameraRefused ? (
                <View style={styles.prompt}>
                  <PermissionPrompt message={t('photos:cameraDenied')} />
                </View>
              ) : null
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

const styles = StyleSheet.create({ grid: { padding: SPACING.md }, prompt: { padding: SPACING.xs } });
