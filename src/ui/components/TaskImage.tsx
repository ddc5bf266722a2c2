import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { getFilePath, type StoredFile } from '../../domain/storedFile';
import type { TaskId } from '../../domain/task';
import { useServices } from '../hooks/useServices';

interface TaskImageProps extends Omit<ImageProps, 'source'> {
  taskId: TaskId;
  file: StoredFile;
}

export function TaskImage({ taskId, file, ...imageProps }: TaskImageProps): ReactElement {
  const { fileStore } = useServices();
  const uri = fileStore.getUri(getFilePath(taskId, file));
  return <Image source={{ uri }} recyclingKey={uri} cachePolicy="memory" {...imageProps} />;
}
