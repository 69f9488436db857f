import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, createFakeAdapters, getRequestBodies, renderScreen } from '@/testing';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const PATH = '/me/notification-preferences';
const allEnabled = { requests: true, messages: true, community: true, reviews: true };

function renderSettings(permission = 'granted') {
  apiMock.onGet(PATH).reply(200, allEnabled);
  const notifications = { ...createFakeAdapters().notifications, getPermission: async () => permission };
  return renderScreen(NotificationSettingsScreen, { adapters: { notifications } });
}

test('saves a category that is turned off', async () => {
  apiMock.onPut(PATH).reply(204);
  renderSettings();

  fireEvent(await screen.findByRole('switch', { name: 'Messages' }), 'valueChange', false);

  await waitFor(() => expect(getRequestBodies('put', PATH)).toEqual([{ ...allEnabled, messages: false }]));
});

test('reverts a change that was not saved', async () => {
  apiMock.onPut(PATH).networkError();
  renderSettings();

  fireEvent(await screen.findByRole('switch', { name: 'Messages' }), 'valueChange', false);

  await screen.findByText(/That change wasn’t saved/);
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Messages' })).toBeChecked());
});

test('asks for permission only when the member chooses to', async () => {
  const { adapters } = renderSettings('undetermined');
  const button = await screen.findByRole('button', { name: 'Turn on notifications' });
  expect(adapters.notifications.requestPermission).not.toHaveBeenCalled();

  await userEvent.press(button);

  expect(adapters.notifications.requestPermission).toHaveBeenCalled();
});

test('links to Settings when permission is denied', async () => {
  const { adapters } = renderSettings('denied');

  await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(adapters.settings.openSettings).toHaveBeenCalled();
});
