import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

const mockDirectory = { create: jest.fn() };

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => mockDirectory),
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn(async () => ({ uri: 'file:///export.zip' })) }),
}));

const download = {
  url: '/me/export',
  headers: { Authorization: 'Bearer token' },
  fileName: 'export.zip',
  mimeType: 'application/zip',
};

test('downloads with the given headers', async () => {
  await sharing.shareDownload(download);

  expect(jest.mocked(File.downloadFileAsync).mock.lastCall?.[2]?.headers).toEqual(download.headers);
});

test('shares the downloaded file', async () => {
  await sharing.shareDownload(download);

  expect(shareAsync).toHaveBeenCalledWith('file:///export.zip', { mimeType: 'application/zip' });
});

test('rejects when the download fails', async () => {
  jest.mocked(File.downloadFileAsync).mockRejectedValueOnce(new Error('status 503'));

  await expect(sharing.shareDownload(download)).rejects.toThrow('status 503');
});
