import { screen, userEvent } from '@testing-library/react-native';

import type { SecurityOverview } from '@/api/generated';
import { apiMock, buildErrorBody, renderScreen } from '@/testing';

import { SecurityScreen } from './SecurityScreen';

const createdAt = '2027-01-01T12:00:00Z';
const overview: SecurityOverview = {
  passkeys: [{ id: 'passkey-id', deviceName: 'Pixel 9', createdAt }],
  sessions: [
    { id: 'phone-id', deviceName: 'iPhone 17', current: true, createdAt, lastUsedAt: createdAt },
    { id: 'tablet-id', deviceName: 'iPad', current: false, createdAt, lastUsedAt: createdAt },
  ],
};

async function pressButtons(...names: string[]) {
  apiMock.onGet('/me/security').reply(200, overview);
  renderScreen(SecurityScreen);
  for (const name of names) await userEvent.press(await screen.findByRole('button', { name }));
}

test('removes a passkey after confirmation', async () => {
  apiMock.onDelete('/me/passkeys/passkey-id').reply(204);

  await pressButtons('Remove passkey from Pixel 9', 'Remove');

  expect(await screen.findByText('Passkey removed')).toBeOnTheScreen();
});

test('keeps a passkey when the confirmation is cancelled', async () => {
  await pressButtons('Remove passkey from Pixel 9', 'Cancel');

  expect(apiMock.history.delete).toEqual([]);
});

test('treats a session that has already ended as signed out', async () => {
  apiMock.onDelete('/me/sessions/tablet-id').reply(404, buildErrorBody('not_found'));

  await pressButtons('Sign out iPad', 'Sign out');

  expect(await screen.findByText('iPad signed out')).toBeOnTheScreen();
});

test('reports a failure to sign out the other devices', async () => {
  apiMock.onDelete('/me/other-sessions').networkError();

  await pressButtons('Sign out all other devices', 'Sign out');

  expect(await screen.findByText(/We can’t reach Porchlight/)).toBeOnTheScreen();
});
