import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { StayRequest } from '@/api/generated';
import { formatDate } from '@/lib/format';
import { apiMock, buildErrorBody, getRequestBodies, renderScreen } from '@/testing';
import { buildStayRequest } from '@/testing/stay-builders';

import { ReviewFormScreen } from './ReviewFormScreen';

const REVIEWS_PATH = '/requests/request-id/reviews';

function renderForm(overrides: Partial<StayRequest> = {}) {
  const request = buildStayRequest({ status: 'completed', actions: ['review'], ...overrides });
  apiMock.onGet('/requests/request-id').reply(200, request);
  return renderScreen(ReviewFormScreen, { params: { requestId: 'request-id' } });
}

async function submitReview({ rating, text }: { rating?: number; text: string }) {
  fireEvent.changeText(await screen.findByLabelText('Your review'), text);
  if (rating) fireEvent.press(screen.getByRole('radio', { name: new RegExp(`^${rating} star`) }));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Post review' })));
}

test('has the same title before and after the request loads', async () => {
  renderForm();
  expect(screen.getByRole('heading', { name: 'Leave a review' })).toBeOnTheScreen();

  await screen.findByRole('button', { name: 'Post review' });

  expect(screen.getByRole('heading', { name: 'Leave a review' })).toBeOnTheScreen();
});

test('shows the deadline', async () => {
  renderForm({ lastReviewDate: '2099-04-14' });

  expect(await screen.findByText(`Open until ${formatDate('2099-04-14', 'long')}`)).toBeOnTheScreen();
});

test('posts the rating and the text, then closes', async () => {
  const review = { rating: 4, text: 'A lovely, quiet stay.' };
  apiMock.onPost(REVIEWS_PATH).reply(201, review);
  const { getRouteName } = renderForm();

  await submitReview(review);

  await waitFor(() => expect(getRouteName()).toBe('Previous'));
  expect(getRequestBodies('post', REVIEWS_PATH)).toEqual([review]);
});

test.each([
  ['no rating', { text: 'A lovely, quiet stay.' }, 'Choose from 1 to 5 stars.'],
  ['9 characters and a space', { rating: 5, text: 'Very nice ' }, /at least 10/],
])('sends nothing with %s', async (_, review, expectedMessage) => {
  renderForm();

  await submitReview(review);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getRequestBodies('post', REVIEWS_PATH)).toEqual([]);
});

test('keeps the text when the server refuses the review', async () => {
  apiMock.onPost(REVIEWS_PATH).reply(409, buildErrorBody('review_window_closed'));
  renderForm();

  await submitReview({ rating: 5, text: 'A lovely, quiet stay.' });

  expect(await screen.findByText(/Reviews close 30 days after a stay/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your review')).toHaveDisplayValue('A lovely, quiet stay.');
});

test('shows no form when the request has no review action', async () => {
  renderForm({ actions: [] });

  expect(await screen.findByText('Reviews are closed for this stay')).toBeOnTheScreen();
});
