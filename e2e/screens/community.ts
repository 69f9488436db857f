import type { Page } from '@playwright/test';

import { listNotifications } from '@/api/generated';

import type { MemberSession } from '../../dev/fixtures/members';
import { defineScreens } from '../support/screens';
import { buildPostPath } from '../support/seed-posts';

function pressButtons(...names: string[]) {
  return async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name }).first().click();
  };
}

/** A cancelled event is not in the feed. Its attendees reach it from their notification. */
async function findCancelledEventPath({ client }: MemberSession) {
  const { data } = await listNotifications({ client, query: { limit: 50 } });
  const notification = data.items.find(({ type }) => type === 'event_cancelled');
  if (!notification) throw new Error('the member has no event_cancelled notification');
  return notification.path;
}

const scrollToVisibility = (page: Page) =>
  page.getByRole('radio', { name: 'Connections only' }).evaluate((element) => element.scrollIntoView());

defineScreens('community', [
  { name: 'feed', member: 'amara', path: '/community', states: ['loading', 'error', 'offline'] },
  ...['Posts', 'Questions', 'Opportunities', 'Events', 'Travel plans'].map((label) => ({
    name: `feed-${label.toLowerCase().replace(' ', '-')}`,
    member: 'amara',
    path: '/community',
    prepare: (page: Page) => page.getByRole('radio', { name: label }).click(),
  })),
  {
    name: 'feed-empty',
    member: 'amara',
    path: '/community',
    async prepare(page) {
      await page.route('**/posts?*', (route) => route.fulfill({ json: { items: [] } }));
      await page.getByRole('radio', { name: 'Questions' }).click();
      await page.getByText('No questions yet').waitFor();
    },
  },
  { name: 'photo-viewer', member: 'amara', path: '/community', prepare: pressButtons('Photo 2 of 3') },
  {
    name: 'post',
    member: 'amara',
    path: buildPostPath('retreatPhotos'),
    states: ['loading', 'error', 'offline', 'unavailable'],
  },
  { name: 'question', member: 'amara', path: buildPostPath('translatorQuestion') },
  { name: 'opportunity', member: 'amara', path: buildPostPath('researchGrants') },
  { name: 'event', member: 'amara', path: buildPostPath('lisbonDinner') },
  { name: 'event-attending', member: 'amara', path: buildPostPath('tokyoWalk') },
  { name: 'event-ended', member: 'amara', path: buildPostPath('amsterdamPicnic') },
  { name: 'event-cancelled', member: 'amara', path: findCancelledEventPath },
  {
    name: 'event-deletion',
    member: 'ines',
    path: buildPostPath('lisbonDinner'),
    prepare: pressButtons('Post options', 'Delete event'),
  },
  {
    name: 'attendees',
    member: 'amara',
    path: buildPostPath('lisbonDinner', '/posts/:postId/attendees'),
    states: ['loading', 'error', 'unavailable'],
  },
  {
    name: 'reply-editor',
    member: 'amara',
    path: buildPostPath('movingNews'),
    prepare: pressButtons('Options for Amara', 'Edit reply'),
  },
  { name: 'composer', member: 'amara', path: '/post-composer', states: ['offline'] },
  {
    name: 'composer-event-errors',
    member: 'amara',
    path: '/post-composer?kind=event',
    prepare: pressButtons('Share event'),
  },
  { name: 'composer-hidden-city', member: 'farah', path: '/post-composer?kind=travel&placeId=2267057' },
  {
    name: 'composer-edit-event',
    member: 'ines',
    path: buildPostPath('lisbonDinner', '/post-composer?postId=:postId'),
    states: ['loading', 'unavailable'],
  },
  {
    name: 'composer-edit-photos',
    member: 'ines',
    path: buildPostPath('lisbonDinner', '/post-composer?postId=:postId'),
    prepare: scrollToVisibility,
  },
  {
    name: 'composer-locked-visibility',
    member: 'daniel',
    path: buildPostPath('movingNews', '/post-composer?postId=:postId'),
    prepare: scrollToVisibility,
  },
]);
