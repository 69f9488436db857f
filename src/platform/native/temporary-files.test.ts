import { temporaryFiles } from './temporary-files';

const mockDirectoryNames = new Set<string>();

jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn((_parent, name: string) => ({
    exists: mockDirectoryNames.has(name),
    delete: () => mockDirectoryNames.delete(name),
  })),
}));

test.each(['downloads', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'])(
  'deletes the %s directory',
  (name) => {
    mockDirectoryNames.add(name);

    temporaryFiles.deleteFiles();

    expect(mockDirectoryNames).not.toContain(name);
  },
);
