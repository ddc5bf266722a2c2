import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteTimeEntry } from '../../actions/deleteTimeEntry';
import { stopTimerAt, type RealEndRequest } from '../../actions/stopTimer';
import { EMPTY_DURATION_TEXT, parseDurationText, type DurationText } from '../../domain/durationText';
import type { Timestamp } from '../../domain/time';
import { areHoursValid, convertToHours, MAX_ENTRY_HOURS, MAX_TIMER_HOURS } from '../../domain/timeEntry';
import { DateTimeField } from '../components/DateTimeField';
import { FormDialog } from '../components/FormDialog';
import { Readout } from '../components/Readout';
import { Text } from '../components/Text';
import { useAction } from '../hooks/useAction';
import { useFormatter } from '../hooks/useFormatter';
import { useServices } from '../hooks/useServices';
import { DurationFields } from './DurationFields';

interface RealEndDialogProps {
  request: RealEndRequest;
  /** Called once the timer no longer runs. */
  onSaved: () => void;
  onCancel: () => void;
}

/** Asks when a timer really ended. After a clock change it asks for the duration, as a time of day is ambiguous. */
export function RealEndDialog({ request: { reason, timer }, onSaved, onCancel }: RealEndDialogProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { formatDateTime, formatHours } = useFormatter();
  const [endedAt, setEndedAt] = useState<Timestamp | null>(null);
  const [durationText, setDurationText] = useState(EMPTY_DURATION_TEXT);
  const [wasRefused, setWasRefused] = useState(false);
  const stop = useAction(stopTimerAt, {
    onSuccess: ({ outcome }) => (outcome === 'invalidHours' ? setWasRefused(true) : onSaved()),
  });
  const discard = useAction(deleteTimeEntry, { onSuccess: onSaved });

  const hours = convertToHours((endedAt ?? timer.startedAt) - timer.startedAt);
  const error =
    wasRefused && !areHoursValid(hours)
      ? t(reason === 'tooLong' ? 'time:realEnd.invalidEnd' : 'time:invalidDuration', { maxHours: MAX_ENTRY_HOURS })
      : undefined;

  function changeDuration(text: DurationText): void {
    setDurationText(text);
    setEndedAt(timer.startedAt + (parseDurationText(text, locale) ?? 0));
  }

  return (
    <FormDialog
      title={t(`time:realEnd.${reason}.title`)}
      hasUnsavedChanges={endedAt !== null}
      isSaving={stop.isPending}
      deletion={{
        question: t('time:realEnd.discardQuestion'),
        label: t('time:realEnd.discard'),
        onConfirm: () => discard.run(timer),
      }}
      onSave={() => stop.run(endedAt ?? timer.startedAt)}
      onClose={onCancel}
    >
      <Text>
        {t(`time:realEnd.${reason}.message`, {
          taskName: timer.taskName,
          start: formatDateTime(timer.startedAt),
          maxHours: MAX_TIMER_HOURS,
        })}
      </Text>
      {reason === 'tooLong' ? (
        <DateTimeField
          mode="datetime"
          label={t('time:realEnd.label')}
          value={endedAt ?? timer.startedAt}
          error={error}
          onChange={setEndedAt}
        />
      ) : (
        <DurationFields value={durationText} error={error} onChange={changeDuration} />
      )}
      {areHoursValid(hours) && (
        <Readout label={t('time:realEnd.timeToLog')} value={formatHours(hours)} unit={t('common:hourUnit')} />
      )}
    </FormDialog>
  );
}
