import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies, renderScreen } from '@/testing';

import { CommunitySettingsScreen } from './CommunitySettingsScreen';

const settings = { name: 'Meridian Fellows', rules: 'Be kind.' };
const viewer = { community: { ...settings, contactEmail: 'admins@example.org' } };

test('omits a cleared contact address', async () => {
  apiMock.onPut('/admin/community').reply(200, settings);
  const { getRouteName } = renderScreen(CommunitySettingsScreen, { viewer });

  await userEvent.clear(screen.getByLabelText('Contact address'));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(getRouteName()).toBe('Previous'));
  expect(getRequestBodies('put', '/admin/community')).toEqual([settings]);
});

test('rejects a malformed contact address', async () => {
  renderScreen(CommunitySettingsScreen, { viewer });

  await userEvent.paste(screen.getByLabelText('Contact address'), 'admins');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Enter an address such as admins@example.org.')).toBeOnTheScreen();
});
