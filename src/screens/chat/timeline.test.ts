import type { StayRequestSummary } from '@/api/generated';
import { buildMessage, buildThread } from '@/testing/chat-builders';

import { buildTimeline } from './timeline';

const request = { id: 'request-id', createdAt: '2027-03-01T12:01:00Z' } as StayRequestSummary;

function buildMessagesAt(...times: string[]) {
  return times.map((sentAt, index) => buildMessage(index + 1, { sentAt }));
}

test('starts each day with a separator', () => {
  const messages = buildMessagesAt('2027-03-01T12:00:00Z', '2027-03-01T12:01:00Z', '2027-03-02T12:00:00Z');

  const items = buildTimeline(buildThread({ messages }), [], []);

  expect(items.map((item) => item.type)).toEqual(['day', 'message', 'message', 'day', 'message']);
});

test('groups messages that are less than 10 minutes apart', () => {
  const messages = buildMessagesAt('2027-03-01T12:00:00Z', '2027-03-01T12:01:00Z', '2027-03-01T12:11:00Z');

  const [, ...items] = buildTimeline(buildThread({ messages }), [], []);

  expect(items).toMatchObject([
    { continuesGroup: true },
    { continuesGroup: false },
    { continuesGroup: false },
  ]);
});

test('puts a request between the messages by its time', () => {
  const messages = buildMessagesAt('2027-03-01T12:00:00Z', '2027-03-01T12:02:00Z');

  const items = buildTimeline(buildThread({ messages }), [request], []);

  expect(items.map((item) => item.type)).toEqual(['day', 'message', 'request', 'message']);
});

test('omits a request that predates a partly loaded history', () => {
  const messages = [buildMessage(40, { sentAt: '2027-03-01T12:02:00Z' })];

  expect(buildTimeline(buildThread({ messages }), [request], [])).toMatchObject([{ type: 'message' }]);
});

test('shows a delivered message once when its ack was lost', () => {
  const message = buildMessage(1, { senderId: 'viewer-id' });

  const items = buildTimeline(
    buildThread({ messages: [message] }),
    [],
    [{ ...message, createdAt: message.sentAt }],
  );

  expect(items).toMatchObject([{ type: 'day' }, { status: 'sent' }]);
});
