import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { addTimeEntry } from '../../../actions/addTimeEntry';
import { correctTimeEntry } from '../../../actions/correctTimeEntry';
import { deleteTimeEntry } from '../../../actions/deleteTimeEntry';
import {
  EMPTY_DURATION_TEXT,
  formatDurationText,
  parseDurationText,
  type DurationText,
} from '../../../domain/durationText';
import { getDayRange, getLocalDate } from '../../../domain/localDate';
import type { TaskId } from '../../../domain/task';
import { convertToHours, MAX_ENTRY_HOURS, type TimeEntry, type TimeEntryValues } from '../../../domain/timeEntry';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { DateTimeField } from '../../components/DateTimeField';
import { FormDialog } from '../../components/FormDialog';
import { TextField } from '../../components/TextField';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { DurationFields } from '../../timer/DurationFields';

const MAX_DESCRIPTION_LENGTH = 500;

interface TimeEntryForm extends Pick<TimeEntryValues, 'date' | 'isTravel'> {
  duration: DurationText;
  description: string;
}

interface TimeEntryDialogProps {
  taskId: TaskId;
  /** `null` adds an entry. */
  entry: TimeEntry | null;
  onClose: () => void;
}

function parseForm(
  { duration, description, ...values }: TimeEntryForm,
  entry: TimeEntry | null,
  locale: string,
): TimeEntryValues {
  // Whole minutes cannot express every hundredth of an hour, so an untouched duration keeps its exact value.
  const isDurationUntouched = entry !== null && isEqual(duration, formatDurationText(entry.hours));
  const hours = isDurationUntouched ? entry.hours : convertToHours(parseDurationText(duration, locale) ?? 0);
  return { ...values, hours, description: description.trim() || null };
}

export function TimeEntryDialog({ taskId, entry, onClose }: TimeEntryDialogProps): ReactElement {
  const { t } = useTranslation();
  const { clock, locale } = useServices();
  const { control, formState, handleSubmit, setError } = useForm<TimeEntryForm>({
    defaultValues: {
      duration: entry ? formatDurationText(entry.hours) : EMPTY_DURATION_TEXT,
      date: entry?.date ?? getLocalDate(clock.getTime()),
      isTravel: entry?.isTravel ?? false,
      description: entry?.description ?? '',
    },
  });

  const remove = useAction(deleteTimeEntry, { onSuccess: onClose });
  const save = useAction(async (services, form: TimeEntryForm) => {
    const values = parseForm(form, entry, locale);
    const { outcome } = await (entry
      ? correctTimeEntry(services, entry, values)
      : addTimeEntry(services, taskId, values));
    if (outcome === 'saved') onClose();
    else setError('duration', { message: t('time:invalidDuration', { maxHours: MAX_ENTRY_HOURS }) });
  });

  return (
    <FormDialog
      title={t(entry ? 'time:correct' : 'time:add')}
      hasUnsavedChanges={formState.isDirty}
      isSaving={formState.isSubmitting}
      deletion={
        entry
          ? { question: t('time:deleteQuestion'), label: t('common:delete'), onConfirm: () => remove.run(entry) }
          : undefined
      }
      onSave={handleSubmit((form) => save.run(form))}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="duration"
        render={({ field, fieldState }) => (
          <DurationFields value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="isTravel"
        render={({ field }) => (
          <ChoiceGroup
            label={t('time:type')}
            options={(['work', 'travel'] as const).map((id) => ({ id, name: t(`time:${id}`) }))}
            value={field.value ? 'travel' : 'work'}
            onChange={(id) => field.onChange(id === 'travel')}
          />
        )}
      />
      <Controller
        control={control}
        name="description"
        render={({ field }) => (
          <TextField
            label={t('time:description')}
            maxLength={MAX_DESCRIPTION_LENGTH}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateTimeField
            mode="date"
            label={t('time:date')}
            value={getDayRange(field.value).start}
            onChange={(timestamp) => field.onChange(getLocalDate(timestamp))}
          />
        )}
      />
    </FormDialog>
  );
}
