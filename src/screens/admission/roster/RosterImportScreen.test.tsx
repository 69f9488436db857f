import { screen, userEvent } from '@testing-library/react-native';

import type { RosterImportReport } from '@/api/generated';
import { apiMock, buildErrorBody, renderScreen } from '@/testing';

import { RosterImportScreen } from './RosterImportScreen';

const PREVIEW_PATH = '/admin/roster/preview';
const bytes = new ArrayBuffer(8);
const row = { rowNumber: 2, email: 'sara@example.org', name: '', organization: '', cohort: '' };
const report: RosterImportReport = {
  added: { count: 1, firstRows: [row] },
  skipped: [
    { reason: 'invalid_email', rows: { count: 1, firstRows: [{ ...row, rowNumber: 7, email: 'unknown' }] } },
  ],
  ignoredColumns: [],
};

async function chooseFile(byteCount = bytes.byteLength) {
  const pickDocument = async () => ({ name: 'fellows.csv', byteCount, readBytes: async () => bytes });
  renderScreen(RosterImportScreen, { viewer: { role: 'admin' }, adapters: { documents: { pickDocument } } });
  await userEvent.press(await screen.findByRole('button', { name: 'Choose a CSV file' }));
}

test('the preview names each skipped row and its reason', async () => {
  apiMock.onPost(PREVIEW_PATH).reply(200, report);

  await chooseFile();

  expect(await screen.findByText('Skipped: not an email address')).toBeOnTheScreen();
  expect(screen.getByText('Row 7')).toBeOnTheScreen();
});

test('confirming sends the previewed bytes', async () => {
  apiMock.onPost(/^\/admin\/roster/).reply(200, report);
  await chooseFile();

  await userEvent.press(await screen.findByRole('button', { name: 'Add 1 person' }));

  await screen.findByText('1 person added to the roster');
  expect(apiMock.history.post.find(({ url }) => url === '/admin/roster')?.data).toBe(bytes);
});

test('a failed import keeps the preview', async () => {
  apiMock.onPost(PREVIEW_PATH).reply(200, report);
  apiMock.onPost('/admin/roster').networkError();
  await chooseFile();

  await userEvent.press(await screen.findByRole('button', { name: 'Add 1 person' }));

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByText('1 person to add')).toBeOnTheScreen();
});

test('an unreadable file’s error names the row', async () => {
  apiMock
    .onPost(PREVIEW_PATH)
    .reply(400, buildErrorBody('roster_quote_misplaced', { 'rows.12': 'has a quote' }));

  await chooseFile();

  expect(await screen.findByText(/Row 12 has a stray quotation mark/)).toBeOnTheScreen();
});

test('a file over 10 MB is refused without an upload', async () => {
  await chooseFile(11_000_000);

  expect(await screen.findByText(/Split it/)).toBeOnTheScreen();
  expect(apiMock.history.post).toHaveLength(0);
});
