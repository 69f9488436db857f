import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { useTheme } from '@/theme';

import type { DatePickerAdapter, DatePickerProps } from '../date-picker';

function DatePickerModal({ value, ...props }: DatePickerProps) {
  const { isDark } = useTheme();
  return (
    <DateTimePickerModal
      date={value}
      isDarkModeEnabled={isDark}
      themeVariant={isDark ? 'dark' : 'light'}
      {...props}
    />
  );
}

export const datePicker: DatePickerAdapter = { Modal: DatePickerModal };
