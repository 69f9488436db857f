import { createHttpClient } from '../../dev/fixtures/api';
import { uploadPhoto } from '../../dev/fixtures/listings';
import { createMember } from '../../dev/fixtures/members';
import { publishPost } from '../../dev/fixtures/posts';
import { expect, test } from '../support/test';

test('check 10: removing one of three photos leaves two', async ({ openApp }) => {
  const author = await createMember('Mateo Rojas');
  const photoKeys = [await uploadPhoto(author), await uploadPhoto(author), await uploadPhoto(author)];
  const post = await publishPost(author, { photoKeys });
  const page = await openApp(author, `/posts/${post.id}`);

  await page.getByRole('button', { name: 'Post options' }).tap();
  await page.getByRole('button', { name: 'Edit post' }).tap();
  await page.getByRole('button', { name: 'Remove photo 2' }).tap();
  await page.getByRole('button', { name: 'Save changes' }).tap();

  await expect(page.getByRole('heading', { name: post.title })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Photo \d of/ })).toHaveCount(2);
  const response = await createHttpClient(author.token).get(`/media/${photoKeys[1]}`, {
    validateStatus: null,
  });
  expect(response.status).toBe(404);
});
