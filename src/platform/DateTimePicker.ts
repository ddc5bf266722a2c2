import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** The system's modal picker. It is open while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
