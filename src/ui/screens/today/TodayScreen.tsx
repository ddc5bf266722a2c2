import { upperFirst } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { getDayPlan } from '../../../database/dayPlans';
import { getSetting } from '../../../database/settings';
import { findCurrentTask } from '../../../domain/dayPlan';
import { getLocalDate } from '../../../domain/localDate';
import { MINUTE_MS, type LocalDate } from '../../../domain/time';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { useNeedsPassword } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/routes';
import { SyncBadge } from '../../syncStatus/SyncBadge';
import { ReauthenticateButton } from '../../syncStatus/SyncInterruptionNotice';
import { DateSwitcher } from './DateSwitcher';
import { DayPlanView } from './DayPlanView';
import { TaskChangesButton } from './TaskChangesButton';
import { useScrollToTask } from './useScrollToTask';

export function TodayScreen({ navigation }: ScreenProps<'Today'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const now = useCurrentTime(MINUTE_MS);
  const today = getLocalDate(now);
  // A selection expires at midnight, so that every morning opens on the route.
  const [selection, setSelection] = useState<{ date: LocalDate; madeOn: LocalDate } | null>(null);
  const date = selection?.madeOn === today ? selection.date : today;

  const planQuery = useDatabaseQuery(['getDayPlan', date, today], (database) => getDayPlan(database, date, today));
  const { data: taskChanges = [] } = useDatabaseQuery(['getSetting', 'taskChanges'], (database) =>
    getSetting(database, 'taskChanges'),
  );
  const needsPassword = useNeedsPassword();
  const refresh = useAction(({ syncScheduler }) => syncScheduler.requestSync());
  const currentTask = planQuery.data && date === today ? findCurrentTask(planQuery.data, now) : null;
  const { scrollViewRef, onViewportLayout, onTaskLayout } = useScrollToTask(currentTask?.id);

  return (
    <Screen
      title={date === today ? t('today:title') : upperFirst(formatDate(date, { weekday: 'long' }))}
      subtitle={formatDate(date, { weekday: date === today ? 'short' : undefined, day: 'numeric', month: 'long' })}
      headerButtons={
        <>
          <IconButton
            variant="header"
            icon="magnify"
            label={t('common:search')}
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton
            variant="header"
            icon="map-outline"
            label={t('map:title')}
            onPress={() => navigation.navigate('Map')}
          />
          <IconButton
            variant="header"
            icon="cog-outline"
            label={t('settings:title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      headerContent={<SyncBadge />}
      actions={
        needsPassword ? (
          <ReauthenticateButton />
        ) : (
          taskChanges.length > 0 && <TaskChangesButton taskChanges={taskChanges} />
        )
      }
      scrollViewRef={scrollViewRef}
      scrollViewProps={{
        onLayout: onViewportLayout,
        refreshControl: <RefreshControl refreshing={refresh.isPending} onRefresh={refresh.run} />,
      }}
    >
      <DateSwitcher
        today={today}
        selectedDate={date}
        onSelect={(selectedDate) => setSelection({ date: selectedDate, madeOn: today })}
      />
      <QueryView query={planQuery}>
        {(plan) => <DayPlanView plan={plan} date={date} currentTask={currentTask} onCurrentTaskLayout={onTaskLayout} />}
      </QueryView>
    </Screen>
  );
}
