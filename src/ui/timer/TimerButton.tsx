import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskId } from '../../domain/task';
import { Button, type ButtonProps } from '../components/Button';
import { useServices } from '../hooks/useServices';
import { useTimerControl } from './useTimerControl';

/** A second press within this time is ignored, because it would undo the first. */
const DOUBLE_TAP_INTERVAL_MS = 600;

interface TimerButtonProps extends Pick<ButtonProps, 'variant' | 'isLarge' | 'fillsRow'> {
  taskId: TaskId;
}

/** Starts the timer of a task, or stops it. */
export function TimerButton({ taskId, ...buttonProps }: TimerButtonProps): ReactElement {
  const { t } = useTranslation();
  const { runningTimer, switchTimer, realEndDialog } = useTimerControl();
  const { clock } = useServices();
  const lastPressTimeRef = useRef(0);
  const isRunning = runningTimer?.taskId === taskId;

  function toggleTimer(): void {
    if (Math.abs(clock.getTime() - lastPressTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressTimeRef.current = clock.getTime();
    switchTimer(isRunning ? null : taskId);
  }

  return (
    <>
      <Button
        {...buttonProps}
        icon={isRunning ? 'stop' : 'play'}
        label={t(isRunning ? 'time:stop' : 'time:start')}
        onPress={toggleTimer}
      />
      {realEndDialog}
    </>
  );
}
