import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies, renderScreen } from '@/testing';

import { PrivacyScreen } from './PrivacyScreen';

function hideOrganization() {
  fireEvent(screen.getByRole('switch', { name: 'Show my organization' }), 'valueChange', false);
}

test('previews a change while it is being saved', async () => {
  apiMock.onPatch('/me/privacy').reply(() => new Promise(() => {}));
  renderScreen(PrivacyScreen, { viewer: { organization: 'Ocean Lab' } });

  hideOrganization();

  await waitFor(() =>
    expect(getRequestBodies('patch', '/me/privacy')).toEqual([{ showOrganization: false }]),
  );
  expect(screen.queryByText('Ocean Lab')).toBeNull();
});

test('reverts and reports a change that was not saved', async () => {
  apiMock.onPatch('/me/privacy').networkError();
  renderScreen(PrivacyScreen, { viewer: { organization: 'Ocean Lab' } });

  hideOrganization();

  expect(await screen.findByText(/That change wasn’t saved/)).toBeOnTheScreen();
  expect(await screen.findByText('Ocean Lab')).toBeOnTheScreen();
});
