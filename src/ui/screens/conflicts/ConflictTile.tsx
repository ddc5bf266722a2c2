import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ConflictChoice } from '../../../actions/resolveConflicts';
import { getTask } from '../../../database/tasks';
import type { FieldValue } from '../../../domain/field';
import { combineTexts } from '../../../domain/merge/combineTexts';
import { type FieldEdit, isAnswerEntity } from '../../../domain/outbox';
import { ChoiceOption } from '../../components/ChoiceOption';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useCustomerName } from '../../hooks/useCustomerName';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { formatFieldLabel } from '../../outbox/formatFieldLabel';
import { useRecordName } from '../../outbox/useRecordName';
import { createStyleHook, SPACING, useHasLargeText } from '../../theme/theme';
import { ConflictValue } from './ConflictValue';

interface ConflictTileProps {
  edit: FieldEdit;
  choice: ConflictChoice | null;
  onChoose: (choice: ConflictChoice) => void;
}

export function ConflictTile({ edit, choice, onChoose }: ConflictTileProps): ReactElement {
  const { t } = useTranslation();
  const { translate } = useServices();
  const { data: task } = useDatabaseQuery(['getTask', edit.taskId], (database) => getTask(database, edit.taskId));
  const { title: recordTitle } = useRecordName(edit);
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const customerName = useCustomerName(edit.taskId);
  const label = formatFieldLabel(edit, translate);
  const serverValue = edit.conflict?.serverValue ?? null;
  const combinedValue = combineTexts(edit.field, serverValue, edit.localValue);
  const changesSignedAnswer = !!task?.signature && isAnswerEntity(edit) && (choice === 'server' || choice === 'both');

  function renderOption(option: ConflictChoice): ReactElement {
    return (
      <View>
        <ChoiceOption
          role="radio"
          label={t(`outbox:conflicts.choice.${option}`)}
          isSelected={choice === option}
          onPress={() => onChoose(option)}
        />
      </View>
    );
  }

  function renderValue(value: FieldValue): ReactElement {
    return (
      <View style={styles.value}>
        <ConflictValue edit={edit} value={value} />
      </View>
    );
  }

  return (
    <Tile>
      <View>
        <Text role="heading" variant="heading">
          {label}
        </Text>
        <Text variant="caption" color="secondaryText">
          {compact([customerName, task?.name, edit.entityType !== 'task' && recordTitle]).join(' · ')}
        </Text>
      </View>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        <View style={[styles.options, !hasLargeText && styles.columns]}>
          <View style={!hasLargeText && styles.column}>
            {renderOption('local')}
            {renderValue(edit.localValue)}
          </View>
          <View style={!hasLargeText && styles.column}>
            {renderOption('server')}
            {renderValue(serverValue)}
          </View>
        </View>
        {combinedValue !== null && (
          <View>
            {renderOption('both')}
            {choice === 'both' && renderValue(combinedValue)}
          </View>
        )}
      </View>
      {changesSignedAnswer && <Notice tone="warning" message={t('outbox:conflicts.signedWarning')} />}
    </Tile>
  );
}

const useStyles = createStyleHook((colors) => ({
  options: { gap: SPACING.sm },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  value: { flexGrow: 1, padding: SPACING.sm, backgroundColor: colors.background },
}));
