import { screen } from '@testing-library/react-native';

import type { ReviewPage } from '@/api/generated';
import { apiMock, buildMemberSummary, renderScreen } from '@/testing';

import { ReviewsScreen } from './ReviewsScreen';

const page: ReviewPage = {
  subjectName: 'Garden room in Graça',
  rating: { mean: 5, count: 1 },
  items: [
    {
      id: 'review-id',
      author: buildMemberSummary(),
      authorRole: 'guest',
      rating: 5,
      text: 'Felt at home within an hour.',
      createdAt: '2027-01-05T12:00:00Z',
    },
  ],
};

test.each([
  ['a listing', { listingId: 'garden' }, '/listings/garden/reviews'],
  ['a member', { memberId: 'ines' }, '/members/ines/reviews'],
])('shows the mean and the reviews of %s', async (_, params, path) => {
  apiMock.onGet(path).reply(200, page);

  renderScreen(ReviewsScreen, { params });

  expect(await screen.findByText('Felt at home within an hour.')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Rated 5.0 out of 5' })).toBeOnTheScreen();
});
