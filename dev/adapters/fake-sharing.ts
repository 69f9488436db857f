import axios from 'axios';

import type { SharingAdapter } from '@/platform/sharing';

/** Saves the file as a browser download. */
export const fakeSharing: SharingAdapter = {
  async shareDownload({ url, headers, fileName }) {
    const { data } = await axios.get<Blob>(url, { headers, responseType: 'blob' });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(data);
    link.download = fileName;
    link.click();
  },
};
