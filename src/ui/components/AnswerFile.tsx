import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FieldDefinition } from '../../domain/field';
import { getFilePath, type StoredFile } from '../../domain/storedFile';
import type { TaskId } from '../../domain/task';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useFileActions } from '../hooks/useFileActions';
import { useFormatter } from '../hooks/useFormatter';
import { useServices } from '../hooks/useServices';
import { StatusLabel } from './StatusLabel';
import { TaskImage } from './TaskImage';
import { Text } from './Text';
import { Tile } from './Tile';

interface AnswerFileProps {
  taskId: TaskId;
  field: FieldDefinition;
  file: StoredFile;
}

/** Shows an image, a signature or a file's name. A press opens the file in another app. */
export function AnswerFile({ taskId, field, file }: AnswerFileProps): ReactElement {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatter();
  const { fileStore } = useServices();
  const { openFile } = useFileActions(taskId);
  const path = getFilePath(taskId, file);
  const { data: isOnPhone = true } = useDatabaseQuery(['hasFile', path], () => fileStore.hasFile(path));

  if (!isOnPhone) {
    return (
      <Tile>
        <StatusLabel icon="cloud-outline" label={t('worksheet:file.notDownloaded')} />
      </Tile>
    );
  }
  return (
    <Tile onPress={() => openFile(file)}>
      {field.type === 'file' ? (
        <>
          <Text>{file.fileName}</Text>
          <StatusLabel icon="file-outline" label={formatByteCount(file.byteCount)} />
        </>
      ) : (
        <TaskImage
          taskId={taskId}
          file={file}
          accessibilityLabel={field.label}
          contentFit="contain"
          style={field.type === 'signature' ? styles.signature : styles.image}
        />
      )}
      {file.signerName !== undefined && <Text>{file.signerName}</Text>}
    </Tile>
  );
}

const styles = StyleSheet.create({
  image: { height: 200 },
  // Odoo stores a signature as dark ink on a transparent background.
  signature: { height: 120, backgroundColor: 'white' },
});
