import { buildEvent, buildTravelPlan } from '@/testing/post-builders';

import { buildFormValues, buildPostInput, postFormSchema, type PostFormValues } from './post-form';

const eventValues = buildFormValues(buildEvent());

describe('postFormSchema', () => {
  test.each<[string, PostFormValues, string[]]>([
    ['an empty event', buildFormValues({ kind: 'event' }), ['title', 'place', 'startDate', 'startTime']],
    ['an empty travel plan', buildFormValues({ kind: 'travel' }), ['title', 'place', 'travelDates']],
    ['an end before the start', { ...eventValues, endTime: '01:00' }, ['endTime']],
    ['an end date without a time', { ...eventValues, endDate: '2099-07-11' }, ['endTime']],
    ['an end after midnight', { ...eventValues, endDate: '2099-07-11', endTime: '01:00' }, []],
  ])('names the invalid fields of %s', (_, values, expectedFields) => {
    const issues = postFormSchema.safeParse(values).error?.issues ?? [];

    expect(issues.map(({ path }) => path[0])).toEqual(expectedFields);
  });
});

describe('buildPostInput', () => {
  test.each(['2099-07-10T22:00', '2099-07-12T09:00', undefined])(
    'keeps an unedited end of %s',
    (eventEndLocal) => {
      const input = buildPostInput(buildFormValues(buildEvent({ eventEndLocal })), []);

      expect(input).toMatchObject({ eventStartLocal: '2099-07-10T19:00', eventEndLocal });
    },
  );

  test('omits what was entered for another kind', () => {
    const input = buildPostInput({ ...buildFormValues(buildTravelPlan()), kind: 'question' }, []);

    expect(Object.keys(input)).toEqual(['kind', 'title', 'body', 'visibility', 'photoKeys']);
  });
});
