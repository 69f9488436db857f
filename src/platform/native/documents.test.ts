import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { documents } from './documents';

const mockBytes = new ArrayBuffer(8);
const mockFile = { arrayBuffer: async () => mockBytes, delete: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));

const asset = { name: 'fellows.csv', size: 8, uri: 'file:///cache/fellows.csv', lastModified: 0 };

beforeEach(() => {
  mockFile.delete.mockClear();
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
});

test('reads the bytes at the picked file URI', async () => {
  const picked = await documents.pickDocument();

  expect(await picked?.readBytes()).toBe(mockBytes);
  expect(File).toHaveBeenLastCalledWith(asset.uri);
});

test('deletes the cached copy after reading it', async () => {
  const picked = await documents.pickDocument();

  await picked?.readBytes();

  expect(mockFile.delete).toHaveBeenCalledTimes(1);
});

test('resolves to undefined when the member cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await documents.pickDocument()).toBeUndefined();
});
