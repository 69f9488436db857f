import { existsSync, mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { phoneViewport, projectRoot } from './base-config';
import { selectedVariants } from './variants';

export const screenshotDirectory = path.join(projectRoot, 'screenshots');

const screensPerSheet = 5;
const labelHeight = 30;

function renderTile(filePath) {
  const label = `<svg width="${phoneViewport.width}" height="${labelHeight}">
    <text x="4" y="20" font-family="sans-serif" font-size="16">${path.basename(filePath, '.png')}</text>
  </svg>`;
  return sharp(filePath)
    .resize(phoneViewport.width)
    .extend({ top: labelHeight, background: 'white' })
    .composite([{ input: Buffer.from(label), gravity: 'north' }])
    .png({ compressionLevel: 0 })
    .toBuffer();
}

async function writeFeatureSheets(variant, feature) {
  const inputDirectory = path.join(screenshotDirectory, variant, feature);
  const outputDirectory = path.join(screenshotDirectory, 'sheets');
  mkdirSync(outputDirectory, { recursive: true });

  const fileNames = readdirSync(inputDirectory);
  for (let sheetIndex = 0; sheetIndex * screensPerSheet < fileNames.length; sheetIndex++) {
    const sheetFiles = fileNames.slice(sheetIndex * screensPerSheet, (sheetIndex + 1) * screensPerSheet);
    const tiles = await Promise.all(
      sheetFiles.map((fileName) => renderTile(path.join(inputDirectory, fileName))),
    );
    const sheet =
      tiles.length > 1
        ? sharp(tiles, { join: { across: tiles.length, shim: 12, background: 'gray' } })
        : sharp(tiles[0]);
    await sheet
      .png({ compressionLevel: 1 })
      .toFile(path.join(outputDirectory, `${feature}-${variant}-${sheetIndex + 1}.png`));
  }
}

export default async function writeContactSheets() {
  for (const variant of selectedVariants) {
    const variantDirectory = path.join(screenshotDirectory, variant);
    for (const feature of existsSync(variantDirectory) ? readdirSync(variantDirectory) : []) {
      await writeFeatureSheets(variant, feature);
    }
  }
}
