import { startOfMinute } from 'date-fns/startOfMinute';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Timestamp } from '../../domain/time';
import type { DateTimePickerProps } from '../../platform/DateTimePicker';
import { useFormatter } from '../hooks/useFormatter';
import { useServices } from '../hooks/useServices';
import type { FieldProps } from './FieldFrame';
import { PressableField } from './PressableField';

interface DateTimeFieldProps extends FieldProps {
  /** `datetime` asks for the date and then for the time. */
  mode: 'date' | 'datetime';
  value: Timestamp | null;
  placeholder?: string;
  onChange: (value: Timestamp) => void;
  /** Without it, the field cannot be emptied. */
  onClear?: () => void;
}

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { clock, DateTimePicker } = useServices();
  const { formatDate, formatDateTime } = useFormatter();
  const [openPicker, setOpenPicker] = useState<Pick<DateTimePickerProps, 'mode' | 'value'> | null>(null);
  const formatValue = mode === 'date' ? formatDate : formatDateTime;

  function confirmValue(pickedValue: Date): void {
    // The picker stays mounted, because iOS cannot present a modal while it dismisses another.
    if (mode === 'datetime' && openPicker?.mode === 'date') return setOpenPicker({ mode: 'time', value: pickedValue });
    setOpenPicker(null);
    onChange(startOfMinute(pickedValue).getTime());
  }

  return (
    <>
      <PressableField
        {...fieldProps}
        icon="calendar-blank-outline"
        valueText={value === null ? '' : formatValue(value)}
        onPress={() => setOpenPicker({ mode: 'date', value: new Date(value ?? clock.getTime()) })}
      />
      {openPicker && (
        <DateTimePicker
          {...openPicker}
          confirmLabel={t('common:ok')}
          cancelLabel={t('common:cancel')}
          onConfirm={confirmValue}
          onCancel={() => setOpenPicker(null)}
        />
      )}
    </>
  );
}
