import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldValue } from '../../../domain/field';
import { formatFieldValue } from '../../../domain/formatFieldValue';
import type { FieldEdit } from '../../../domain/outbox';
import { isStoredFile } from '../../../domain/storedFile';
import { AnswerFile } from '../../components/AnswerFile';
import { HtmlView } from '../../components/HtmlView';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { formatFieldLabel } from '../../outbox/formatFieldLabel';

export function ConflictValue({ edit, value }: { edit: FieldEdit; value: FieldValue }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { field, taskId } = edit;
  if (isStoredFile(value)) {
    const label = formatFieldLabel(edit, services.translate);
    return <AnswerFile taskId={taskId} field={{ ...field, label }} file={value} />;
  }
  if (field.type === 'html' && typeof value === 'string') return <HtmlView html={value} taskId={taskId} />;

  const text = formatFieldValue(field, value, services);
  if (text === '') return <Text color="secondaryText">{t('outbox:conflicts.emptyValue')}</Text>;
  return <Text>{text}</Text>;
}
