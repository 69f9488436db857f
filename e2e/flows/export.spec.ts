import { readFile } from 'node:fs/promises';

import { uploadPhoto } from '../../dev/fixtures/listings';
import { createMember } from '../../dev/fixtures/members';
import { expect, test } from '../support/test';

test('a member exports an archive with their photo', async ({ openApp }) => {
  const member = await createMember('Ezra Exporter');
  const photoKey = await uploadPhoto(member);
  const page = await openApp(member, '/export-data');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export and share' }).click(),
  ]);

  // A ZIP archive stores its file names uncompressed.
  expect((await readFile(await download.path())).includes(`photos/${photoKey}.jpg`)).toBe(true);
});
