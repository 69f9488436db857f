import type { ComponentType } from 'react';

/** Dates are read and shown in the device's time zone. */
export interface DatePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface DatePickerAdapter {
  Modal: ComponentType<DatePickerProps>;
}
