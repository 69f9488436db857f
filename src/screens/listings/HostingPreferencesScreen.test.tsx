import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api';
import { getHostingPreferencesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { apiMock, getRequestBodies, renderScreen } from '@/testing';

import { HostingPreferencesScreen } from './HostingPreferencesScreen';

const PATH = '/me/hosting-preferences';
const preferences = { acceptingGuests: true, maxNights: 14, minNoticeDays: 0, note: '' };

beforeEach(() => {
  apiMock.onGet(PATH).reply(200, preferences);
});

test('saves the edited preferences', async () => {
  apiMock.onPut(PATH).reply(({ data }) => [200, JSON.parse(data)]);
  const { getRouteName } = renderScreen(HostingPreferencesScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Increase longest stay' }));
  await userEvent.paste(screen.getByLabelText('Note to guests'), 'Weekends only.');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(getRouteName()).toBe('Previous'));
  expect(getRequestBodies('put', PATH)).toEqual([{ ...preferences, maxNights: 15, note: 'Weekends only.' }]);
});

test('keeps the notice from going below zero', async () => {
  renderScreen(HostingPreferencesScreen);

  expect(await screen.findByRole('button', { name: 'Decrease notice' })).toBeDisabled();
});

test('replaces stale cached values with the fetched ones', async () => {
  queryClient.setQueryData(
    getHostingPreferencesOptions().queryKey,
    { ...preferences, maxNights: 3 },
    { updatedAt: 1 },
  );

  renderScreen(HostingPreferencesScreen);

  expect(await screen.findByText('Up to 14 nights')).toBeOnTheScreen();
});
