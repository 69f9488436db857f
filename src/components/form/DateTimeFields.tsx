import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { formatDate, formatTimeOfDay } from '@/lib/format';
import { useAdapters } from '@/platform';

import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

// The picker works in the device's time zone, so values convert through local time in both directions.
const settingsByMode = {
  date: {
    icon: 'calendar-outline',
    placeholder: 'Add date',
    valueFormat: 'YYYY-MM-DD',
    parseValue: (date: string) => dayjs(date).hour(12),
    formatValue: (date: string) => formatDate(date, 'weekday'),
  },
  time: {
    icon: 'time-outline',
    placeholder: 'Add time',
    valueFormat: 'HH:mm',
    parseValue: (time: string) => dayjs(`2000-01-01T${time}`),
    formatValue: formatTimeOfDay,
  },
} as const;

type PickerFieldProps = FieldProps & {
  value: string | undefined;
  onChange: (value: string) => void;
  onClear?: () => void;
  placeholder?: string;
};

type DateFieldProps = PickerFieldProps & { minDate?: string; maxDate?: string };

/** `value`, `minDate` and `maxDate` are `YYYY-MM-DD`. */
export function DateField(props: DateFieldProps) {
  return <PickerField mode="date" {...props} />;
}

/** `value` is a wall-clock `HH:mm`. */
export function TimeField(props: PickerFieldProps) {
  return <PickerField mode="time" {...props} />;
}

function PickerField({
  mode,
  value,
  onChange,
  minDate,
  maxDate,
  placeholder,
  ...fieldProps
}: DateFieldProps & { mode: 'date' | 'time' }) {
  const { datePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  const settings = settingsByMode[mode];
  const initialValue = value || minDate;

  return (
    <View>
      <SelectField
        icon={settings.icon}
        valueText={value ? settings.formatValue(value) : undefined}
        placeholder={placeholder ?? settings.placeholder}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        {...fieldProps}
      />
      <datePicker.Modal
        isVisible={isOpen}
        mode={mode}
        value={(initialValue ? settings.parseValue(initialValue) : dayjs().startOf('hour')).toDate()}
        minimumDate={minDate ? dayjs(minDate).toDate() : undefined}
        maximumDate={maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined}
        onConfirm={(date) => {
          setIsOpen(false);
          onChange(dayjs(date).format(settings.valueFormat));
        }}
        onCancel={() => setIsOpen(false)}
      />
    </View>
  );
}
