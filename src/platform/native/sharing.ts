import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharingAdapter } from '../sharing';
import { DOWNLOAD_DIRECTORY_NAME } from './temporary-files';

export const sharing: SharingAdapter = {
  // On Android the sheet closes before the receiving app has read the file, so the file stays.
  async shareDownload({ url, headers, fileName, mimeType }) {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const file = await File.downloadFileAsync(url, new File(directory, fileName), {
      headers,
      idempotent: true,
    });
    await shareAsync(file.uri, { mimeType });
  },
};
