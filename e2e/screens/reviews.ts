import { listStayRequests } from '@/api/generated';

import type { MemberSession } from '../../dev/fixtures/members';
import { defineScreens } from '../support/screens';

function createFormPathFinder({ isReviewable }: { isReviewable: boolean }) {
  return async ({ client }: MemberSession) => {
    const { data } = await listStayRequests({ client, query: { role: 'guest' } });
    const request = data.items.find(
      ({ status, task }) => status === 'completed' && (task === 'review') === isReviewable,
    );
    return `/requests/${request?.id}/review`;
  };
}

const findFormPath = createFormPathFinder({ isReviewable: true });

async function getOwnReviewsPath({ id }: MemberSession) {
  return `/reviews?memberId=${id}`;
}

defineScreens('reviews', [
  {
    name: 'form',
    member: 'amara',
    path: findFormPath,
    states: ['loading', 'error', 'offline', 'unavailable'],
  },
  {
    name: 'form-filled',
    member: 'amara',
    path: findFormPath,
    prepare: async (page) => {
      await page.getByRole('radio', { name: /^5 stars/ }).click();
      await page
        .getByRole('textbox', { name: 'Your review' })
        .fill('We ate outside every evening, and Thandiwe knew just which trail to send me up.');
    },
  },
  {
    name: 'form-invalid',
    member: 'amara',
    path: findFormPath,
    prepare: (page) => page.getByRole('button', { name: 'Post review' }).click(),
  },
  { name: 'form-reviewed', member: 'amara', path: createFormPathFinder({ isReviewable: false }) },
  {
    name: 'list',
    member: 'ines',
    path: getOwnReviewsPath,
    states: ['loading', 'error', 'offline', 'unavailable'],
  },
  { name: 'list-empty', member: 'noah', path: getOwnReviewsPath },
]);
