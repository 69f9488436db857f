import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { ErrorCode, ListingDetail } from '@/api/generated';
import { formatDate } from '@/lib/format';
import { apiMock, buildErrorBody, getRequestBodies, renderScreen } from '@/testing';
import { buildListingDetail } from '@/testing/listing-builders';
import { buildStayRequest } from '@/testing/stay-builders';

import { RequestFormScreen } from './RequestFormScreen';

const MESSAGE = 'I am in town for a conference.';
const prefilledDates = { checkIn: '2099-03-12', checkOut: '2099-03-15' };

/** The listing is open for the nights of 10 to 20 March 2099. */
function mockListing(overrides?: Partial<ListingDetail>) {
  const availableNights = [{ start: '2099-03-10', end: '2099-03-20' }];
  const listing = buildListingDetail({
    id: 'listing-id',
    availableNights,
    earliestCheckIn: '2099-03-02',
    ...overrides,
  });
  apiMock.onGet('/listings/listing-id').reply(200, listing);
}

async function renderForm(params: object = prefilledDates) {
  mockListing();
  const result = renderScreen(RequestFormScreen, { params: { listingId: 'listing-id', ...params } });
  await screen.findByLabelText('Message to Inês');
  return result;
}

async function submitForm(message = MESSAGE) {
  await userEvent.paste(screen.getByLabelText('Message to Inês'), message);
  await userEvent.press(screen.getByRole('button', { name: 'Send request' }));
}

function mockRefusal(code: ErrorCode) {
  apiMock.onPost('/requests').reply(409, buildErrorBody(code));
}

beforeEach(() => {
  apiMock.onPost('/requests').reply(201, buildStayRequest());
});

test('sends the values that the route prefills', async () => {
  await renderForm({ ...prefilledDates, guests: 2 });

  await submitForm();

  await screen.findByText('Request sent to Inês.');
  expect(getRequestBodies('post', '/requests')).toMatchObject([
    { ...prefilledDates, listingId: 'listing-id', guests: 2, message: MESSAGE },
  ]);
});

test('opens the new request', async () => {
  const { onNavigate } = await renderForm();

  await submitForm();

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('RequestStatus', { requestId: 'request-id' }));
});

test('ignores malformed route parameters', async () => {
  await renderForm({ checkIn: 'tomorrow', checkOut: '2099-13-45', guests: NaN });

  expect(screen.getByText('Choose check-in')).toBeOnTheScreen();
});

test('allows check-out on the day after the last available night', async () => {
  await renderForm({});

  await userEvent.press(screen.getByTestId('day-2099-03-19'));
  await userEvent.press(screen.getByTestId('day-2099-03-21'));

  expect(screen.getByText('2 nights')).toBeOnTheScreen();
});

test('rejects a message of 19 letters and a space', async () => {
  await renderForm();

  await submitForm(`${'a'.repeat(19)} `);

  expect(await screen.findByText(/20 characters/)).toBeOnTheScreen();
  expect(getRequestBodies('post', '/requests')).toEqual([]);
});

test('keeps the message after a refusal', async () => {
  await renderForm();
  mockRefusal('dates_not_available');

  await submitForm();

  await screen.findByText(/dates not available/i);
  expect(screen.getByLabelText('Message to Inês')).toHaveDisplayValue(MESSAGE);
});

test('disables the nights that were taken after the form opened', async () => {
  await renderForm();
  mockRefusal('dates_not_available');
  mockListing({ availableNights: [{ start: '2099-03-16', end: '2099-03-20' }] });

  await submitForm();

  await waitFor(() => expect(screen.getByTestId('day-2099-03-12')).toBeDisabled());
});

test('names the earliest date when the notice is too short', async () => {
  await renderForm();
  mockRefusal('notice_too_short');
  mockListing({ earliestCheckIn: '2099-03-13' });

  await submitForm();

  expect(
    await screen.findByText(`The earliest check-in is ${formatDate('2099-03-13', 'full')}.`),
  ).toBeOnTheScreen();
});

test('cannot be submitted offline', async () => {
  await renderForm();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'You’re offline' })).toBeDisabled();
});
