import { getPost } from '@/api/generated';

import { findPlace, publishListing } from '../../dev/fixtures/listings';
import { createMember } from '../../dev/fixtures/members';
import { attendEvent, publishEvent } from '../../dev/fixtures/posts';
import { expect, test } from '../support/test';

async function publishAttendedEvent() {
  const [author, attendee] = await Promise.all([createMember('Mateo Rojas'), createMember('Priya Shah')]);
  const event = await publishEvent(
    author,
    { city: 'Tallinn', day: 20, startTime: '19:00' },
    { title: 'Riverside dinner' },
  );
  await attendEvent(attendee, event.id);
  return { author, attendee, event, path: `/posts/${event.id}` };
}

test('an event entered on a New York device keeps its Berlin time', async ({ openApp }) => {
  const author = await createMember('Maya Goldberg');
  const date = `${new Date().getFullYear() + 1}-07-10`;
  const page = await openApp(author, '/post-composer?kind=event', { timezoneId: 'America/New_York' });

  await page.getByRole('textbox', { name: 'Title' }).fill('Summer dinner');
  await page.getByRole('button', { name: /^City,/ }).tap();
  await page.getByRole('searchbox', { name: 'Search cities and towns' }).fill('Berlin');
  await page
    .getByRole('button', { name: /^Berlin, .*Germany/ })
    .first()
    .tap();
  await page.getByRole('button', { name: /^Date,/ }).tap();
  await page.getByLabel('Date', { exact: true }).fill(date);
  await page.getByRole('button', { name: 'Confirm' }).tap();
  await page.getByRole('button', { name: /^Start time,/ }).tap();
  await page.getByLabel('Time', { exact: true }).fill('19:00');
  await page.getByRole('button', { name: 'Confirm' }).tap();
  await page.getByRole('button', { name: 'Share event' }).tap();

  await expect(page.getByText(/10 Jul.*, 19:00 Berlin time/)).toBeVisible();
  const postId = new URL(page.url()).pathname.replace('/posts/', '');
  const { data } = await getPost({ client: author.client, path: { postId } });
  expect(data.post.eventStart).toBe(`${date}T17:00:00Z`);
});

test('a member says they are going and sees who else is', async ({ openApp }) => {
  const { path } = await publishAttendedEvent();
  const page = await openApp(await createMember('Tom Visser'), path);

  await page.getByRole('checkbox', { name: 'I’m going' }).tap();
  await page.getByRole('button', { name: '2 going' }).tap();

  await expect(page.getByRole('button', { name: 'Priya Shah' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Tom Visser' })).toBeVisible();
});

test('an event is added to the calendar at its start time', async ({ openApp }) => {
  const { attendee, event, path } = await publishAttendedEvent();
  const page = await openApp(attendee, path);
  const calendarEntry = page.waitForEvent('console', (message) =>
    message.text().startsWith('Calendar event'),
  );

  await page.getByRole('button', { name: 'Add to calendar' }).tap();

  expect((await calendarEntry).text()).toContain(`"start":"${event.eventStart}"`);
});

test('an event leads to the stays near it', async ({ openApp }) => {
  const { author, attendee, path } = await publishAttendedEvent();
  const { id: placeId, lat, lng } = await findPlace(author, 'Tallinn');
  await publishListing(author, { title: 'Attic below the castle', placeId, lat, lng });
  const page = await openApp(attendee, path);

  await page.getByRole('button', { name: 'Find a stay in Tallinn' }).tap();

  await expect(page.getByRole('button', { name: /Sleeps/ })).toHaveText([/Attic below the castle/]);
});

test('an attendee can tell which event was cancelled', async ({ openApp }) => {
  const { author, attendee, path } = await publishAttendedEvent();
  const authorPage = await openApp(author, path);

  await authorPage.getByRole('button', { name: 'Post options' }).tap();
  await authorPage.getByRole('button', { name: 'Delete event' }).tap();
  await authorPage.getByRole('button', { name: 'Delete', exact: true }).tap();
  await expect(authorPage.getByText('Event deleted.')).toBeVisible();

  const attendeePage = await openApp(attendee, path);
  await expect(attendeePage.getByText('Cancelled', { exact: true })).toBeVisible();
  await expect(attendeePage.getByRole('heading', { name: 'Riverside dinner' })).toBeVisible();
});
