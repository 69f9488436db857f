import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api';
import type { Post, PostDetail } from '@/api/generated';
import { listPostsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { useExploreFilters } from '@/stores/explore';
import { apiMock, buildErrorBody, pressButton, renderScreen } from '@/testing';
import {
  berlin,
  buildEvent,
  buildPost,
  buildPostDetail,
  buildReply,
  viewerSummary,
} from '@/testing/post-builders';

import { PostDetailScreen } from './PostDetailScreen';

const params = { postId: 'post-id' };

function renderPost(post: Post, overrides?: Partial<PostDetail>) {
  apiMock.onGet('/posts/post-id').reply(200, buildPostDetail(post, overrides));
  return renderScreen(PostDetailScreen, { params });
}

test('shows the feed’s copy before the detail has loaded', async () => {
  queryClient.setQueryData(listPostsQueryKey(), { items: [buildPost()] });
  apiMock.onGet('/posts/post-id').reply(() => new Promise(() => {}));

  renderScreen(PostDetailScreen, { params });

  expect(await screen.findByRole('heading', { name: 'Notes from the reunion' })).toBeOnTheScreen();
});

test('drops the feed’s copy when the post is no longer visible', async () => {
  queryClient.setQueryData(listPostsQueryKey(), { items: [buildPost()] });
  apiMock.onGet('/posts/post-id').reply(404, buildErrorBody('not_found'));

  renderScreen(PostDetailScreen, { params });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByText('Notes from the reunion')).toBeNull();
});

test('opens a chat with the author of an opportunity', async () => {
  const post = buildPost({ kind: 'opportunity' });
  const { onNavigate } = renderPost(post);

  await pressButton('Get in touch');

  expect(onNavigate).toHaveBeenCalledWith('Chat', { memberId: post.author.id });
});

test('keeps the text of a reply that could not be sent', async () => {
  apiMock.onPost('/posts/post-id/replies').networkError();
  renderPost(buildPost());
  fireEvent.changeText(await screen.findByLabelText('Write a reply'), 'Lovely evening.');

  await pressButton('Send reply');

  await screen.findByText(/We can’t reach Porchlight/);
  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('Lovely evening.');
});

test('offers to report another member’s reply', async () => {
  const { onNavigate } = renderPost(buildPost(), { replies: { items: [buildReply()] } });

  await pressButton('Options for Inês Carvalho’s reply');
  await pressButton('Report reply');

  expect(onNavigate).toHaveBeenCalledWith('Report', { targetType: 'reply', targetId: 'reply-id' });
});

test('leaves the screen after the author deletes the post', async () => {
  apiMock.onDelete('/posts/post-id').reply(204);
  const { getRouteName } = renderPost(buildPost({ author: viewerSummary }));

  await pressButton('Post options');
  await pressButton('Delete post');
  await pressButton('Delete');

  await waitFor(() => expect(getRouteName()).toBe('Previous'));
});

test('gives an event without an end two hours in the calendar', async () => {
  const { adapters } = renderPost(buildEvent());

  await pressButton('Add to calendar');

  await screen.findByText('Added to your calendar.');
  expect(adapters.calendar.addEvent).toHaveBeenCalledWith(
    expect.objectContaining({ start: '2099-07-10T17:00:00Z', end: '2099-07-10T19:00:00.000Z' }),
  );
});

test('searches stays at the event’s place and date', async () => {
  renderPost(buildEvent());

  await pressButton('Find a stay in Berlin');

  const dates = { checkIn: '2099-07-10', checkOut: '2099-07-11' };
  expect(useExploreFilters.getState()).toMatchObject({ place: berlin, dates });
});

test('takes no reply on a cancelled event', async () => {
  renderPost(buildEvent({ cancelled: true }));

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a reply')).toBeNull();
});
