import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ConflictChoice } from '../../../actions/resolveConflicts';
import { getTask } from '../../../database/tasks';
import { combineTexts } from '../../../domain/merge/combineTexts';
import { type FieldEdit, isAnswerEntity } from '../../../domain/outbox';
import { ChoiceOption } from '../../components/ChoiceOption';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { formatFieldLabel } from '../../outbox/formatFieldLabel';
import { useRecordName } from '../../outbox/useRecordName';
import { SPACING } from '../../theme/theme';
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
  const label = formatFieldLabel(edit, translate);
  const serverValue = edit.conflict?.serverValue ?? null;
  const changesSignedAnswer = !!task?.signature && isAnswerEntity(edit) && (choice === 'server' || choice === 'both');

  function renderOption(option: ConflictChoice): ReactElement {
    return (
      <ChoiceOption
        role="radio"
        label={t(`outbox:conflicts.choice.${option}`)}
        isSelected={choice === option}
        onPress={() => onChoose(option)}
      />
    );
  }

  return (
    <Tile>
      <View>
        <Text role="heading" variant="heading">
          {label}
        </Text>
        <Text variant="caption" color="secondaryText">
          {compact([task?.name, edit.entityType !== 'task' && recordTitle]).join(' · ')}
        </Text>
      </View>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        <View style={styles.columns}>
          <View style={styles.column}>
            {renderOption('local')}
            <ConflictValue edit={edit} value={edit.localValue} />
          </View>
          <View style={styles.column}>
            {renderOption('server')}
            <ConflictValue edit={edit} value={serverValue} />
          </View>
        </View>
        {combineTexts(edit.field, serverValue, edit.localValue) !== null && renderOption('both')}
      </View>
      {changesSignedAnswer && <Notice tone="warning" message={t('outbox:conflicts.signedWarning')} />}
    </Tile>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  columns: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1, gap: SPACING.sm },
});
