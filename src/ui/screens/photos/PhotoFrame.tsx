import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { fitSize, type Size } from '../../../domain/drawing/size';
import type { Photo } from '../../../domain/photo';
import { TaskImage } from '../../components/TaskImage';
import { createStyleHook } from '../../theme/theme';

/** A larger file is decoded at the size of the view. Android cannot draw a bitmap of tens of megapixels. */
const MAX_FULL_RESOLUTION_BYTES = 2_000_000;

interface PhotoFrameProps {
  photo: Photo;
  /** Wraps `image`, which is shown at `size`. */
  children: (image: ReactElement, size: Size) => ReactNode;
}

/** Fills its parent and shows the whole photo as large as possible. */
export function PhotoFrame({ photo, children }: PhotoFrameProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [frameSize, setFrameSize] = useState<Size>({ width: 1, height: 1 });
  const [photoSize, setPhotoSize] = useState<Size>();
  const size = photoSize ? fitSize(photoSize, frameSize) : { width: frameSize.width, height: frameSize.height };

  const image = (
    <TaskImage
      accessible
      taskId={photo.taskId}
      file={photo.file}
      accessibilityLabel={photo.caption ?? t('photos:photo')}
      allowDownscaling={photo.file.byteCount > MAX_FULL_RESOLUTION_BYTES}
      contentFit="contain"
      onLoad={({ source }) => setPhotoSize((previous) => previous ?? source)}
      style={size}
    />
  );
  return (
    <View onLayout={(event) => setFrameSize(event.nativeEvent.layout)} style={styles.frame}>
      {children(image, size)}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.photoBackground,
  },
}));
