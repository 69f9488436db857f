/** Natural Earth has no streets. This generated pattern only gives a close view a sense of scale and motion. */
import type { MapColors } from '@/theme/map-colors';

import type { Viewport } from './viewport';

const MIN_SCALE = 256 * 2 ** 9;
const MIN_BLOCK_PIXELS = 20;
const BLOCKS_PER_AVENUE = 7;

/** Returns a repeatable pseudo-random number in [0, 1). */
function hashCell(column: number, row: number, seed: number) {
  const mixed = Math.imul(column ^ Math.imul(row + seed, 0x9e3779b1), 0x85ebca6b);
  return (Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35) >>> 0) / 2 ** 32;
}

function isPark(column: number, row: number) {
  return hashCell(Math.floor(column / 3), Math.floor(row / 2), 1) < 0.07 || hashCell(column, row, 2) < 0.02;
}

export function drawStreets(context: CanvasRenderingContext2D, viewport: Viewport, colors: MapColors) {
  const { center, scale, width, height } = viewport;
  if (scale < MIN_SCALE) return;

  const blockPixels = (MIN_BLOCK_PIXELS * scale) / 2 ** Math.floor(Math.log2(scale));
  const left = (center.x * scale - width / 2) / blockPixels;
  const top = (center.y * scale - height / 2) / blockPixels;
  const getCorner = (column: number, row: number): [number, number] => [
    (column - left + 2.2 * Math.sin(row / 8) + 0.5 * Math.sin(column / 1.9)) * blockPixels,
    (row - top + 2.2 * Math.sin(column / 10) + 0.5 * Math.sin(row / 1.7)) * blockPixels,
  ];

  const [parks, streets, avenues] = [new Path2D(), new Path2D(), new Path2D()];
  const margin = 4;
  for (let column = Math.floor(left) - margin; column < left + width / blockPixels + margin; column++) {
    for (let row = Math.floor(top) - margin; row < top + height / blockPixels + margin; row++) {
      if (isPark(column, row)) {
        parks.moveTo(...getCorner(column, row));
        parks.lineTo(...getCorner(column + 1, row));
        parks.lineTo(...getCorner(column + 1, row + 1));
        parks.lineTo(...getCorner(column, row + 1));
      }
      const edges = [
        { end: getCorner(column + 1, row), line: row, bordersPark: isPark(column, row - 1), seed: 3 },
        { end: getCorner(column, row + 1), line: column, bordersPark: isPark(column - 1, row), seed: 40 },
      ];
      for (const { end, line, bordersPark, seed } of edges) {
        const isAvenue = line % BLOCKS_PER_AVENUE === 0;
        const isOmitted = (bordersPark && isPark(column, row)) || hashCell(column, row, seed) < 0.14;
        if (isOmitted && !isAvenue) continue;
        const path = isAvenue ? avenues : streets;
        path.moveTo(...getCorner(column, row));
        path.lineTo(...end);
      }
    }
  }

  context.fillStyle = colors.park;
  context.fill(parks);
  context.strokeStyle = colors.road;
  context.lineCap = 'round';
  context.lineWidth = 2;
  context.stroke(streets);
  context.lineWidth = 5.5;
  context.stroke(avenues);
}
