import { fireEvent, screen } from '@testing-library/react-native';

import type { HostOffer, TravelMatches } from '@/api/generated';
import { apiMock, renderScreen } from '@/testing';
import { buildListingSummary } from '@/testing/listing-builders';
import { buildTravelPlan, viewerSummary } from '@/testing/post-builders';

import { TravelSection } from './TravelSection';

const listing = buildListingSummary();

describe('for the traveller', () => {
  function renderOffers(...offers: Partial<HostOffer>[]) {
    const matches: TravelMatches = {
      offers: offers.map((offer) => ({
        id: 'offer-id',
        listing,
        note: '',
        available: true,
        createdAt: '2027-01-05T12:00:00Z',
        ...offer,
      })),
      listings: [],
      overlappingPlans: [],
      nearbyMembers: [],
      nearbyMemberCount: 0,
    };
    apiMock.onGet('/posts/post-id/matches').reply(200, matches);
    return renderScreen(() => <TravelSection plan={buildTravelPlan({ author: viewerSummary })} />);
  }

  test('opens an offer as a request for the plan’s dates', async () => {
    const { onNavigate } = renderOffers({ available: true });

    fireEvent.press(await screen.findByRole('button', { name: 'Request this stay' }));

    expect(onNavigate).toHaveBeenCalledWith('RequestForm', {
      listingId: listing.id,
      checkIn: '2099-05-03',
      checkOut: '2099-05-07',
    });
  });

  test('links an answered offer to its request', async () => {
    const { onNavigate } = renderOffers({ requestId: 'request-id' });

    fireEvent.press(await screen.findByRole('button', { name: 'View your request' }));

    expect(onNavigate).toHaveBeenCalledWith('RequestStatus', { requestId: 'request-id' });
  });

  test('says when an offered place is no longer open', async () => {
    renderOffers({ available: false });

    expect(await screen.findByText('This place is no longer open on your dates.')).toBeOnTheScreen();
  });

  test('says when no place matches', async () => {
    renderOffers();

    expect(await screen.findByText(/No places near Berlin are open/)).toBeOnTheScreen();
  });
});

describe('for a host', () => {
  test('can offer again after withdrawing', async () => {
    const offer = { listingId: listing.id, note: '' };
    apiMock.onGet('/posts/post-id/offer').replyOnce(200, { listings: [listing], offer });
    apiMock.onGet('/posts/post-id/offer').reply(200, { listings: [listing] });
    apiMock.onDelete('/posts/post-id/offer').reply(204);
    renderScreen(() => <TravelSection plan={buildTravelPlan()} />);

    fireEvent.press(await screen.findByRole('button', { name: 'Withdraw' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Withdraw offer' }));

    expect(await screen.findByRole('button', { name: 'Offer your place' })).toBeOnTheScreen();
  });
});
