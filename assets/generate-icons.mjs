// Derives the app icons from mark.svg. Run it with `node assets/generate-icons.mjs`.
import path from 'node:path';

import sharp from 'sharp';

const ICON_SIZE = 1024;
const NAVY = '#0D2A57';
const TRANSPARENT = '#00000000';

async function renderIcon({ markScale, background }) {
  const mark = await sharp(path.join(import.meta.dirname, 'mark.svg'))
    .resize(Math.round(ICON_SIZE * markScale))
    .toBuffer();
  return sharp({ create: { width: ICON_SIZE, height: ICON_SIZE, channels: 4, background } }).composite([
    { input: mark },
  ]);
}

// The App Store rejects an icon that has an alpha channel.
const icon = await renderIcon({ markScale: 1, background: NAVY });
await icon.removeAlpha().toFile(path.join(import.meta.dirname, 'icon.png'));

// Android launchers may mask everything outside the central circle, 61% of the width.
const adaptiveIcon = await renderIcon({ markScale: 0.66, background: TRANSPARENT });
await adaptiveIcon.toFile(path.join(import.meta.dirname, 'adaptive-icon.png'));

const splashIcon = await renderIcon({ markScale: 1, background: TRANSPARENT });
await splashIcon.toFile(path.join(import.meta.dirname, 'splash-icon.png'));
