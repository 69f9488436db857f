import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, createFakeAdapters, renderScreen } from '@/testing';

import { schedulePasskeyOffer, usePasskeyOfferStore } from './passkey-offer-store';
import { PasskeyOffer } from './PasskeyOffer';

beforeEach(schedulePasskeyOffer);

test('is no longer due after "Not now"', async () => {
  apiMock.onGet('/me/security').reply(200, { passkeys: [], sessions: [] });
  renderScreen(PasskeyOffer);

  await userEvent.press(await screen.findByRole('button', { name: 'Not now' }));

  expect(usePasskeyOfferStore.getState().isDue).toBe(false);
});

test('is dismissed for a member who has a passkey', async () => {
  apiMock.onGet('/me/security').reply(200, { passkeys: [{ id: 'passkey-id' }], sessions: [] });

  renderScreen(PasskeyOffer);

  await waitFor(() => expect(usePasskeyOfferStore.getState().isDue).toBe(false));
});

test('explains a failure of the system to create the passkey', async () => {
  apiMock.onGet('/me/security').reply(200, { passkeys: [], sessions: [] });
  apiMock.onPost('/me/passkey-challenges').reply(201, { options: {} });
  const passkeys = {
    ...createFakeAdapters().passkeys,
    createCredential: () => Promise.reject(new Error('NotConfigured')),
  };
  renderScreen(PasskeyOffer, { adapters: { passkeys } });

  await userEvent.press(await screen.findByRole('button', { name: 'Add a passkey' }));

  expect(await screen.findByText(/This phone couldn’t make a passkey/)).toBeOnTheScreen();
});
