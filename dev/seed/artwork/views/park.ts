import { colors } from '../drawing/colors';
import { drawGradient, drawShaded } from '../drawing/effects';
import {
  drawAt,
  drawCircle,
  drawLine,
  drawRect,
  repeatGrid,
  repeatShape,
  type Shape,
} from '../drawing/shapes';
import { cycleColor, getRandom } from '../drawing/variation';
import { drawSky } from '../objects/landscape';
import { drawTree } from '../objects/plants';

function drawRowHouse(index: number): Shape {
  const wall = cycleColor([colors.blush, colors.cream, colors.coral, colors.sun], index);
  const windows = repeatGrid(4, 3, (column, row) =>
    drawRect(10 + column * 20, 12 + row * 30, 11, 19, colors.blue, 2),
  );
  const roof = [
    drawRect(66, -42, 10, 18, colors.terracotta),
    drawShaded('M-2 0L10-28H82L94 0Z', '#66729E'),
    [24, 56].map((x) => drawRect(x, -19, 12, 14, colors.cream, 3)),
  ];
  return drawAt(index * 92, getRandom(index + 6, 236, 272), [
    drawShaded('M0 0H92V170H0Z', wall),
    windows,
    roof,
  ]);
}

export function drawPark(): Shape {
  const clockTower = [
    drawShaded('M-19 0h38v130h-38Z', colors.sand),
    drawShaded('M-23 0Q-4-24 0-76Q4-24 23 0Z', colors.teal),
    drawCircle(0, 22, 11, colors.cream),
    drawLine('M0 15v7l5 3', colors.ink, 1.5),
  ];
  const trees = [30, 170, 330, 480, 610].map((x, index) =>
    drawAt(
      x,
      446,
      drawTree(cycleColor([colors.leaf, '#E9A43C', colors.olive], index)),
      getRandom(index, 0.75, 1),
    ),
  );
  return [
    drawSky(230, colors.azure, colors.sky, colors.blush),
    drawAt(410, 170, clockTower),
    repeatShape(7, drawRowHouse),
    drawGradient('M0 380H640V480H0Z', colors.lime, colors.leaf),
    trees,
  ];
}
