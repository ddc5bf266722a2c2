import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatFieldValue } from '../../../domain/formatFieldValue';
import { isStoredFile } from '../../../domain/storedFile';
import type { Answer } from '../../../domain/worksheet/evaluateField';
import { AnswerFile } from '../../components/AnswerFile';
import { FieldFrame } from '../../components/FieldFrame';
import { HtmlView } from '../../components/HtmlView';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { useWorksheetContext } from './WorksheetContext';

export function ReadonlyAnswer({ answer }: { answer: Answer }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { taskId } = useWorksheetContext();
  const { field, value, isEmpty } = answer;

  function renderValue(): ReactElement {
    const isUnsupported = (field.columns ?? [field]).every(({ type }) => type === 'unsupported');
    if (isUnsupported) return <Text color="secondaryText">{t('worksheet:unsupported')}</Text>;
    if (value === null && !field.isWritable) return <Text color="secondaryText">{t('worksheet:filledInByOdoo')}</Text>;
    if (isEmpty && field.type !== 'boolean') return <Text color="secondaryText">{t('worksheet:noAnswer')}</Text>;
    if (isStoredFile(value)) return <AnswerFile taskId={taskId} field={field} file={value} />;
    if (field.type === 'html') return <HtmlView html={String(value)} taskId={taskId} />;
    return <Text>{formatFieldValue(field, value, services)}</Text>;
  }

  return (
    <FieldFrame label={field.label} help={field.isDropped ? t('worksheet:dropped') : field.help}>
      {renderValue()}
    </FieldFrame>
  );
}
