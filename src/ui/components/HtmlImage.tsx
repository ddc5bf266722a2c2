import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findDescriptionImage } from '../../domain/descriptionImages';
import { getFilePath } from '../../domain/storedFile';
import type { TaskId } from '../../domain/task';
import type { FileStore } from '../../platform/FileStore';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useServices } from '../hooks/useServices';
import { StatusLabel } from './StatusLabel';

const INLINE_BITMAP_PATTERN = /^data:image\/(gif|jpeg|png|webp);base64,/;
const SIZE_BEFORE_LOAD = { width: 1600, height: 900 };

async function findLocalUri(fileStore: FileStore, taskId: TaskId, source: string): Promise<string | null> {
  if (INLINE_BITMAP_PATTERN.test(source)) return source;
  const file = findDescriptionImage(source);
  const path = file && getFilePath(taskId, file);
  return path && (await fileStore.hasFile(path)) ? fileStore.getUri(path) : null;
}

interface HtmlImageProps {
  taskId: TaskId;
  source: string;
  altText?: string;
}

/** Shows an image that is inline or that a sync has downloaded, and a placeholder for any other. */
export function HtmlImage({ taskId, source, altText }: HtmlImageProps): ReactElement | null {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { data: uri } = useDatabaseQuery(['findLocalUri', taskId, source], () =>
    findLocalUri(fileStore, taskId, source),
  );
  const [size, setSize] = useState(SIZE_BEFORE_LOAD);

  if (uri === undefined) return null;
  if (uri === null) return <StatusLabel icon="image-off-outline" label={t('common:html.imageUnavailable')} />;
  return (
    <Image
      accessible
      accessibilityLabel={altText || t('common:html.image')}
      source={{ uri }}
      cachePolicy="none"
      contentFit="contain"
      onLoad={(event) => setSize(event.source)}
      style={{ width: '100%', maxWidth: size.width, aspectRatio: size.width / size.height }}
    />
  );
}
