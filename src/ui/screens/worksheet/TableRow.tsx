import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { deleteWorksheetRow } from '../../../actions/deleteWorksheetRow';
import type { AnswerRow } from '../../../domain/worksheet/evaluateField';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useAction } from '../../hooks/useAction';
import { SPACING } from '../../theme/theme';
import type { AnswerProps } from './AnswerProps';
import { AnswerView } from './AnswerView';

interface TableRowProps extends AnswerProps {
  row: AnswerRow;
  rowNumber: number;
}

export function TableRow({ answer: table, reference, highlightsMissing, row, rowNumber }: TableRowProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(deleteWorksheetRow);
  const deleteLabel = t('worksheet:table.deleteRow', { number: rowNumber });
  const canDelete = !table.isReadonly && !table.field.forbiddenRowOperations?.includes('delete');
  const isEmpty = row.cells.every((cell) => cell.isEmpty);
  const deleteRow = (): void => void deletion.run(reference, row.id);

  return (
    <Tile style={styles.tile}>
      <Row isJustified style={canDelete && styles.headerWithButton}>
        <Text variant="overline" color="secondaryText">
          {t('worksheet:table.row', { number: rowNumber })}
        </Text>
        {canDelete && (
          <IconButton
            icon="delete-outline"
            label={deleteLabel}
            onPress={isEmpty ? deleteRow : () => setIsConfirming(true)}
          />
        )}
      </Row>
      {row.cells.map((cell) => (
        <AnswerView
          key={cell.field.key}
          answer={{ ...cell, isReadonly: cell.isReadonly || table.isReadonly }}
          reference={{ ...reference, cell: { rowId: row.id, columnKey: cell.field.key } }}
          highlightsMissing={highlightsMissing}
        />
      ))}
      {isConfirming && (
        <ConfirmDialog
          title={deleteLabel}
          message={t('worksheet:table.deleteMessage')}
          confirmLabel={t('common:delete')}
          onConfirm={deleteRow}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACING.md },
  headerWithButton: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
});
