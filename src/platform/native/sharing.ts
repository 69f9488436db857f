import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharingAdapter } from '../sharing';

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

export const sharing: SharingAdapter = {
  // On Android the sheet closes before the receiving app has read the file, so the file stays.
  async shareDownload({ url, headers, fileName, mimeType }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const file = await File.downloadFileAsync(url, new File(directory, fileName), {
      headers,
      idempotent: true,
    });
    await shareAsync(file.uri, { mimeType });
  },

  deleteDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
