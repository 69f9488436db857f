import { OutboxSender } from '@/realtime/outbox-sender';
import { SocketClient } from '@/realtime/socket-client';
import { Outbox } from '@/stores/outbox/outbox';

import { FakeSocket } from './fake-socket';

export const STORAGE_WRITE_DURATION_MS = 5;

/**
 * Runs the outbox, its sender and the socket client as one app process, under fake timers. Pass the
 * `disk` of a killed process to restart the app.
 */
export function startOutboxDevice(disk = new Map<string, string>()) {
  const socket = new FakeSocket();
  const outbox = new Outbox({
    getItem: async (key) => disk.get(key) ?? null,
    async setItem(key, value) {
      await new Promise((resolve) => setTimeout(resolve, STORAGE_WRITE_DURATION_MS));
      disk.set(key, value);
    },
  });
  const client: SocketClient = new SocketClient({
    adapter: socket,
    url: '',
    token: 'token',
    onFrame: (frame) => sender.handleFrame(frame),
    onAccessDenied() {},
  });
  const sender = new OutboxSender({ outbox, client, onAck() {}, onStorageError() {} });
  void outbox.restoreEntries();
  client.connect();

  return {
    disk,
    socket,
    outbox,
    /** The text is also the `clientId`. */
    queueMessage: (text: string) =>
      outbox.addEntry({ threadId: 'thread-id', text, clientId: text, createdAt: '' }),
    /** Abandons every write and timeout in progress. */
    killProcess: () => jest.clearAllTimers(),
  };
}

export function buildAck(clientId: string) {
  return { type: 'message:ack', clientId, id: 'id', sentAt: '2027-03-01T12:00:00Z', sequence: 1 } as const;
}
