import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskId } from '../../domain/task';
import { Button, type ButtonProps } from '../components/Button';
import { useTimerControl } from './useTimerControl';

interface TimerButtonProps extends Pick<ButtonProps, 'variant' | 'isLarge' | 'fillsRow'> {
  taskId: TaskId;
}

/** Starts the timer of a task, or stops it. */
export function TimerButton({ taskId, ...buttonProps }: TimerButtonProps): ReactElement {
  const { t } = useTranslation();
  const { runningTimer, switchTimer, realEndDialog } = useTimerControl();
  const isRunning = runningTimer?.taskId === taskId;

  return (
    <>
      <Button
        {...buttonProps}
        icon={isRunning ? 'stop' : 'play'}
        label={t(isRunning ? 'time:stop' : 'time:start')}
        onPress={() => switchTimer(isRunning ? null : taskId)}
      />
      {realEndDialog}
    </>
  );
}
