import dayjs from 'dayjs';

import { publishListing } from '../../dev/fixtures/listings';
import { createMember } from '../../dev/fixtures/members';
import { runAtTime, runPeriodicJobs } from '../../dev/fixtures/server';
import { createPendingRequest } from '../../dev/fixtures/stays';
import { expect, test } from '../support/test';

test('check 6: a request that is 7 days old expires', async ({ openApp }) => {
  const guest = await createMember('Daniel Kim');
  const listing = await publishListing(await createMember('Inês Carvalho'));
  const request = await runAtTime(dayjs().subtract(7 * 24, 'hour'), () =>
    createPendingRequest(guest, listing.id),
  );

  await runPeriodicJobs();

  const page = await openApp(guest, `/requests/${request.id}`);
  await expect(page.getByText('Expired', { exact: true })).toBeVisible();
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('The request expired');
});
