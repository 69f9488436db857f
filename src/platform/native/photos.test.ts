import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { photos } from './photos';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

function mockLibrary(granted: boolean, pickedUris?: string[]) {
  (requestMediaLibraryPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({
    assets: pickedUris?.map((uri) => ({ uri })) ?? null,
  });
}

/** The size of a saved file is its quality multiplied by `fullQualityByteCount`. */
function mockImage(width: number, height: number, fullQualityByteCount = 500_000) {
  async function saveAsync({ compress, format }: { compress: number; format: string }) {
    jest.mocked(File).mockImplementation(() => ({ size: compress * fullQualityByteCount }) as File);
    return { uri: `file:///cache/${compress}.${format}` };
  }
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return context;
}

describe('pickPhotos', () => {
  test('reports denied access', async () => {
    mockLibrary(false, ['file:///a.jpg']);

    expect(await photos.pickPhotos(3)).toEqual({ isAccessDenied: true, uris: [] });
  });

  test('returns no URI when the member cancels', async () => {
    mockLibrary(true);

    expect(await photos.pickPhotos(3)).toEqual({ isAccessDenied: false, uris: [] });
  });

  test('keeps to maxCount when the picker ignores it', async () => {
    mockLibrary(true, ['file:///a.jpg', 'file:///b.jpg', 'file:///c.jpg']);

    expect((await photos.pickPhotos(2)).uris).toEqual(['file:///a.jpg', 'file:///b.jpg']);
  });
});

describe('compressPhoto', () => {
  test.each([
    ['landscape', 4032, 3024, [[{ width: 2048 }]]],
    ['portrait', 3024, 4032, [[{ height: 2048 }]]],
    ['small', 1200, 900, []],
  ])('fits a %s photo within 2048 px', async (_name, width, height, expectedCalls) => {
    const context = mockImage(width, height);

    await photos.compressPhoto('file:///photo.jpg');

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  test('converts HEIC to a JPEG descriptor for FormData', async () => {
    mockImage(1200, 900);

    expect(await photos.compressPhoto('file:///photo.heic')).toMatchObject({
      uri: 'file:///cache/0.85.jpeg',
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
  });

  test('uses the highest quality that fits 1 MB', async () => {
    mockImage(2048, 1536, 1_600_000);

    expect(await photos.compressPhoto('file:///photo.jpg')).toMatchObject({ uri: 'file:///cache/0.55.jpeg' });
  });
});
