import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, renderScreen } from '@/testing';
import { buildEvent, buildPost } from '@/testing/post-builders';

import { CommunityScreen } from './CommunityScreen';

test('opens a post from its card', async () => {
  apiMock.onGet('/posts').reply(200, { items: [buildPost()] });
  const { onNavigate } = renderScreen(CommunityScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'Notes from the reunion' }));

  expect(onNavigate).toHaveBeenCalledWith('PostDetail', { postId: 'post-id' });
});

test('offers to create the selected kind when there is none', async () => {
  apiMock.onGet('/posts').reply(200, { items: [buildPost()] });
  apiMock.onGet('/posts?kind=event').reply(200, { items: [] });
  const { onNavigate } = renderScreen(CommunityScreen);

  fireEvent.press(screen.getByRole('radio', { name: 'Events' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Plan an event' }));

  expect(onNavigate).toHaveBeenCalledWith('PostComposer', { kind: 'event' });
});

test('counts the viewer as going before the server answers', async () => {
  apiMock.onGet('/posts').reply(200, { items: [buildEvent({ attendeeCount: 2 })] });
  apiMock.onPut('/posts/post-id/attendance').reply(() => new Promise(() => {}));
  renderScreen(CommunityScreen);

  fireEvent.press(await screen.findByRole('checkbox', { name: 'I’m going' }));

  expect(await screen.findByText(/3 going/)).toBeOnTheScreen();
});

test('reverts attendance that could not be saved', async () => {
  apiMock.onGet('/posts').reply(200, { items: [buildEvent()] });
  apiMock.onPut('/posts/post-id/attendance').networkError();
  renderScreen(CommunityScreen);

  fireEvent.press(await screen.findByRole('checkbox', { name: 'I’m going' }));

  await screen.findByText(/We can’t reach Porchlight/);
  await waitFor(() => expect(screen.getByRole('checkbox', { name: 'I’m going' })).not.toBeChecked());
});

test('offers no attendance for an event that has ended', async () => {
  apiMock.onGet('/posts').reply(200, { items: [buildEvent({ ended: true })] });
  renderScreen(CommunityScreen);

  expect(await screen.findByText('Ended')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});
