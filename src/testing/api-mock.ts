import AxiosMockAdapter from 'axios-mock-adapter';

import { configureClient } from '@/api/client';
import { client } from '@/api/generated/client.gen';
import { getSessionToken } from '@/stores/session/token';

/** Answers the app's requests. The URL that a handler matches includes the query string. */
export const apiMock = new AxiosMockAdapter(client.instance, { onNoMatch: 'throwException' });

// With an empty base URL, handlers match paths such as `/me`.
configureClient('', getSessionToken);

/** Returns the JSON body of each request sent to `path`, oldest first. */
export function getRequestBodies(method: 'post' | 'put' | 'patch' | 'delete', path: string): unknown[] {
  return apiMock.history[method]
    .filter((request) => request.url === path)
    .map((request) => request.data && JSON.parse(request.data));
}
