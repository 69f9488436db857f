import { listStayRequests } from '@/api/generated';

import { findPlace, publishListing } from '../../dev/fixtures/listings';
import { createMember } from '../../dev/fixtures/members';
import { publishTravelPlan } from '../../dev/fixtures/posts';
import { saveProfile } from '../../dev/fixtures/profiles';
import { expect, test } from '../support/test';

/** Returns a member who lives in `city` and has an open listing there. */
async function createHost(name: string, city: string) {
  const host = await createMember(name);
  const { id: placeId, lat, lng } = await findPlace(host, city);
  await saveProfile(host, { placeId });
  await publishListing(host, { title: `Garden room in ${city}`, placeId, lat, lng });
  return host;
}

test('a travel plan shows its author the homes, fellows and travellers there', async ({ openApp }) => {
  const traveller = await createMember('Priya Shah');
  await createHost('Aline Uwase', 'Kigali');
  await publishTravelPlan(await createMember('Tom Visser'), { city: 'Kigali', fromDay: 33, toDay: 36 });
  const plan = await publishTravelPlan(traveller, { city: 'Kigali', fromDay: 30, toDay: 34 });

  const page = await openApp(traveller, `/posts/${plan.id}`);

  await expect(page.getByRole('button', { name: 'Garden room in Kigali' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Tom Visser' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Aline Uwase' })).toBeVisible();
});

test('a host’s offer opens as a request for the plan’s dates', async ({ openApp }) => {
  const [traveller, host] = await Promise.all([createMember('Priya Shah'), createHost('Awa Diop', 'Dakar')]);
  const plan = await publishTravelPlan(traveller, { city: 'Dakar', fromDay: 30, toDay: 34 });

  const hostPage = await openApp(host, `/posts/${plan.id}`);
  await hostPage.getByRole('button', { name: 'Offer your place' }).tap();
  await hostPage.getByRole('textbox', { name: 'Note' }).fill('We’re ten minutes from the forum.');
  await hostPage.getByRole('button', { name: 'Send offer' }).tap();
  await expect(hostPage.getByText('Offer sent')).toBeVisible();

  const page = await openApp(traveller, `/posts/${plan.id}`);
  await expect(page.getByText('We’re ten minutes from the forum.')).toBeVisible();
  await page.getByRole('button', { name: 'Request this stay' }).tap();
  await page.getByRole('textbox', { name: 'Message to Awa' }).fill('Thank you, Awa. I would love to stay.');
  await page.getByRole('button', { name: 'Send request' }).tap();

  await expect(page).toHaveURL(/\/requests\//);
  const { data } = await listStayRequests({ client: host.client, query: { role: 'host' } });
  expect(data.items).toMatchObject([
    { status: 'pending', checkIn: plan.travelFrom, checkOut: plan.travelTo },
  ]);
});
