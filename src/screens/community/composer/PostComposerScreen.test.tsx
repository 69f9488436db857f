import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies, renderScreen } from '@/testing';
import { berlin, buildPost, buildPostDetail } from '@/testing/post-builders';

import { PostComposerScreen } from './PostComposerScreen';

test('shares a travel plan that the route prefilled', async () => {
  const params = { kind: 'travel', placeId: berlin.id, travelFrom: '2099-05-03', travelTo: '2099-05-07' };
  apiMock.onGet(`/places/${berlin.id}`).reply(200, berlin);
  apiMock.onPost('/posts').reply(201, buildPost());
  const { onNavigate } = renderScreen(PostComposerScreen, { params });

  fireEvent.press(await screen.findByRole('button', { name: 'Share travel plan' }));

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('PostDetail', { postId: 'post-id' }));
  expect(getRequestBodies('post', '/posts')).toMatchObject([{ ...params, title: 'Visiting Berlin' }]);
});

test('reports a missing title and a missing place together', async () => {
  renderScreen(PostComposerScreen, { params: { kind: 'event' } });

  fireEvent.press(screen.getByRole('button', { name: 'Share event' }));

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  expect(screen.getByText('Choose where it takes place.')).toBeOnTheScreen();
});

test('repeats the same request after a failure', async () => {
  apiMock.onPost('/posts').networkErrorOnce().onPost('/posts').reply(201, buildPost());
  const { onNavigate } = renderScreen(PostComposerScreen);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Hello');
  fireEvent.press(screen.getByRole('button', { name: 'Share post' }));
  await screen.findByText(/We can’t reach Porchlight/);

  fireEvent.press(await screen.findByRole('button', { name: 'Share post', busy: false }));

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  const [firstBody, retryBody] = getRequestBodies('post', '/posts');
  expect(retryBody).toEqual(firstBody);
});

test('cannot be submitted offline', async () => {
  onlineManager.setOnline(false);

  renderScreen(PostComposerScreen);

  expect(await screen.findByRole('button', { name: 'You’re offline' })).toBeDisabled();
});

test('tells a member with a hidden city that the post shows its own', async () => {
  renderScreen(PostComposerScreen, { params: { kind: 'event' }, viewer: { showLocation: false } });

  expect(await screen.findByText(/Your profile hides your city/)).toBeOnTheScreen();
});

test('disables wider visibility once a connection has replied', async () => {
  const detail = buildPostDetail(buildPost({ visibility: 'connections' }), { visibilityLocked: true });
  apiMock.onGet('/posts/post-id').reply(200, detail);

  renderScreen(PostComposerScreen, { params: { postId: 'post-id' } });

  expect(await screen.findByRole('radio', { name: 'All members' })).toBeDisabled();
});
