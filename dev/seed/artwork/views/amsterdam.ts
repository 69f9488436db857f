import { colors, darkenColor } from '../drawing/colors';
import { clipShape, drawShaded } from '../drawing/effects';
import {
  drawAt,
  drawCircle,
  drawLine,
  drawRect,
  repeatGrid,
  repeatShape,
  serializeShape,
  type Shape,
} from '../drawing/shapes';
import { cycleColor, getRandom } from '../drawing/variation';
import { drawSky, drawWater } from '../objects/landscape';
import { drawPottedShrub, drawTree } from '../objects/plants';

function drawCanalHouse(index: number): Shape {
  const wall = cycleColor(
    [colors.terracotta, colors.navy, colors.mustard, '#9A4A3A', colors.teal, colors.coral, colors.walnut],
    index,
  );
  const gable =
    index % 2 === 0 ? 'M0 0h8v-13h9v-13h9v-14h20v14h9v13h9V0h8' : 'M0 0Q20-6 20-32Q36-52 52-32Q52-6 72 0';
  const windows = repeatGrid(3, 5, (column, row) =>
    drawAt(8 + column * 20, 10 + row * 34, [
      drawRect(0, 0, 16, 25, colors.cream),
      drawRect(2, 2, 12, 21, getRandom(index * 31 + column * 5 + row, 0, 1) > 0.6 ? colors.sun : colors.blue),
      drawLine('M8 1v23M1 11h14', colors.cream, 1),
    ]),
  );
  return drawAt(index * 72 - 4, getRandom(index + 2, 140, 186), [
    drawShaded(`${gable}V200H0Z`, wall),
    drawLine(gable, colors.cream, 3),
    drawCircle(36, -16, 7, colors.cream),
    drawCircle(36, -16, 4.5, colors.navy),
    windows,
  ]);
}

export function drawAmsterdam(): Shape {
  const houses = clipShape('M0 0H640V340H0Z', repeatShape(9, drawCanalHouse));
  const reflection = `<g opacity="0.22" transform="matrix(1 0 0 -0.55 0 540)">${serializeShape(houses)}</g>`;
  const houseboat = [
    drawRect(-52, -28, 96, 24, colors.cream, 3),
    drawRect(-57, -32, 106, 6, colors.terracotta, 3),
    repeatShape(5, (index) => drawCircle(index * 18 - 40, -17, 4.5, colors.blue)),
    drawShaded('M-76-9H60L82-15Q76 10 56 10H-62Q-74 8-76-9', colors.forest),
    [-34, 22].map((x) => drawAt(x, -32, drawPottedShrub(colors.coral, colors.pink), 0.22)),
  ];
  return [
    drawSky(470, '#9CCDE2', colors.linen, colors.blush),
    houses,
    drawWater(346, colors.teal),
    reflection,
    drawRect(0, 338, 640, 16, darkenColor(colors.walnut)),
    drawRect(0, 336, 640, 4, colors.sand),
    [66, 356, 580].map((x) => drawAt(x, 338, drawTree(colors.olive), 0.56)),
    drawAt(230, 402, houseboat),
  ];
}
