import dayjs from 'dayjs';

import { publishListing } from '../../dev/fixtures/listings';
import { createMember } from '../../dev/fixtures/members';
import { createAcceptedStay } from '../../dev/fixtures/stays';
import { expect, test } from '../support/test';

const nextMonth = dayjs().add(1, 'month').format('YYYY-MM');

test('check 4: a request that overlaps an accepted stay is refused', async ({ openApp }) => {
  const host = await createMember('Inês Carvalho');
  const listing = await publishListing(host, {
    availability: [{ kind: 'open', start: `${nextMonth}-05`, end: `${nextMonth}-25` }],
  });
  const page = await openApp(await createMember('Priya Shah'), `/listings/${listing.id}/request`);
  await page.getByTestId(`day-${nextMonth}-11`).click();
  await page.getByTestId(`day-${nextMonth}-13`).click();
  await page.getByLabel('Message to Inês').fill('I would love to stay for two nights.');
  const competingDates = { checkIn: `${nextMonth}-10`, checkOut: `${nextMonth}-12` };
  await createAcceptedStay(host, await createMember('Daniel Kim'), listing.id, competingDates);

  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByText('dates not available')).toBeVisible();
  await expect(page.getByTestId(`day-${nextMonth}-11`)).toBeDisabled();
  await expect(page.getByLabel('Message to Inês')).toHaveValue('I would love to stay for two nights.');
});
