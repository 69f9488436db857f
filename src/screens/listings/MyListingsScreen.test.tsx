import { screen } from '@testing-library/react-native';

import type { OwnListingSummary, StayRequestSummary } from '@/api/generated';
import { apiMock, buildMemberSummary, pressButton, renderScreen } from '@/testing';

import { MyListingsScreen } from './MyListingsScreen';

const listing: OwnListingSummary = {
  id: '1',
  status: 'published',
  title: 'Blue attic',
  placeType: 'room',
  capacity: 2,
  pendingRequestCount: 0,
};

const stay: StayRequestSummary = {
  id: 'request-id',
  status: 'accepted',
  role: 'host',
  otherMember: buildMemberSummary({ name: 'Daniel Kim' }),
  city: 'Lisbon',
  checkIn: '2027-04-10',
  checkOut: '2027-04-12',
  guests: 1,
  inProgress: false,
  hasConflict: false,
};

function mockListings(items: OwnListingSummary[], acceptingGuests = true) {
  apiMock.onGet('/me/listings').reply(200, { items });
  apiMock
    .onGet('/me/hosting-preferences')
    .reply(200, { acceptingGuests, maxNights: 14, minNoticeDays: 1, note: '' });
}

async function openDeletionSheet(requests: StayRequestSummary[]) {
  mockListings([listing]);
  apiMock.onGet('/listings/1/deletion-preview').reply(200, { requests });
  renderScreen(MyListingsScreen);
  await pressButton('More options for Blue attic');
  await pressButton('Delete listing');
}

test('offers the editor to a member without listings', async () => {
  mockListings([]);
  const { onNavigate } = renderScreen(MyListingsScreen);

  await pressButton('List your home');

  expect(onNavigate).toHaveBeenCalledWith('ListingEditor', undefined);
});

test('warns a host who is not accepting guests', async () => {
  mockListings([listing], false);
  renderScreen(MyListingsScreen);

  expect(await screen.findByText(/You’re not accepting guests/)).toBeOnTheScreen();
});

test('shows the new status after pausing', async () => {
  mockListings([listing]);
  apiMock.onPost('/listings/1/pause').reply(204);
  renderScreen(MyListingsScreen);
  await pressButton('More options for Blue attic');
  mockListings([{ ...listing, status: 'paused' }]);

  await pressButton('Pause listing');

  expect(await screen.findByText('Paused')).toBeOnTheScreen();
});

test('offers no editing of a removed listing', async () => {
  mockListings([{ ...listing, status: 'removed' }]);
  renderScreen(MyListingsScreen);

  await screen.findByText('Removed');

  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
});

test('names the guests whose stays a deletion cancels', async () => {
  await openDeletionSheet([stay]);

  expect(await screen.findByText('Daniel Kim')).toBeOnTheScreen();
});

test('disables deletion during a stay', async () => {
  await openDeletionSheet([{ ...stay, inProgress: true }]);

  await screen.findByText(/A guest is staying now/);

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('drops a deleted listing from the list', async () => {
  await openDeletionSheet([]);
  apiMock.onDelete('/listings/1').reply(204);
  mockListings([]);

  await pressButton('Delete');

  expect(await screen.findByText('Open your door')).toBeOnTheScreen();
});
