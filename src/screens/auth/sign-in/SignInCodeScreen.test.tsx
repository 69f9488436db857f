import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getSessionToken } from '@/stores/session';
import { apiMock, buildErrorBody, buildViewer, getRequestBodies, renderScreen } from '@/testing';

import { SignInCodeScreen } from './SignInCodeScreen';

jest.useFakeTimers();

const email = 'ana@example.org';
const session = { token: 'new-token', viewer: buildViewer() };

function renderCodeScreen(resendDelayMs = 30_000) {
  renderScreen(SignInCodeScreen, { viewer: null, params: { email, resendTime: Date.now() + resendDelayMs } });
  return screen.getByLabelText('6-digit code');
}

test('signs in when the sixth digit is typed', async () => {
  apiMock.onPost('/auth/sessions').reply(201, session);

  await userEvent.type(renderCodeScreen(), '004217');

  await waitFor(() => expect(getSessionToken()).toBe('new-token'));
});

test('accepts a pasted code with spaces', async () => {
  apiMock.onPost('/auth/sessions').reply(201, session);

  await userEvent.paste(renderCodeScreen(), ' 004 217 ');

  await waitFor(() => expect(getRequestBodies('post', '/auth/sessions')).toMatchObject([{ code: '004217' }]));
});

test('clears a wrong code for the next attempt', async () => {
  apiMock.onPost('/auth/sessions').reply(401, buildErrorBody('wrong_code'));
  const input = renderCodeScreen();

  await userEvent.paste(input, '111111');

  await screen.findByText(/That code is wrong or has expired/);
  expect(input).toHaveDisplayValue('');
});

test('retries the same code after a network error', async () => {
  apiMock.onPost('/auth/sessions').networkErrorOnce();
  apiMock.onPost('/auth/sessions').reply(201, session);
  await userEvent.paste(renderCodeScreen(), '004217');
  await screen.findByText(/Check your connection/);

  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await waitFor(() => expect(getSessionToken()).toBe('new-token'));
});

test('offers no new code during the countdown', () => {
  renderCodeScreen();

  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

test('restarts the countdown after sending a new code', async () => {
  apiMock.onPost('/auth/codes', { email }).reply(204);
  renderCodeScreen(0);

  await userEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText(/You can ask for a new code in/)).toBeOnTheScreen();
});
