import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, renderScreen } from '@/testing';

import { BlockedMembersScreen } from './BlockedMembersScreen';

async function openConfirmation() {
  apiMock
    .onGet(/^\/blocks/)
    .replyOnce(200, { items: [{ id: 'member-2', name: 'Marcus Doyle', createdAt: '2027-03-01T12:00:00Z' }] });
  renderScreen(BlockedMembersScreen);
  await userEvent.press(await screen.findByRole('button', { name: 'Unblock Marcus Doyle' }));
}

test('removes an unblocked member from the list', async () => {
  await openConfirmation();
  apiMock.onDelete('/blocks/member-2').reply(204);
  apiMock.onGet(/^\/blocks/).reply(200, { items: [] });

  await userEvent.press(await screen.findByRole('button', { name: 'Yes, unblock' }));

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

test('keeps the block if the confirmation is cancelled', async () => {
  await openConfirmation();

  await userEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

  expect(apiMock.history.delete).toHaveLength(0);
});
