import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { push } from '@/platform/native/push';
import { dispatchFrame } from '@/realtime/frame-events';
import { useOpenThreadStore } from '@/stores/open-thread';
import { clearMemberData } from '@/stores/session/member-data';
import { apiMock, getRequestBodies, renderScreen } from '@/testing';

import { usePush } from './use-push';

const messagePush = {
  type: 'push',
  id: '1',
  title: 'Inês',
  body: 'Hello',
  path: '/chat/2',
  threadId: 'thread',
};

function PushListener() {
  usePush();
  return null;
}

async function connectDevice() {
  apiMock.onPut('/me/push-token').reply(204);
  const { adapters } = renderScreen(PushListener, { adapters: { push } });
  dispatchFrame({ type: 'ready' });
  await waitFor(() => expect(getRequestBodies('put', '/me/push-token')).toHaveLength(1));
  return adapters;
}

beforeEach(() => useOpenThreadStore.setState({ threadId: undefined }));

test('displays a push that arrives over the socket', async () => {
  const { notifications } = await connectDevice();

  dispatchFrame(messagePush);

  expect(notifications.displayNotification.mock.calls).toEqual([[messagePush]]);
});

test('displays nothing for the thread that is open', async () => {
  const { notifications } = await connectDevice();
  useOpenThreadStore.setState({ threadId: 'thread' });

  dispatchFrame(messagePush);

  expect(notifications.displayNotification).not.toHaveBeenCalled();
});

test('receives nothing after the session has ended', async () => {
  const adapters = await connectDevice();

  await clearMemberData(adapters);
  dispatchFrame(messagePush);

  expect(adapters.notifications.displayNotification).not.toHaveBeenCalled();
});

test('removes the token and the displayed notifications when the session ends', async () => {
  const adapters = await connectDevice();

  await clearMemberData(adapters);

  expect(await AsyncStorage.getItem('porchlight.pushToken')).toBeNull();
  expect(adapters.notifications.clearNotifications).toHaveBeenCalled();
});
