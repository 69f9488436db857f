import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentsAdapter } from '../documents';

export function createDocumentsAdapter(readFile: (uri: string) => Promise<ArrayBuffer>): DocumentsAdapter {
  return {
    async pickDocument() {
      // No type filter: Android's providers disagree on MIME types, so a filter hides valid files.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      return asset && { name: asset.name, byteCount: asset.size ?? 0, readBytes: () => readFile(asset.uri) };
    },
  };
}

/** Deletes the picker's copy after reading it, because a document can hold personal data. */
async function consumeCachedCopy(uri: string): Promise<ArrayBuffer> {
  const file = new File(uri);
  try {
    return await file.arrayBuffer();
  } finally {
    file.delete();
  }
}

export const documents = createDocumentsAdapter(consumeCachedCopy);
