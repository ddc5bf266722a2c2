import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnswerFileSource } from '../../../../actions/storeAnswerFile';
import { takePhoto } from '../../../../actions/takePhoto';
import { SignaturePad } from '../../../components/drawing/SignaturePad';
import { PermissionPrompt } from '../../../components/PermissionPrompt';
import { Row } from '../../../components/Row';
import { useAction } from '../../../hooks/useAction';
import { FieldButton } from '../FieldButton';
import { useWorksheetContext } from '../WorksheetContext';

interface SourceProps {
  fieldLabel: string;
  onPick: (source: AnswerFileSource) => Promise<void>;
}

export function ImageSource({ fieldLabel, onPick }: SourceProps): ReactElement {
  const { t } = useTranslation();
  const { taskId } = useWorksheetContext();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const capture = useAction(async (services) => {
    const isGranted = (await services.camera.requestPermission()) === 'granted';
    setIsCameraDenied(!isGranted);
    // If Android ends the process while the camera is open, the image is recovered as a photo of the task.
    const uri = isGranted ? await takePhoto(services, { taskId, tag: 'found' }) : null;
    if (uri) await onPick({ type: 'image', uri });
  });
  const selection = useAction(async ({ filePicker }) => {
    const [uri] = await filePicker.pickImages(1);
    if (uri) await onPick({ type: 'image', uri });
  });

  return (
    <>
      <Row wraps>
        <FieldButton
          fillsRow
          icon="camera-outline"
          label={t('worksheet:file.takePhoto')}
          fieldLabel={fieldLabel}
          isBusy={capture.isPending}
          onPress={capture.run}
        />
        <FieldButton
          fillsRow
          icon="image-outline"
          label={t('worksheet:file.pickImage')}
          fieldLabel={fieldLabel}
          isBusy={selection.isPending}
          onPress={selection.run}
        />
      </Row>
      {isCameraDenied && <PermissionPrompt message={t('photos:cameraDenied')} />}
    </>
  );
}

export function DocumentSource({ fieldLabel, onPick }: SourceProps): ReactElement {
  const { t } = useTranslation();
  const selection = useAction(async ({ filePicker }) => {
    const pickedFile = await filePicker.pickFile();
    if (pickedFile) await onPick({ type: 'file', pickedFile });
  });
  return (
    <FieldButton
      icon="paperclip"
      label={t('worksheet:file.pickFile')}
      fieldLabel={fieldLabel}
      isBusy={selection.isPending}
      onPress={selection.run}
    />
  );
}

export function SignatureSource({ fieldLabel, onPick }: SourceProps): ReactElement {
  const { t } = useTranslation();
  const [isPadOpen, setIsPadOpen] = useState(false);
  return (
    <>
      <FieldButton
        icon="draw"
        label={t('worksheet:file.addSignature')}
        fieldLabel={fieldLabel}
        onPress={() => setIsPadOpen(true)}
      />
      {isPadOpen && (
        <SignaturePad
          title={fieldLabel}
          onAccept={(signature) => onPick({ type: 'signature', ...signature })}
          onCancel={() => setIsPadOpen(false)}
        />
      )}
    </>
  );
}
