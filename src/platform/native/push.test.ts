import { dispatchFrame } from '@/realtime/frame-events';

import { push } from './push';

const frame = { type: 'push', id: '1', title: 'Inês', body: 'Hello', path: '/chat/2' } as const;
const handler = jest.fn();
push.onReceive(handler);

test('delivers a push once after repeated registration', () => {
  push.register('token');
  push.register('token');

  dispatchFrame(frame);

  expect(handler.mock.calls).toEqual([[frame]]);
});

test('delivers nothing after unregister', () => {
  push.register('token');
  push.unregister();

  dispatchFrame(frame);

  expect(handler).not.toHaveBeenCalled();
});
