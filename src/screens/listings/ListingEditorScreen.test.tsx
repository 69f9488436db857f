import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api';
import type { OwnListing } from '@/api/generated';
import { getToday } from '@/lib/calendar-date';
import type { MapViewProps } from '@/platform/map';
import { apiMock, getRequestBodies, pressButton, renderScreen } from '@/testing';

import type { StepName } from './editor/steps';
import { ListingEditorScreen } from './ListingEditorScreen';

const listing: OwnListing = {
  id: '1',
  status: 'published',
  title: 'Blue attic',
  description: 'A quiet room.',
  placeType: 'room',
  capacity: 2,
  rules: 'Shoes off.',
  photoKeys: ['key-1'],
  place: {
    id: 2267057,
    label: 'Lisbon, Portugal',
    lat: 38.72,
    lng: -9.15,
    city: 'Lisbon',
    country: 'Portugal',
    countryCode: 'PT',
    timeZone: 'Europe/Lisbon',
  },
  lat: 38.71,
  lng: -9.13,
  address: 'Rua da Verónica 48',
  arrivalInstructions: 'Ring the top bell.',
  checkInTime: '15:00',
  availability: [{ kind: 'open', start: '2999-08-01', end: '2999-08-31' }],
  bookedNights: [],
  updatedAt: '2027-03-01T12:00:00Z',
};

async function renderSavedListing(
  saved: OwnListing,
  step: StepName,
  options?: Parameters<typeof renderScreen>[1],
) {
  apiMock.onGet('/me/listings/1').reply(200, saved);
  apiMock.onPut('/listings/1').reply(200, saved);
  const result = renderScreen(ListingEditorScreen, { params: { listingId: '1', step }, ...options });
  await screen.findByRole('button', { name: /^Save/ });
  return result;
}

async function saveChanges() {
  await pressButton('Save changes');
  await screen.findByText('Changes saved');
  return getRequestBodies('put', '/listings/1')[0];
}

describe('a draft', () => {
  test('is saved with only a title', async () => {
    apiMock.onPost('/listings').reply(201, { ...listing, status: 'draft', place: undefined });
    const { getRouteName } = renderScreen(ListingEditorScreen);

    await userEvent.paste(screen.getByLabelText('Title'), 'Blue attic');
    await pressButton('Save draft');

    await waitFor(() => expect(getRouteName()).toBe('Previous'));
    expect(getRequestBodies('post', '/listings')).toMatchObject([{ title: 'Blue attic', publish: false }]);
  });

  test('repeats the same clientId after a failure', async () => {
    apiMock.onPost('/listings').networkError();
    renderScreen(ListingEditorScreen);
    await userEvent.paste(screen.getByLabelText('Title'), 'Blue attic');
    await pressButton('Save draft');
    await screen.findByRole('alert');

    await pressButton('Save draft');

    const [firstBody] = getRequestBodies('post', '/listings');
    expect(firstBody).toHaveProperty('clientId');
    await waitFor(() => expect(getRequestBodies('post', '/listings')).toEqual([firstBody, firstBody]));
  });

  test('shows every error of a step on Next', async () => {
    renderScreen(ListingEditorScreen);

    await pressButton('Next');

    expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one photo.')).toBeOnTheScreen();
  });

  test('cannot be saved while a photo has failed', async () => {
    apiMock.onPost('/media').networkError();
    renderScreen(ListingEditorScreen);

    await pressButton('Add photos');
    await screen.findByRole('button', { name: 'Retry photo 1' });

    expect(screen.getByRole('button', { name: 'Save draft' })).toBeDisabled();
  });

  test('opens the first incomplete step on Publish', async () => {
    await renderSavedListing({ ...listing, status: 'draft', rules: '', address: '' }, 'dates');

    await pressButton('Publish');

    expect(await screen.findByText(/Add your house rules/)).toBeOnTheScreen();
  });

  test('returns to the previous step on Back', async () => {
    await renderSavedListing({ ...listing, status: 'draft' }, 'location');

    await pressButton('Back');

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('A quiet room.');
  });
});

describe('a published listing', () => {
  test('keeps the fields of steps that were not opened', async () => {
    const { address, arrivalInstructions, availability, checkInTime, lat, lng, photoKeys } = listing;
    await renderSavedListing(listing, 'details');

    expect(await saveChanges()).toMatchObject({
      address,
      arrivalInstructions,
      availability,
      checkInTime,
      lat,
      lng,
      photoKeys,
    });
  });

  test('omits a cleared check-in time', async () => {
    await renderSavedListing(listing, 'location');

    await pressButton('Clear check-in time');

    expect(await saveChanges()).not.toHaveProperty('checkInTime');
  });

  test('sends a pin dragged to longitude 200 as -160', async () => {
    const View = jest.fn((_props: MapViewProps) => null);
    await renderSavedListing(listing, 'location', { adapters: { map: { isAvailable: true, View } } });

    await act(async () => View.mock.lastCall?.[0].markers[0]?.onDragEnd?.({ lat: 21, lng: 200 }));

    expect(await saveChanges()).toMatchObject({ lat: 21, lng: -160 });
  });

  test('warns a member whose city is hidden', async () => {
    await renderSavedListing(listing, 'location', { viewer: { showLocation: false } });

    expect(screen.getByText(/Your profile hides your city/)).toBeOnTheScreen();
  });

  test('asks before discarding a change to the photos', async () => {
    await renderSavedListing(listing, 'photos');
    await pressButton('Remove photo 1');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('marks a booked night in its calendar', async () => {
    const today = getToday('Europe/Lisbon');

    await renderSavedListing({ ...listing, bookedNights: [{ start: today, end: today }] }, 'dates');

    expect(screen.getByTestId(`day-${today}`)).toHaveAccessibleName(/, booked$/);
  });

  test('cannot be saved offline', async () => {
    await renderSavedListing(listing, 'details');

    await act(async () => onlineManager.setOnline(false));

    expect(screen.getByRole('button', { name: 'You’re offline' })).toBeDisabled();
  });

  test('keeps its address out of the persisted cache', async () => {
    await renderSavedListing(listing, 'details');

    const queriesWithAddress = queryClient
      .getQueryCache()
      .findAll({ predicate: (query) => JSON.stringify(query.state).includes(listing.address) });

    expect(queriesWithAddress.map((query) => query.meta)).toEqual([{ persist: false }]);
  });
});
