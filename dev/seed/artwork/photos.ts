import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { PictureName } from './pictures';

/**
 * Returns the path of the JPEG file in `directory` that replaces picture `name`: for 'bedroom-2', the
 * second file whose name starts with 'bedroom'. Any JPEG file is eligible when none has that prefix.
 */
export async function findPhoto(directory: string, name: PictureName): Promise<string> {
  const [subject = name, ordinal = '1'] = name.split(/-(?=\d+$)/);
  const fileNames = (await readdir(directory)).filter((fileName) => /\.jpe?g$/i.test(fileName)).sort();
  const subjectFileNames = fileNames.filter((fileName) => fileName.startsWith(subject));
  const candidates = subjectFileNames.length > 0 ? subjectFileNames : fileNames;
  const fileName = candidates[(Number(ordinal) - 1) % candidates.length];
  if (!fileName) {
    throw new Error(`SEED_PHOTO_DIRECTORY "${directory}" contains no JPEG file`);
  }
  return path.join(directory, fileName);
}
