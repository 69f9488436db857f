import { buildEvent } from '@/testing/post-builders';

import { formatEventTime, getEventStayDates } from './event-time';

describe('formatEventTime', () => {
  test.each([
    ['no end', undefined, 'Fri, Jul 10, 2099, 19:00 Berlin time'],
    ['an end on the same day', '2099-07-10T22:30', 'Fri, Jul 10, 2099, 19:00–22:30 Berlin time'],
    [
      'an end on a later day',
      '2099-07-12T09:00',
      'Fri, Jul 10, 2099, 19:00 – Sun, Jul 12, 2099, 09:00 Berlin time',
    ],
  ])('formats an event with %s', (_, eventEndLocal, expected) => {
    expect(formatEventTime(buildEvent({ eventEndLocal }))).toBe(expected);
  });
});

describe('getEventStayDates', () => {
  test('covers the night of a one-day event', () => {
    expect(getEventStayDates(buildEvent(), '2099-01-01')).toEqual({
      checkIn: '2099-07-10',
      checkOut: '2099-07-11',
    });
  });

  test('leaves out the days that have passed', () => {
    const event = buildEvent({ eventEndLocal: '2099-07-13T17:00' });

    expect(getEventStayDates(event, '2099-07-12')).toEqual({ checkIn: '2099-07-12', checkOut: '2099-07-14' });
  });
});
