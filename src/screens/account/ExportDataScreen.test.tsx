import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@/testing';

import { ExportDataScreen } from './ExportDataScreen';

test('the archive is downloaded with the session token in a header', async () => {
  const { adapters } = renderScreen(ExportDataScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Export and share' }));

  expect(adapters.sharing.shareDownload).toHaveBeenCalledWith(
    expect.objectContaining({ url: '/me/export', headers: { Authorization: 'Bearer test-token' } }),
  );
});

test('a failed download is reported', async () => {
  const shareDownload = jest.fn().mockRejectedValue(new Error('connection reset'));
  renderScreen(ExportDataScreen, { adapters: { sharing: { shareDownload, deleteDownloads: jest.fn() } } });

  await userEvent.press(await screen.findByRole('button', { name: 'Export and share' }));

  expect(await screen.findByText(/nothing was shared/)).toBeOnTheScreen();
});
