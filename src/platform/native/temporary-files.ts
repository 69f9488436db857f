import { Directory, Paths } from 'expo-file-system';

import type { TemporaryFilesAdapter } from '../temporary-files';

export const DOWNLOAD_DIRECTORY_NAME = 'downloads';

/** Expo's modules write to the last three. A picked photo's copy still has its GPS tags. */
const DIRECTORY_NAMES = [DOWNLOAD_DIRECTORY_NAME, 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

export const temporaryFiles: TemporaryFilesAdapter = {
  deleteFiles() {
    for (const name of DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
