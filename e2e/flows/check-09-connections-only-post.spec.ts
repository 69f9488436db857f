import { createHttpClient } from '../../dev/fixtures/api';
import { connectMembers } from '../../dev/fixtures/chat';
import { uploadPhoto } from '../../dev/fixtures/listings';
import { createMember } from '../../dev/fixtures/members';
import { publishPost } from '../../dev/fixtures/posts';
import { swipeScreen } from '../support/gestures';
import { expect, test } from '../support/test';

async function publishConnectionsOnlyPost() {
  const author = await createMember('Mateo Rojas');
  const photoKeys = [await uploadPhoto(author), await uploadPhoto(author), await uploadPhoto(author)];
  const post = await publishPost(author, { title: 'Our new flat', visibility: 'connections', photoKeys });
  return { author, post };
}

test('check 9: a connection swipes through all three photos full screen', async ({ openApp }) => {
  const { author, post } = await publishConnectionsOnlyPost();
  const connection = await createMember('Priya Shah');
  await connectMembers(author, connection);
  const page = await openApp(connection, '/community');

  await page
    .getByRole('article')
    .filter({ hasText: post.title })
    .getByRole('button', { name: 'Photo 1 of 3' })
    .tap();

  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });
  await expect(viewer.getByText('1 / 3')).toBeVisible();
  for (const position of [2, 3]) {
    await swipeScreen(page, { x: 340, y: 420 }, { x: 40, y: 420 });
    await expect(viewer.getByText(`${position} / 3`)).toBeVisible();
    await expect(viewer.getByRole('img', { name: `Photo ${position} of 3` })).toBeInViewport({ ratio: 0.99 });
  }
});

test('check 9: an unconnected member does not see the post in the feed', async ({ openApp }) => {
  const { author, post } = await publishConnectionsOnlyPost();
  const publicPost = await publishPost(author, { title: 'Greetings from Bogotá' });

  const page = await openApp(await createMember('Tom Visser'), '/community');

  await expect(page.getByText(publicPost.title)).toBeVisible();
  await expect(page.getByText(post.title)).toHaveCount(0);
});

test('check 9: an unconnected member gets 404 for the post, its replies and its photos', async ({
  openApp,
}) => {
  const { post } = await publishConnectionsOnlyPost();
  const stranger = await createMember('Tom Visser');

  const page = await openApp(stranger, `/posts/${post.id}`);

  await expect(page.getByText('No longer available')).toBeVisible();
  const photoPaths = post.photoKeys.map((key) => `/media/${key}`);
  for (const path of [`/posts/${post.id}`, `/posts/${post.id}/replies`, ...photoPaths]) {
    const response = await createHttpClient(stranger.token).get(path, { validateStatus: null });
    expect(response.status, path).toBe(404);
  }
});
