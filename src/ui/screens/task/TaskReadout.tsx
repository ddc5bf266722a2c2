import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TaskDetails } from '../../../database/taskDetails';
import { listCompletionBlockers } from '../../../domain/completionBlockers';
import { isTaskActionable } from '../../../domain/taskSummary';
import { ReadoutFrame } from '../../components/Readout';
import { Row } from '../../components/Row';
import { StatusLabel } from '../../components/StatusLabel';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/theme';
import { HoursReadout } from '../../timer/HoursReadout';

/** Shows the logged time and what is left before the task can be marked done. */
export function TaskReadout({ details: { summary, worksheet } }: { details: TaskDetails }): ReactElement {
  const { t } = useTranslation();
  const blockers = listCompletionBlockers(worksheet);
  return (
    <Row wraps style={styles.readouts}>
      <HoursReadout
        label={t('task:timeLogged')}
        loggedHours={summary.hours}
        includesTimer={(timer) => timer.taskId === summary.id}
        style={styles.readout}
      />
      {isTaskActionable(summary) && (
        <ReadoutFrame accessible style={[styles.readout, styles.checklist]}>
          <Text variant="label" color="readoutText">
            {t('task:leftToDo')}
          </Text>
          {blockers.length === 0 && (
            <StatusLabel icon="checkbox-marked" color="readoutText" label={t('task:nothingLeft')} />
          )}
          {blockers.map((blocker) => (
            <StatusLabel
              key={blocker}
              icon="checkbox-blank-outline"
              color="readoutText"
              label={t(`task:blocker.${blocker}`, { count: worksheet.missingFields.length })}
            />
          ))}
        </ReadoutFrame>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  readouts: { alignItems: 'stretch' },
  readout: { flexGrow: 1 },
  checklist: { gap: SPACING.xs },
});
