import { FakeSocket } from '@/testing/fake-socket';

import { SocketClient } from './socket-client';

function connectClient() {
  const socket = new FakeSocket();
  const onAccessDenied = jest.fn();
  const client = new SocketClient({ adapter: socket, url: '', token: 'token', onFrame() {}, onAccessDenied });
  client.connect();
  return { client, socket, onAccessDenied };
}

function measureReconnectDelay(socket: FakeSocket) {
  const closeTime = Date.now();
  socket.closeConnection();
  jest.advanceTimersToNextTimer();
  return Date.now() - closeTime;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.spyOn(Math, 'random').mockRestore();
});

test('sends the token in the first frame', () => {
  const { socket } = connectClient();

  socket.acceptConnection();

  expect(socket.sentFrames).toEqual([{ type: 'authenticate', token: 'token' }]);
});

test('refuses a frame before the server is ready', () => {
  const { client, socket } = connectClient();

  expect(client.sendFrame({ type: 'ping' })).toBe(false);
  expect(socket.sentFrames).toEqual([]);
});

test('doubles the reconnection delay up to 30 seconds', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { socket } = connectClient();

  const delays = Array.from({ length: 7 }, () => measureReconnectDelay(socket));

  expect(delays).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

test('shortens the delay by a random amount', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(measureReconnectDelay(connectClient().socket)).toBe(250);
});

test('resets the delay after a successful connection', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { socket } = connectClient();
  measureReconnectDelay(socket);

  socket.acceptConnection();

  expect(measureReconnectDelay(socket)).toBe(1_000);
});

test('drops a connection that is not ready within 10 seconds', () => {
  const { socket } = connectClient();

  jest.advanceTimersByTime(10_000);

  expect(socket.isOpen).toBe(false);
});

test('drops a socket that does not answer a heartbeat', () => {
  const { socket } = connectClient();
  socket.acceptConnection();

  jest.advanceTimersByTime(35_000);

  expect(socket.sentFrames).toContainEqual({ type: 'ping' });
  expect(socket.isOpen).toBe(false);
});

test('keeps a socket that answers a heartbeat', () => {
  const { socket } = connectClient();
  socket.acceptConnection();
  jest.advanceTimersByTime(25_000);

  socket.emitFrame({ type: 'pong' });
  jest.advanceTimersByTime(10_000);

  expect(socket.isOpen).toBe(true);
});

test('a connection check skips the reconnection delay', () => {
  const { client, socket } = connectClient();
  socket.closeConnection();

  client.checkConnection();

  expect(socket.connectionCount).toBe(2);
});

test.each([
  [4401, 1],
  [4403, 1],
  [1013, 0],
])('close code %i reports denied access %i times', (code, expectedCallCount) => {
  const { socket, onAccessDenied } = connectClient();

  socket.closeConnection(code);

  expect(onAccessDenied).toHaveBeenCalledTimes(expectedCallCount);
});

test('does not reconnect after disconnect', () => {
  const { client, socket } = connectClient();
  socket.closeConnection();

  client.disconnect();
  jest.advanceTimersByTime(60_000);

  expect(socket.connectionCount).toBe(1);
});
