import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { apiMock, buildViewer, createFakeAdapters } from '@/testing';

import { App } from './App';
import type { Adapters } from './platform';

jest.mock('@/navigation/MemberServices');

let adapters: Adapters;

function launchApp() {
  render(<App apiUrl="" adapters={adapters} />);
}

beforeEach(async () => {
  adapters = createFakeAdapters();
  await adapters.secureStorage.setItem('sessionToken', 'stored-token');
  await AsyncStorage.setItem('porchlight.installed', 'true');
});

test('opens on sign-in without a stored token', async () => {
  await adapters.secureStorage.removeItem('sessionToken');

  launchApp();

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});

test('picks up a decision when it returns to the foreground', async () => {
  apiMock.onGet('/me').replyOnce(200, buildViewer({ status: 'pending', appliedAt: '2027-01-01T12:00:00Z' }));
  apiMock.onGet('/me').reply(200, buildViewer({ status: 'rejected' }));
  launchApp();
  await screen.findByText('Waiting for approval');

  act(() => focusManager.setFocused(true));

  expect(await screen.findByText('Not approved this time')).toBeOnTheScreen();
});

test('restores the session on retry after secure storage was locked', async () => {
  apiMock.onGet('/me').reply(200, buildViewer({ status: 'pending' }));
  jest.spyOn(adapters.secureStorage, 'getItem').mockRejectedValue(new Error('locked'));
  launchApp();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  jest.mocked(adapters.secureStorage.getItem).mockRestore();

  await userEvent.press(retryButton);

  expect(await screen.findByText('Apply to join')).toBeOnTheScreen();
});

test('offers a retry when the viewer is neither cached nor reachable', async () => {
  apiMock.onGet('/me').networkError();

  launchApp();

  expect(await screen.findByText('We couldn’t load your account')).toBeOnTheScreen();
});

test('reports a render error and offers a restart', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  apiMock.onGet('/me').reply(200, { ...buildViewer({ status: 'rejected' }), community: null });

  launchApp();

  await screen.findByRole('button', { name: 'Restart Porchlight' });
  expect(adapters.crashReports.recordError).toHaveBeenCalledWith(expect.any(TypeError));
});
