import { subscribeToFrame } from '@/realtime/frame-events';

import { createPushGateway } from '../push';

/** The server sends pushes over the app's own socket, so none arrives while the app is closed. */
export const push = createPushGateway((_token, deliver) => subscribeToFrame('push', deliver));
