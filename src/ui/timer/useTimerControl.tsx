import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { startTimer } from '../../actions/startTimer';
import { stopTimer, type RealEndRequest } from '../../actions/stopTimer';
import { findRunningTimer } from '../../database/timeEntries';
import type { TaskId } from '../../domain/task';
import type { RunningTimer } from '../../domain/timeEntry';
import { useAction } from '../hooks/useAction';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useFormatter } from '../hooks/useFormatter';
import { useToast } from '../hooks/useToast';
import { RealEndDialog } from './RealEndDialog';

interface TimerControl {
  runningTimer: RunningTimer | null;
  /** Stops the running timer and, with a `nextTaskId`, starts that task's. */
  switchTimer: (nextTaskId: TaskId | null) => void;
  /** The caller must render it. */
  realEndDialog: ReactNode;
}

export function useTimerControl(): TimerControl {
  const { t } = useTranslation();
  const { formatHours } = useFormatter();
  const showToast = useToast();
  const { data: runningTimer = null } = useDatabaseQuery(['findRunningTimer'], findRunningTimer);
  const [blockedSwitch, setBlockedSwitch] = useState<{ request: RealEndRequest; nextTaskId: TaskId | null } | null>(
    null,
  );

  const { run: switchTimer } = useAction(async (services, nextTaskId: TaskId | null) => {
    const result = await (nextTaskId ? startTimer(services, nextTaskId) : stopTimer(services));
    services.haptics.playFeedback('tap');
    if (result.outcome === 'needsRealEnd') setBlockedSwitch({ request: result, nextTaskId });
    if (result.outcome === 'saved') showToast(t('time:saved', { hours: formatHours(result.hours) }), 'success');
    if (result.outcome === 'discarded') showToast(t('time:discarded'));
  });

  const realEndDialog = blockedSwitch && (
    <RealEndDialog
      request={blockedSwitch.request}
      onSaved={() => {
        setBlockedSwitch(null);
        void switchTimer(blockedSwitch.nextTaskId);
      }}
      onCancel={() => setBlockedSwitch(null)}
    />
  );
  return { runningTimer, switchTimer, realEndDialog };
}
