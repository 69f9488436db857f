import type { Page } from '@playwright/test';

import { type PictureName, renderPicture } from '../../dev/seed/artwork';

/** Presses the button that opens the photo library, and picks the seed's pictures there. */
export async function pickPhotos(page: Page, names: PictureName[], buttonName = 'Add photos') {
  const files = await Promise.all(
    names.map(async (name) => ({
      name: `${name}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await renderPicture(name),
    })),
  );
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(files);
}
