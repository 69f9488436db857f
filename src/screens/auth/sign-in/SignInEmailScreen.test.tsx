import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, buildErrorBody, getRequestBodies, renderScreen } from '@/testing';

import { SignInEmailScreen } from './SignInEmailScreen';

async function submitEmail(email: string) {
  const result = renderScreen(SignInEmailScreen, { viewer: null });
  await userEvent.paste(screen.getByLabelText('Email'), email);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
  return result;
}

test('sends a code to the trimmed address', async () => {
  apiMock.onPost('/auth/codes').reply(204);

  await submitEmail(' ana@example.org ');

  expect(getRequestBodies('post', '/auth/codes')).toEqual([{ email: 'ana@example.org' }]);
});

test('explains a malformed address', async () => {
  await submitEmail('ana@example');

  expect(await screen.findByText('Enter an address like name@example.org.')).toBeOnTheScreen();
});

test('asks for a retry when the server is unreachable', async () => {
  apiMock.onPost('/auth/codes').networkError();

  await submitEmail('ana@example.org');

  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
});

test('continues to the code when one was sent moments ago', async () => {
  apiMock.onPost('/auth/codes').reply(429, buildErrorBody('resend_too_soon'));

  const { onNavigate } = await submitEmail('ana@example.org');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith(
      'SignInCode',
      expect.objectContaining({ email: 'ana@example.org' }),
    ),
  );
});
