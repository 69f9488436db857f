import sharp from 'sharp';

import { drawAvatar } from './avatars';
import { findPhoto } from './photos';
import { drawPicture, type PictureName } from './pictures';

export type { PictureName };

/** Returns a 1280x960 JPEG: the illustration, or a photo from `SEED_PHOTO_DIRECTORY` when that is set. */
export async function renderPicture(name: PictureName): Promise<Buffer> {
  const photoDirectory = process.env.SEED_PHOTO_DIRECTORY;
  const source = photoDirectory ? await findPhoto(photoDirectory, name) : Buffer.from(drawPicture(name));
  return sharp(source).autoOrient().resize(1280, 960).jpeg({ quality: 90 }).toBuffer();
}

/** Returns a 512x512 JPEG portrait, the same on every call for one `handle`. */
export function renderAvatar(handle: string): Promise<Buffer> {
  return sharp(Buffer.from(drawAvatar(handle)))
    .resize(512, 512)
    .jpeg({ quality: 90 })
    .toBuffer();
}
