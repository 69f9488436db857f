import {
  getDayAvailability,
  getRangePosition,
  selectDate,
  type DateSelection,
  type SelectionRules,
} from './range-selection';

function selectDates(dates: string[], rules: SelectionRules = {}) {
  return dates.reduce<DateSelection>((selection, date) => selectDate(selection, date, rules), {});
}

describe('with the nights of 1–9 and 13–20 August available', () => {
  const rules = {
    availableNights: [
      { start: '2027-08-01', end: '2027-08-09' },
      { start: '2027-08-13', end: '2027-08-20' },
    ],
  };

  test.each([
    ['the first tap selects check-in', ['2027-08-02'], { start: '2027-08-02' }],
    [
      'a later day becomes check-out',
      ['2027-08-02', '2027-08-05'],
      { start: '2027-08-02', end: '2027-08-05' },
    ],
    ['an earlier day replaces check-in', ['2027-08-05', '2027-08-02'], { start: '2027-08-02' }],
    ['tapping check-in again clears it', ['2027-08-02', '2027-08-02'], {}],
    ['a third tap starts a new range', ['2027-08-02', '2027-08-05', '2027-08-07'], { start: '2027-08-07' }],
    [
      'the day after the last night can be check-out',
      ['2027-08-08', '2027-08-10'],
      { start: '2027-08-08', end: '2027-08-10' },
    ],
    ['the day after the last night cannot be check-in', ['2027-08-10'], {}],
    ['an unavailable day is ignored', ['2027-08-09', '2027-08-11'], { start: '2027-08-09' }],
    [
      'a day beyond unavailable nights starts a new range',
      ['2027-08-08', '2027-08-14'],
      { start: '2027-08-14' },
    ],
  ])('%s', (_name, dates, expected) => {
    expect(selectDates(dates, rules)).toEqual(expected);
  });

  test.each([
    ['2027-08-09', 'available'],
    ['2027-08-10', 'checkOutOnly'],
    ['2027-08-11', 'unavailable'],
  ])('%s is %s', (date, expected) => {
    expect(getDayAvailability(date, rules)).toBe(expected);
  });
});

test('a stay may span adjacent ranges', () => {
  const availableNights = [
    { start: '2027-08-01', end: '2027-08-03' },
    { start: '2027-08-04', end: '2027-08-09' },
  ];
  expect(selectDates(['2027-08-02', '2027-08-06'], { availableNights }).end).toBe('2027-08-06');
});

test('a stay of exactly maxNights is selectable', () => {
  expect(selectDates(['2027-08-01', '2027-08-04'], { maxNights: 3 }).end).toBe('2027-08-04');
});

test('a day beyond maxNights starts a new range', () => {
  expect(selectDates(['2027-08-01', '2027-08-05'], { maxNights: 3 })).toEqual({ start: '2027-08-05' });
});

test.each(['2027-07-31', '2027-09-01'])('%s is ignored when the bounds are August', (date) => {
  expect(selectDates([date], { minDate: '2027-08-01', maxDate: '2027-08-31' })).toEqual({});
});

test('an inclusive range may be a single day', () => {
  expect(selectDates(['2027-08-02', '2027-08-02'], { mode: 'inclusive' })).toEqual({
    start: '2027-08-02',
    end: '2027-08-02',
  });
});

test.each([
  ['2027-08-01', undefined],
  ['2027-08-02', 'start'],
  ['2027-08-03', 'middle'],
  ['2027-08-04', 'end'],
])('the position of %s in 2–4 August is %s', (date, expected) => {
  expect(getRangePosition({ start: '2027-08-02', end: '2027-08-04' }, date)).toBe(expected);
});
