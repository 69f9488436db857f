import { screen, userEvent } from '@testing-library/react-native';

import type { DeletionPreview } from '@/api/generated';
import { getSessionToken } from '@/stores/session';
import { apiMock, buildErrorBody, renderScreen } from '@/testing';
import { buildStayRequest } from '@/testing/stay-builders';

import { DeleteAccountScreen } from './DeleteAccountScreen';

const PATH = '/me/deletion';
const emptyPreview: DeletionPreview = {
  requests: [],
  listingCount: 0,
  postCount: 0,
  photoCount: 0,
  messageCount: 0,
  reviewCount: 0,
  needsSuccessor: false,
  keepsAddressHmac: false,
};

function renderPreview(overrides: Partial<DeletionPreview> = {}) {
  apiMock.onGet(PATH).reply(200, { ...emptyPreview, ...overrides });
  return renderScreen(DeleteAccountScreen);
}

async function submitConfirmation(text: string) {
  await userEvent.paste(await screen.findByLabelText('Type DELETE to confirm'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
}

test('typing DELETE deletes the account and signs out', async () => {
  apiMock.onPost(PATH, { confirmation: 'DELETE' }).reply(204);
  renderPreview();

  await submitConfirmation('DELETE ');

  await screen.findByText('Your account is deleted');
  expect(getSessionToken()).toBeUndefined();
});

test('any other word deletes nothing', async () => {
  renderPreview();

  await submitConfirmation('yes');

  expect(await screen.findByText('Type DELETE in capital letters.')).toBeOnTheScreen();
  expect(apiMock.history.post).toHaveLength(0);
});

test('a refused deletion keeps the session', async () => {
  apiMock.onPost(PATH).reply(409, buildErrorBody('last_admin'));
  renderPreview();

  await submitConfirmation('DELETE');

  expect(await screen.findByText(/needs an admin/)).toBeOnTheScreen();
  expect(getSessionToken()).toBeDefined();
});

test.each<[string, Partial<DeletionPreview>, RegExp]>([
  ['a stay in progress', { requests: [buildStayRequest({ inProgress: true })] }, /under way/],
  ['the texts that remain', { messageCount: 12, reviewCount: 1 }, /12 messages · 1 review/],
  ['the address fingerprint', { keepsAddressHmac: true }, /fingerprint of your email/],
])('the preview names %s', async (_, overrides, expected) => {
  renderPreview(overrides);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('the last admin is led to the member list', async () => {
  const { onNavigate } = renderPreview({ needsSuccessor: true });

  await userEvent.press(await screen.findByRole('button', { name: 'Go to members' }));

  expect(onNavigate).toHaveBeenCalledWith('Admin', { section: 'members' });
});
