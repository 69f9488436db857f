import { screen, userEvent } from '@testing-library/react-native';

import type { RosterEntry } from '@/api/generated';
import { apiMock, renderScreen } from '@/testing';

import { RosterScreen } from './RosterScreen';

const entry: RosterEntry = {
  id: 'entry-1',
  email: 'sara@example.org',
  name: 'Sara Haddad',
  organization: '',
  cohort: '2025',
  claimed: false,
};

function renderRoster(items: RosterEntry[]) {
  apiMock.onGet('/admin/roster').reply(200, { items, totals: { entryCount: items.length, claimedCount: 0 } });
  return renderScreen(RosterScreen, { viewer: { role: 'admin' } });
}

test('an empty roster leads to the import', async () => {
  const { onNavigate } = renderRoster([]);

  await userEvent.press(await screen.findByRole('button', { name: 'Import a roster' }));

  expect(onNavigate).toHaveBeenCalledWith('RosterImport', undefined);
});

test('a search without results names its text', async () => {
  apiMock.onGet('/admin/roster?q=zorro').reply(200, { items: [] });
  renderRoster([entry]);

  await userEvent.paste(await screen.findByLabelText('Name, email or cohort'), 'zorro');

  expect(await screen.findByText('Nobody matches “zorro”')).toBeOnTheScreen();
});

test('an entry is removed after a confirmation', async () => {
  apiMock.onDelete('/admin/roster/entry-1').reply(204);
  renderRoster([entry]);

  await userEvent.press(await screen.findByRole('button', { name: 'Remove Sara Haddad' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Remove from roster' }));

  expect(await screen.findByText('Removed from the roster')).toBeOnTheScreen();
});
