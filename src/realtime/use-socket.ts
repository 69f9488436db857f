import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { buildApiUrl } from '@/api';
import { type Adapters, useAdapters } from '@/platform';
import { outbox } from '@/stores/outbox';
import { refreshViewer, useSessionToken, useViewer } from '@/stores/session';

import { dispatchFrame } from './frame-events';
import { OutboxSender } from './outbox-sender';
import { SocketClient } from './socket-client';

function startSocket({ socket, crashReports }: Adapters, token: string, viewerId: string): () => void {
  const client: SocketClient = new SocketClient({
    adapter: socket,
    url: buildApiUrl('/socket').replace(/^http/, 'ws'),
    token,
    onFrame(frame) {
      sender.handleFrame(frame);
      dispatchFrame(frame);
    },
    onAccessDenied: refreshViewer,
  });
  const sender = new OutboxSender({
    outbox,
    client,
    // The server's own message:new can arrive later or never, and the message must stay on screen.
    onAck({ threadId, clientId, text }, { id, sentAt, sequence }) {
      const message = { id, threadId, sequence, senderId: viewerId, clientId, text, sentAt, removed: false };
      dispatchFrame({ type: 'message:new', message });
    },
    onStorageError: crashReports.recordError,
  });
  const subscriptions = [
    onlineManager.subscribe((isOnline) => (isOnline ? client.checkConnection() : client.reconnect())),
    focusManager.subscribe((isFocused) => isFocused && client.checkConnection()),
  ];

  outbox.restoreEntries().catch(crashReports.recordError);
  client.connect();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    sender.stop();
    client.disconnect();
  };
}

/** Keeps the session's socket open and sends the outbox over it. */
export function useSocket(): void {
  const adapters = useAdapters();
  const token = useSessionToken();
  const viewerId = useViewer().id;
  useEffect(() => (token ? startSocket(adapters, token, viewerId) : undefined), [adapters, token, viewerId]);
}
