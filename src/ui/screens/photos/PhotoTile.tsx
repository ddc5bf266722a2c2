import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasLocalFile, type Photo } from '../../../domain/photo';
import { Icon } from '../../components/Icon';
import { TaskImage } from '../../components/TaskImage';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { createStyleHook, SPACING } from '../../theme/theme';
import { PhotoStateLabel } from './PhotoStateLabel';

export function PhotoTile({ photo, onPress }: { photo: Photo; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Tile onPress={onPress} style={styles.tile}>
      <View style={styles.frame}>
        {hasLocalFile(photo) ? (
          <TaskImage
            taskId={photo.taskId}
            file={photo.file}
            accessibilityLabel={t('photos:photo')}
            style={styles.image}
          />
        ) : (
          <Icon name="image-off-outline" color="secondaryText" size={32} />
        )}
        <Text variant="overline" color="headerText" style={styles.tag}>
          {photo.origin === 'phone' ? t(`photos:tags.${photo.kind}`) : t('photos:fromServer')}
        </Text>
      </View>
      <View style={styles.texts}>
        {photo.caption !== null && (
          <Text variant="caption" numberOfLines={2}>
            {photo.caption}
          </Text>
        )}
        <PhotoStateLabel photo={photo} />
      </View>
    </Tile>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: { flexGrow: 1, gap: 0, margin: SPACING.xs, padding: 0, overflow: 'hidden' },
  frame: { alignItems: 'center', justifyContent: 'center', aspectRatio: 1, backgroundColor: colors.divider },
  image: { width: '100%', height: '100%' },
  tag: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.header,
  },
  texts: { gap: SPACING.xs, padding: SPACING.sm },
}));
