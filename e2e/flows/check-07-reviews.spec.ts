import dayjs from 'dayjs';

import { createReview } from '@/api/generated';

import { publishListing } from '../../dev/fixtures/listings';
import { createMember } from '../../dev/fixtures/members';
import { getRelativeDate, runAtTime, runPeriodicJobs } from '../../dev/fixtures/server';
import { createAcceptedStay } from '../../dev/fixtures/stays';
import { expect, test } from '../support/test';

test('check 7: a guest reviews a completed stay once, and the review shows on the listing', async ({
  openApp,
}) => {
  const text = 'Felt at home within an hour.';
  const host = await createMember('Helena Brandt');
  const guest = await createMember('Omar Sayed');
  const listing = await publishListing(host);
  const stay = await runAtTime(dayjs().subtract(10, 'day'), () =>
    createAcceptedStay(host, guest, listing.id, {
      checkIn: getRelativeDate(-4),
      checkOut: getRelativeDate(-1),
    }),
  );
  await runAtTime(dayjs(`${getRelativeDate(0)}T12:00:00Z`), runPeriodicJobs);

  const page = await openApp(guest, `/requests/${stay.id}`);
  await page.getByRole('button', { name: 'Leave a review', exact: true }).click();
  await page.getByRole('radio', { name: /^4 stars/ }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill(text);
  await page.getByRole('button', { name: 'Post review' }).click();
  await expect(page.getByRole('img', { name: 'Rated 4 out of 5' })).toBeVisible();

  await page.goto(`/listings/${listing.id}`);
  await expect(page.getByText(text)).toBeVisible();
  await expect(page.getByRole('img', { name: /Rated 4\.0 out of 5/ }).first()).toBeVisible();

  const secondDevice = await openApp(guest, `/requests/${stay.id}/review`);
  await expect(secondDevice.getByText('You have already reviewed this stay.')).toBeVisible();
  const secondAttempt = createReview({
    client: guest.client,
    path: { requestId: stay.id },
    body: { rating: 5, text },
  });
  await expect(secondAttempt).rejects.toThrow(/already_reviewed/);
});
