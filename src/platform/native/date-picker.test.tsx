import { render } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { datePicker } from './date-picker';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));

test.each(['date', 'time'] as const)('opens the system %s picker on the current value', (mode) => {
  const value = new Date(2027, 6, 10, 19);

  render(<datePicker.Modal isVisible mode={mode} value={value} onConfirm={jest.fn()} onCancel={jest.fn()} />);

  expect(jest.mocked(DateTimePickerModal).mock.lastCall?.[0]).toMatchObject({
    isVisible: true,
    mode,
    date: value,
  });
});
