import { apiMock, buildErrorBody } from '@/testing';

import { getErrorMessage, toApiError } from '.';
import { getViewer } from './generated';

function getFailure(): Promise<unknown> {
  return getViewer().catch((error: unknown) => error);
}

test('an error body gives the code and the fields', async () => {
  apiMock.onGet('/me').reply(400, buildErrorBody('invalid_input', { name: 'is too long' }));

  expect(toApiError(await getFailure())).toMatchObject({
    code: 'invalid_input',
    fields: { name: 'is too long' },
  });
});

test('a timeout is a network error', async () => {
  apiMock.onGet('/me').timeout();

  expect(toApiError(await getFailure()).code).toBe('network_error');
});

test('the error page of a proxy means that the service is unavailable', async () => {
  apiMock.onGet('/me').reply(502, '<html>Bad Gateway</html>');

  expect(toApiError(await getFailure()).code).toBe('service_unavailable');
});

test('a code from a newer server gets the general message', async () => {
  apiMock.onGet('/me').reply(409, { code: 'future_code', message: 'technical text' });

  expect(getErrorMessage(await getFailure())).toBe('Something went wrong. Please try again.');
});

test('the message of a rate limit says when to retry', async () => {
  apiMock.onGet('/me').reply(429, buildErrorBody('rate_limited'), { 'retry-after': '290' });

  expect(getErrorMessage(await getFailure())).toContain('in 5 minutes');
});
