import dayjs from 'dayjs';

import { buildStayRequest } from '@/testing/stay-builders';

import { buildTimelineSteps } from './timeline-steps';

test('a request that expires at midnight is due on the day that ends', () => {
  const request = buildStayRequest({ expiresAt: dayjs('2099-01-15T00:00').toISOString() });

  const answerStep = buildTimelineSteps(request).find(({ title }) => title.endsWith('answers'));

  expect(answerStep?.detail).toMatch(/\b14\b/);
});
