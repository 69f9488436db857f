import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import type { PhotosAdapter, PhotoSelection } from '../photos';

const MAX_LONG_EDGE = 2048;
const TARGET_BYTE_COUNT = 1_000_000;
const JPEG_QUALITIES = [0.85, 0.7, 0.55];
const LOWEST_JPEG_QUALITY = 0.4;

type FileOpener = (uri: string) => Promise<Blob>;

async function pickPhotos(maxCount: number): Promise<PhotoSelection> {
  // Limited access counts as granted.
  const { granted } = await requestMediaLibraryPermissionsAsync();
  if (!granted) return { isAccessDenied: true, uris: [] };

  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  // Android's document picker ignores `selectionLimit`.
  return { isAccessDenied: false, uris: (assets ?? []).slice(0, maxCount).map((asset) => asset.uri) };
}

/** Measures the decoded image, because the picker's dimensions may be zero or ignore the orientation. */
async function renderWithinLongEdge(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= MAX_LONG_EDGE) return original;

    const size = width >= height ? { width: MAX_LONG_EDGE } : { height: MAX_LONG_EDGE };
    const resized = await context.resize(size).renderAsync();
    original.release();
    return resized;
  } finally {
    context.release();
  }
}

async function compressPhoto(uri: string, openFile: FileOpener): Promise<Blob> {
  const image = await renderWithinLongEdge(uri);

  async function saveJpeg(quality: number) {
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return openFile(saved.uri);
  }

  try {
    for (const quality of JPEG_QUALITIES) {
      const file = await saveJpeg(quality);
      if (file.size <= TARGET_BYTE_COUNT) return file;
    }
    return await saveJpeg(LOWEST_JPEG_QUALITY);
  } finally {
    image.release();
  }
}

export function createPhotosAdapter(openFile: FileOpener): PhotosAdapter {
  return { pickPhotos, compressPhoto: (uri) => compressPhoto(uri, openFile) };
}

/** React Native's `FormData` takes this descriptor where a browser's takes a `Blob`, and streams the file. */
async function describeFile(uri: string): Promise<Blob> {
  const descriptor = { uri, name: 'photo.jpg', type: 'image/jpeg', size: new File(uri).size };
  return descriptor as typeof descriptor & Blob;
}

export const photos = createPhotosAdapter(describeFile);
