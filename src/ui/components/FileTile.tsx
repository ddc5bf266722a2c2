import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StoredFile } from '../../domain/storedFile';
import { useFormatter } from '../hooks/useFormatter';
import { SPACING } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Tile } from './Tile';

interface FileTileProps {
  file: StoredFile;
  title: string;
  caption?: string | null;
  /** Absent for a file that cannot be opened. */
  onPress?: () => void;
  /** A status label. */
  children: ReactNode;
}

function getFileIcon(mimeType: string): IconName {
  if (mimeType === 'application/pdf') return 'file-pdf-box';
  return mimeType.startsWith('image/') ? 'file-image-outline' : 'file-document-outline';
}

export function FileTile({ file, title, caption, onPress, children }: FileTileProps): ReactElement {
  const { formatByteCount } = useFormatter();
  return (
    <Tile onPress={onPress}>
      <Row>
        <Icon name={getFileIcon(file.mimeType)} size={32} />
        <View style={styles.texts}>
          <Text variant="fieldLabel">{title}</Text>
          {!!caption && <Text variant="caption">{caption}</Text>}
          <Row wraps>
            <Text variant="label" color="secondaryText">
              {formatByteCount(file.byteCount)}
            </Text>
            {children}
          </Row>
        </View>
        {onPress && <Icon name="chevron-right" color="secondaryText" />}
      </Row>
    </Tile>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: SPACING.xs } });
