import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoredFile } from '../../../domain/storedFile';
import type { Answer } from '../../../domain/worksheet/evaluateField';
import { FieldFrame } from '../../components/FieldFrame';
import { Text } from '../../components/Text';
import { ReadonlyAnswer } from './ReadonlyAnswer';

/** The customer's signature field. Only signing fills it. */
export function ClosingSignature({
  answer,
  signature,
}: {
  answer: Answer;
  signature: StoredFile | null;
}): ReactElement {
  const { t } = useTranslation();
  const value = signature ?? answer.value;
  if (value) return <ReadonlyAnswer answer={{ ...answer, value, isEmpty: false }} />;
  return (
    <FieldFrame isRequired label={answer.field.label} help={answer.field.help}>
      <Text color="secondaryText">{t('worksheet:file.closingSignature')}</Text>
    </FieldFrame>
  );
}
