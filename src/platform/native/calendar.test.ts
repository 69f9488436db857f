import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  CalendarDialogResultActions: { saved: 'saved' },
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const stay = { title: 'Hosting Daniel', firstDate: '2027-03-12', lastDate: '2027-03-15' };

function setPlatform(os: 'ios' | 'android', version: string) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('ios', '18.2');
});

test('an all-day event keeps its dates in the device’s time zone', async () => {
  await calendar.addEvent(stay);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Hosting Daniel',
    allDay: true,
    startDate: new Date(2027, 2, 12, 12),
    endDate: new Date(2027, 2, 15, 12),
  });
});

test('a timed event keeps its instants and its time zone', async () => {
  const [start, end] = ['2027-07-10T17:00:00Z', '2027-07-10T19:00:00Z'];

  await calendar.addEvent({ title: 'Dinner', start, end, timeZone: 'Europe/Berlin' });

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Dinner',
    startDate: new Date(start),
    endDate: new Date(end),
    timeZone: 'Europe/Berlin',
  });
});

test('reports a saved event', async () => {
  expect(await calendar.addEvent(stay)).toBe('saved');
});

test.each([
  ['ios', '17.0'],
  ['android', '14'],
] as const)('%s %s opens the form without a permission', async (os, version) => {
  setPlatform(os, version);

  await calendar.addEvent(stay);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('reports a denied permission on iOS 16', async () => {
  setPlatform('ios', '16.7');

  expect(await calendar.addEvent(stay)).toBe('denied');
});
