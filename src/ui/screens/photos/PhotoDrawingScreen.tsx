import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addCompressedPhoto } from '../../../actions/addPhoto';
import type { Stroke } from '../../../domain/drawing/stroke';
import type { Photo } from '../../../domain/photo';
import { getFilePath } from '../../../domain/storedFile';
import { Button } from '../../components/Button';
import { DrawingSurface } from '../../components/drawing/DrawingSurface';
import { ANNOTATION_WIDTH, renderAnnotatedPhoto } from '../../components/drawing/renderDrawing';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { useAction } from '../../hooks/useAction';
import type { UiServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { PEN_COLORS, PenColorPicker } from './PenColorPicker';
import { PhotoFrame } from './PhotoFrame';
import { usePhotos } from './usePhotos';

const STROKE_WIDTH = ANNOTATION_WIDTH / 80;

/** Adds a new photo and returns its id. The original is evidence, and may be in Odoo already. */
async function saveAnnotatedCopy(services: UiServices, photo: Photo, strokes: Stroke[]): Promise<string> {
  const { taskId, file, caption } = photo;
  const bytes = renderAnnotatedPhoto(await services.fileStore.readFile(getFilePath(taskId, file)), strokes);
  return addCompressedPhoto(services, { taskId, caption, tag: photo.origin === 'phone' ? photo.kind : 'found' }, bytes);
}

export function PhotoDrawingScreen({ route, navigation }: ScreenProps<'PhotoDrawing'>): ReactElement {
  const { taskId, photoId } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const query = usePhotos(taskId);
  const photo = query.data?.find(({ id }) => id === photoId);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [color, setColor] = useState<string>(PEN_COLORS[0].value);
  const save = useAction(saveAnnotatedCopy, {
    onSuccess(copyId) {
      showToast(t('photos:drawing.saved'), 'success');
      navigation.popTo('Photo', { taskId, photoId: copyId });
    },
  });

  return (
    <Screen
      title={t('photos:drawing.title')}
      isScrollable={false}
      actions={
        <>
          <Row isJustified>
            <PenColorPicker color={color} onChange={setColor} />
            <IconButton
              variant="outlined"
              icon="undo"
              label={t('photos:drawing.undo')}
              isDisabled={strokes.length === 0}
              onPress={() => setStrokes(strokes.slice(0, -1))}
            />
          </Row>
          <Button
            variant="primary"
            label={t('photos:drawing.save')}
            isDisabled={strokes.length === 0}
            isBusy={save.isPending}
            onPress={() => photo && save.run(photo, strokes)}
          />
        </>
      }
    >
      {photo ? (
        <PhotoFrame photo={photo}>
          {(image, size) => (
            <View>
              {image}
              <DrawingSurface
                accessibilityLabel={t('photos:drawing.area')}
                color={color}
                width={STROKE_WIDTH}
                scale={size.width / ANNOTATION_WIDTH}
                strokes={strokes}
                setStrokes={setStrokes}
              />
            </View>
          )}
        </PhotoFrame>
      ) : (
        <QueryView query={query}>{() => <EmptyState icon="image-off-outline" title={t('photos:missing')} />}</QueryView>
      )}
      <UnsavedChangesGuard hasUnsavedChanges={strokes.length > 0} />
    </Screen>
  );
}
