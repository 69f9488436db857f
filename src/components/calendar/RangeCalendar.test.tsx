import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/testing';

import { RangeCalendar } from './RangeCalendar';

const rules = { minDate: '2027-03-01', availableNights: [{ start: '2027-05-12', end: '2027-05-26' }] };

test('the calendar opens on the month of the first available night', () => {
  renderScreen(() => <RangeCalendar {...rules} />);
  expect(screen.getByRole('heading', { name: 'May 2027' })).toBeOnTheScreen();
});

test('the next month button shows the days of that month', () => {
  renderScreen(() => <RangeCalendar {...rules} />);
  fireEvent.press(screen.getByRole('button', { name: 'Next month' }));
  expect(screen.getByTestId('day-2027-06-15')).toBeOnTheScreen();
});

test('an unavailable day is disabled', () => {
  renderScreen(() => <RangeCalendar {...rules} onChange={jest.fn()} />);
  expect(screen.getByTestId('day-2027-05-11')).toBeDisabled();
});

test('a tap after check-in reports the whole range', () => {
  const onChange = jest.fn();
  renderScreen(() => <RangeCalendar {...rules} value={{ start: '2027-05-12' }} onChange={onChange} />);
  fireEvent.press(screen.getByTestId('day-2027-05-15'));
  expect(onChange).toHaveBeenCalledWith({ start: '2027-05-12', end: '2027-05-15' });
});

test('a check-out-only day explains why it cannot start a stay', () => {
  renderScreen(() => <RangeCalendar {...rules} onChange={jest.fn()} />);
  fireEvent.press(screen.getByTestId('day-2027-05-27'));
  expect(screen.getByText(/is for check-out only/)).toBeOnTheScreen();
});

test('a blocked night inside an open range is labelled as blocked', () => {
  const markedRanges = [
    { start: '2027-03-01', end: '2027-03-31', kind: 'open' },
    { start: '2027-03-10', end: '2027-03-12', kind: 'blocked' },
  ] as const;
  renderScreen(() => <RangeCalendar minDate="2027-03-01" markedRanges={markedRanges} />);
  expect(screen.getByTestId('day-2027-03-11')).toHaveAccessibleName(/blocked/);
});
