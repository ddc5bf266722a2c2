import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_ANSWER_FILE_BYTES, storeAnswerFile, type AnswerFileSource } from '../../../../actions/storeAnswerFile';
import { isStoredFile } from '../../../../domain/storedFile';
import { AnswerFile } from '../../../components/AnswerFile';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FieldFrame } from '../../../components/FieldFrame';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { AnswerInputProps } from '../AnswerProps';
import { FieldButton } from '../FieldButton';
import { DocumentSource, ImageSource, SignatureSource } from './fileSources';

/** An image, a file, or a signature other than the customer's. */
export function FileInput({
  answer: { field },
  reference: { taskId },
  draft,
  fieldProps,
}: AnswerInputProps): ReactElement {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatter();
  const services = useServices();
  const showToast = useToast();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  async function addFile(source: AnswerFileSource): Promise<void> {
    const result = await storeAnswerFile(services, taskId, source);
    if (result.outcome === 'stored') draft.changeInput({ value: result.file });
    else showToast(t('worksheet:errors.tooLarge', { limit: formatByteCount(MAX_ANSWER_FILE_BYTES) }), 'error');
  }

  if (!isStoredFile(draft.value)) {
    const sourceProps = { fieldLabel: field.label, onPick: addFile };
    return (
      <FieldFrame {...fieldProps}>
        {field.type === 'image' && <ImageSource {...sourceProps} />}
        {field.type === 'file' && <DocumentSource {...sourceProps} />}
        {field.type === 'signature' && <SignatureSource {...sourceProps} />}
      </FieldFrame>
    );
  }
  return (
    <FieldFrame {...fieldProps}>
      <AnswerFile taskId={taskId} field={field} file={draft.value} />
      <FieldButton
        variant="plain"
        icon="delete-outline"
        label={t('worksheet:file.remove')}
        fieldLabel={field.label}
        onPress={() => setIsConfirmingRemoval(true)}
      />
      {isConfirmingRemoval && (
        <ConfirmDialog
          title={t('worksheet:file.removeTitle')}
          message={t('worksheet:file.removeMessage', { label: field.label })}
          confirmLabel={t('worksheet:file.remove')}
          onConfirm={() => draft.changeInput({ value: null })}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </FieldFrame>
  );
}
