import { fireEvent, screen } from '@testing-library/react-native';

import type { DirectoryEntry, DirectorySummary } from '@/api/generated';
import { apiMock, buildMemberSummary, renderScreen } from '@/testing';

import { FellowsScreen } from './FellowsScreen';

function buildEntry(id: string, name: string): DirectoryEntry {
  return { id, member: buildMemberSummary({ id, name }), hosting: false };
}

const ines = buildEntry('ines', 'Inês Carvalho');
const jose = buildEntry('jose', 'José Álvarez');

async function renderDirectory(items = [ines]) {
  const summary: DirectorySummary = { memberCount: 248, cityCount: 61, cohorts: ['2019'] };
  apiMock.onGet('/directory-summary').reply(200, summary);
  apiMock.onGet('/members').reply(200, { items });
  const result = renderScreen(FellowsScreen);
  await screen.findByText('Inês Carvalho');
  return result;
}

test('shows the number of members and cities', async () => {
  await renderDirectory();

  expect(await screen.findByText('248 members in 61 cities')).toBeOnTheScreen();
});

test('counts a member who joined after the summary was loaded', async () => {
  apiMock.onGet('/directory-summary').reply(200, { memberCount: 1, cityCount: 0, cohorts: [] });
  apiMock.onGet('/members').reply(200, { items: [ines, jose] });

  renderScreen(FellowsScreen);

  expect(await screen.findByText('2 members')).toBeOnTheScreen();
});

test('searches as the viewer types', async () => {
  apiMock.onGet('/members?q=jose').reply(200, { items: [jose] });
  await renderDirectory();

  fireEvent.changeText(screen.getByRole('searchbox'), 'jose ');

  expect(await screen.findByText('José Álvarez')).toBeOnTheScreen();
});

test.each([
  ['Hosting', '/members?hosting=true'],
  ['Cohort 2019', '/members?cohort=2019'],
])('filters by %s', async (chipLabel, url) => {
  apiMock.onGet(url).reply(200, { items: [jose] });
  await renderDirectory();

  fireEvent.press(await screen.findByRole('checkbox', { name: chipLabel }));

  expect(await screen.findByText('José Álvarez')).toBeOnTheScreen();
});

test('a search without results leads back to the whole directory', async () => {
  apiMock.onGet('/members?q=xyz').reply(200, { items: [] });
  await renderDirectory();
  fireEvent.changeText(screen.getByRole('searchbox'), 'xyz');

  fireEvent.press(await screen.findByRole('button', { name: 'Show everyone' }));

  expect(await screen.findByText('Inês Carvalho')).toBeOnTheScreen();
});

test('opens a chat from a row', async () => {
  const { onNavigate } = await renderDirectory();

  fireEvent.press(screen.getByRole('button', { name: 'Message Inês Carvalho' }));

  expect(onNavigate).toHaveBeenCalledWith('Chat', { memberId: 'ines' });
});

test('the viewer’s own row has no message button', async () => {
  await renderDirectory([buildEntry('viewer-id', 'Amara Okafor'), ines]);

  expect(screen.getByText('You')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Message Amara Okafor' })).toBeNull();
});
