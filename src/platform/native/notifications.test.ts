import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const tappedNotification = { data: { path: '/requests/1' } };

beforeEach(() => notifee.getInitialNotification.mockResolvedValue(null));

test('opens the notification that launched the app once a handler exists', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: tappedNotification });
  const notifications = createNotifications();
  await notifee.getInitialNotification();
  const handler = jest.fn();

  notifications.onOpen(handler);
  notifications.onOpen(handler);

  expect(handler.mock.calls).toEqual([['/requests/1']]);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'opens a notification pressed in %s',
  async (listenerName) => {
    const handler = jest.fn();
    createNotifications().onOpen(handler);
    const [emitEvent] = notifee[listenerName].mock.lastCall;

    await emitEvent({ type: EventType.PRESS, detail: { notification: tappedNotification } });

    expect(handler).toHaveBeenCalledWith('/requests/1');
  },
);

test('reports a denial only after the member has been asked', async () => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });
  const notifications = createNotifications();
  expect(await notifications.getPermission()).toBe('undetermined');

  await notifications.requestPermission();

  expect(await notifications.getPermission()).toBe('denied');
});

test('displays markup in a message as text', async () => {
  await createNotifications().displayNotification({ id: '1', title: 'Inês', body: '<b>', path: '/chat/2' });

  const expectedBody = Platform.OS === 'android' ? '&lt;b&gt;' : '<b>';
  expect(notifee.displayNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ body: expectedBody }),
  );
});
