import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DatePickerAdapter, DatePickerProps } from '../date-picker';

function DatePickerModal({ value, ...props }: DatePickerProps) {
  return <DateTimePickerModal date={value} {...props} />;
}

export const datePicker: DatePickerAdapter = { Modal: DatePickerModal };
