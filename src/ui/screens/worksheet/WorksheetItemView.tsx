import { memo, type ReactElement } from 'react';

import type { StoredFile } from '../../../domain/storedFile';
import type { WorksheetItem } from '../../../domain/worksheet/evaluateSection';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { AnswerView } from './AnswerView';
import { ClosingSignature } from './ClosingSignature';
import { TableAnswer } from './TableAnswer';
import { useWorksheetContext } from './WorksheetContext';
import { WorksheetHeading } from './WorksheetHeading';

interface WorksheetItemViewProps {
  item: WorksheetItem;
  isReadonly: boolean;
  highlightsMissing: boolean;
  isClosingSignature: boolean;
  /** The customer's signature. */
  signature: StoredFile | null;
}

/** The query keeps the identity of an unchanged `item`, so a keystroke renders only the items that it changes. */
export const WorksheetItemView = memo(function WorksheetItemView({
  item,
  isReadonly,
  highlightsMissing,
  isClosingSignature,
  signature,
}: WorksheetItemViewProps): ReactElement | null {
  const { taskId } = useWorksheetContext();
  if (item.kind === 'hidden') return null;
  if (item.kind === 'heading') return <WorksheetHeading heading={item} />;
  if (item.kind === 'text')
    return item.isWarning ? <Notice tone="warning" message={item.text} /> : <Text>{item.text}</Text>;
  if (isClosingSignature) return <ClosingSignature answer={item} signature={signature} />;

  const Component = item.field.type === 'one2many' ? TableAnswer : AnswerView;
  return (
    <Component
      answer={isReadonly ? { ...item, isReadonly: true, isRequired: false } : item}
      reference={{ taskId, fieldKey: item.field.key }}
      highlightsMissing={highlightsMissing}
    />
  );
});
