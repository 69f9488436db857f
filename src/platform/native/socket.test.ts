import { socket } from './socket';

function openSocket() {
  const webSocket = { send: jest.fn(), close: jest.fn() } as unknown as WebSocket;
  globalThis.WebSocket = jest.fn(() => webSocket) as unknown as typeof WebSocket;
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  return { webSocket, handlers, connection: socket.openSocket('ws://127.0.0.1/socket', handlers) };
}

test('passes on the text of a message', () => {
  const { webSocket, handlers } = openSocket();

  webSocket.onmessage?.({ data: '{"type":"ready"}' } as MessageEvent);

  expect(handlers.onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

test('reports the close code', () => {
  const { webSocket, handlers } = openSocket();

  webSocket.onclose?.({ code: 4401 } as CloseEvent);

  expect(handlers.onClose).toHaveBeenCalledWith(4401);
});

test('does not report a close that the app requested', () => {
  const { webSocket, handlers, connection } = openSocket();

  connection.close();
  webSocket.onclose?.({ code: 1000 } as CloseEvent);

  expect(handlers.onClose).not.toHaveBeenCalled();
});
