import { colors, darkenColor } from '../drawing/colors';
import { setOpacity } from '../drawing/effects';
import { drawAt, drawPath, drawRect, repeatGrid, repeatShape, type Shape } from '../drawing/shapes';
import { getRandom } from '../drawing/variation';
import { drawSky } from '../objects/landscape';

/** A row of towers whose roofs are near `roofY`. */
export function drawTowers(roofY: number, color: string): Shape {
  return repeatShape(15, (index) => {
    const seed = roofY + index;
    const wall = darkenColor(color, getRandom(seed + 2, 0, 0.14));
    const spire = index % 4 === 2 ? drawPath('M7 1v-14h7v-12h5l2-26 2 26h5v12h7V1Z', wall) : [];
    const windows = repeatGrid(4, 12, (column, row) =>
      getRandom(seed * 53 + column * 13 + row, 0, 1) > 0.55
        ? drawRect(6 + column * 8.5, 8 + row * 13, 4, 6, colors.sun)
        : [],
    );
    return drawAt(index * 45 - (roofY % 31), roofY + getRandom(seed, -34, 34), [
      drawRect(0, 0, 42, 300, wall),
      drawRect(42, 14, 4, 300, darkenColor(wall)),
      spire,
      setOpacity(0.8, windows),
    ]);
  });
}

export function drawSkyline(): Shape {
  return [
    drawSky(360, '#7C86BC', '#F5B49C', colors.sun),
    drawTowers(232, '#D79C9E'),
    drawTowers(296, '#94769F'),
    drawTowers(372, '#44507F'),
  ];
}
