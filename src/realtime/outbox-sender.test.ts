import type { ErrorCode } from '@/api/generated';
import { buildErrorBody } from '@/testing/builders';
import type { FakeSocket } from '@/testing/fake-socket';
import { buildAck, startOutboxDevice, STORAGE_WRITE_DURATION_MS } from '@/testing/outbox-device';

function finishWrites() {
  return jest.advanceTimersByTimeAsync(10 * STORAGE_WRITE_DURATION_MS);
}

async function startWithMessages(...texts: string[]) {
  const device = startOutboxDevice();
  device.socket.acceptConnection();
  texts.forEach((text) => void device.queueMessage(text));
  await finishWrites();
  return device;
}

function listSentTexts(socket: FakeSocket) {
  return socket.listSentMessages().map((frame) => frame.text);
}

async function refuseMessage(socket: FakeSocket, clientId: string, code: ErrorCode) {
  socket.emitFrame({ type: 'error', clientId, error: buildErrorBody(code) });
  await finishWrites();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('does not send a message before it is stored', async () => {
  const { socket, queueMessage } = await startWithMessages();

  void queueMessage('first');
  await jest.advanceTimersByTimeAsync(STORAGE_WRITE_DURATION_MS - 1);

  expect(listSentTexts(socket)).toEqual([]);
});

test('sends the next message only after an ack', async () => {
  const { socket } = await startWithMessages('first', 'second');
  expect(listSentTexts(socket)).toEqual(['first']);

  socket.emitFrame(buildAck('first'));
  await finishWrites();

  expect(listSentTexts(socket)).toEqual(['first', 'second']);
});

test('resends on a new connection after 10 seconds without an ack', async () => {
  const { socket } = await startWithMessages('first');

  await jest.advanceTimersByTimeAsync(11_000);
  socket.acceptConnection();

  expect(socket.connectionCount).toBe(2);
  expect(listSentTexts(socket)).toEqual(['first']);
});

test('resends a rate-limited message before the next one', async () => {
  const { socket } = await startWithMessages('first', 'second');

  await refuseMessage(socket, 'first', 'rate_limited');
  await jest.advanceTimersByTimeAsync(3_000);

  expect(listSentTexts(socket)).toEqual(['first', 'first']);
});

test('a refused message does not hold up the queue', async () => {
  const { socket } = await startWithMessages('first', 'second');

  await refuseMessage(socket, 'first', 'thread_read_only');

  expect(listSentTexts(socket)).toEqual(['first', 'second']);
});

test('fails a message after five internal errors', async () => {
  const { socket, outbox } = await startWithMessages('first');

  for (let attempt = 0; attempt < 5; attempt += 1) await refuseMessage(socket, 'first', 'internal_error');

  expect(outbox.store.getState().entries).toMatchObject([{ errorCode: 'internal_error' }]);
});

test('sends a failed message again when it is retried', async () => {
  const { socket, outbox } = await startWithMessages('first');
  await refuseMessage(socket, 'first', 'thread_read_only');

  void outbox.retryEntry('first');
  await finishWrites();

  expect(listSentTexts(socket)).toEqual(['first', 'first']);
});
