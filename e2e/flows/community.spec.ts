import { createMember } from '../../dev/fixtures/members';
import { publishPost, replyToPost } from '../../dev/fixtures/posts';
import { renderPicture } from '../../dev/seed/artwork';
import { expect, test } from '../support/test';

test('a new question with a photo appears in the feed', async ({ openApp }) => {
  const page = await openApp(await createMember('Kwame Boateng'), '/community');
  await page.getByRole('radio', { name: 'Questions' }).tap();

  await page.getByRole('button', { name: 'New post' }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Does anyone know this dish?');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photos' }).tap();
  const photo = { name: 'dish.jpg', mimeType: 'image/jpeg', buffer: await renderPicture('dinner-1') };
  await (await fileChooser).setFiles(photo);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Share question' }).tap();
  await page.getByRole('button', { name: 'Back' }).tap();

  const card = page.getByRole('article').filter({ hasText: 'Does anyone know this dish?' });
  await expect(card.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
});

test('a reply is counted in the feed after going back', async ({ openApp }) => {
  const post = await publishPost(await createMember('Femke de Vries'), {
    kind: 'opportunity',
    title: 'Grant for river cities',
  });
  const page = await openApp(await createMember('Priya Shah'), '/community');
  await page.getByRole('radio', { name: 'Opportunities' }).tap();
  await page.getByText(post.title).tap();

  await page.getByRole('textbox', { name: 'Write a reply' }).fill('Does Mumbai qualify?');
  await page.getByRole('button', { name: 'Send reply' }).tap();
  await expect(page.getByRole('heading', { name: '1 reply' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();

  await expect(page.getByRole('article').filter({ hasText: post.title })).toContainText('1 reply');
});

test('a member edits their reply', async ({ openApp }) => {
  const member = await createMember('Priya Shah');
  const post = await publishPost(await createMember('Mateo Rojas'));
  await replyToPost(member, post.id, 'See you on Monday.');
  const page = await openApp(member, `/posts/${post.id}`);

  await page.getByRole('button', { name: 'Options for Priya Shah’s reply' }).tap();
  await page.getByRole('button', { name: 'Edit reply' }).tap();
  await page.getByRole('textbox', { name: 'Your reply' }).fill('See you on Tuesday.');
  await page.getByRole('button', { name: 'Save changes' }).tap();

  await expect(page.getByText('Edited')).toBeVisible();
  await expect(page.getByText('See you on Tuesday.')).toBeVisible();
});

test('a reply appears while the author has the post open', async ({ openApp }) => {
  const [author, fellow] = await Promise.all([createMember('Mateo Rojas'), createMember('Priya Shah')]);
  const post = await publishPost(author);
  const page = await openApp(author, `/posts/${post.id}`);
  await page.getByText('No replies yet').waitFor();

  await replyToPost(fellow, post.id, 'Thank you for the notes.');

  await expect(page.getByText('Thank you for the notes.')).toBeVisible();
});
