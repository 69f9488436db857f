import axios from 'axios';

import { createPushGateway, type PushPayload } from '@/platform/push';

import { apiUrl } from '../environment';

const POLL_INTERVAL_MS = 1500;

/** Replays the pushes that the Go dev entry's fake gateway recorded for this device. */
export const fakePush = createPushGateway((token, deliver) => {
  const timer = setInterval(() => {
    axios.delete<PushPayload[]>(`${apiUrl}/dev/pushes`, { params: { token } }).then(
      ({ data }) => data.forEach(deliver),
      () => {}, // While the server is unreachable, the pushes stay recorded for a later poll.
    );
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
});
