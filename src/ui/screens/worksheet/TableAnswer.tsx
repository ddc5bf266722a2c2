import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addWorksheetRow } from '../../../actions/addWorksheetRow';
import { FieldFrame } from '../../components/FieldFrame';
import { useAction } from '../../hooks/useAction';
import { SPACING } from '../../theme/theme';
import type { AnswerProps } from './AnswerProps';
import { FieldButton } from './FieldButton';
import { ReadonlyAnswer } from './ReadonlyAnswer';
import { TableRow } from './TableRow';

/** A one2many field. A phone is too narrow for columns, so each row is a small form. */
export function TableAnswer(props: AnswerProps): ReactElement {
  const { t } = useTranslation();
  const addRow = useAction(addWorksheetRow);
  const { answer, reference, highlightsMissing } = props;
  const { field, rows, isEmpty, isMissing, isReadonly, isRequired } = answer;
  if (isReadonly && isEmpty) return <ReadonlyAnswer answer={answer} />;

  const error = highlightsMissing && isMissing && isEmpty ? t('worksheet:errors.missing') : undefined;
  return (
    <FieldFrame
      label={field.label}
      help={field.isDropped ? t('worksheet:dropped') : field.help}
      isRequired={isRequired}
      error={error}
    >
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <TableRow key={row.id} {...props} row={row} rowNumber={index + 1} />
        ))}
        {!isReadonly && !field.forbiddenRowOperations?.includes('create') && (
          <FieldButton
            icon="plus"
            label={t('worksheet:table.addRow')}
            fieldLabel={field.label}
            isBusy={addRow.isPending}
            onPress={() => addRow.run(reference)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.sm } });
