import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getNavigationDestination } from '../../../domain/getNavigationDestination';
import type { TaskSummary } from '../../../domain/taskSummary';
import type { LocalDate } from '../../../domain/time';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useExternalApps } from '../../hooks/useExternalApps';
import { TaskIdentity } from '../../task/TaskCard';
import { TaskStatusLabels } from '../../task/TaskStatusLabels';
import { useScheduleFormatter } from '../../task/useScheduleFormatter';
import { createStyleHook, SPACING } from '../../theme/theme';
import { TimerButton } from '../../timer/TimerButton';

/** The prominent card of the running or the next task. */
export function CurrentTaskCard({ task, shownDate }: { task: TaskSummary; shownDate: LocalDate }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatTaskSchedule = useScheduleFormatter();
  const destination = task.customer && getNavigationDestination(task.customer);
  const { openNavigation } = useExternalApps();

  return (
    <Tile hasChamfer style={styles.card}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Task', { taskId: task.id })}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Row wraps isJustified style={styles.titleBar}>
          <Text variant="heading" color="headerText">
            {formatTaskSchedule(task, shownDate)}
          </Text>
          <Text variant="overline" color="headerSecondaryText">
            {t(task.isTimerRunning ? 'today:now' : 'today:next')}
          </Text>
        </Row>
        <Row style={styles.body}>
          <View style={styles.texts}>
            <TaskIdentity task={task} isProminent />
            <TaskStatusLabels task={task} />
          </View>
          <Icon name="chevron-right" color="outline" />
        </Row>
      </Pressable>
      <Row wraps style={styles.buttons}>
        {destination && (
          <Button
            isLarge
            fillsRow
            icon="navigation-variant"
            label={t('task:navigate')}
            onPress={() => openNavigation(destination)}
          />
        )}
        <TimerButton taskId={task.id} variant="primary" fillsRow />
      </Row>
    </Tile>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  pressed: { backgroundColor: colors.pressed },
  titleBar: {
    rowGap: 0,
    minHeight: 44,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
    alignContent: 'center',
    backgroundColor: colors.headerAccent,
  },
  body: { padding: SPACING.md },
  texts: { flex: 1, gap: SPACING.sm },
  buttons: { padding: SPACING.md, paddingTop: SPACING.xs },
}));
