import { colors, lightenColor, type Palette } from '../drawing/colors';
import { addShadow, drawGlow, setOpacity } from '../drawing/effects';
import {
  drawAt,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  repeatShape,
  type Shape,
} from '../drawing/shapes';
import { getRandom } from '../drawing/variation';
import { drawLeaf } from '../objects/plants';

function repeatRadially(count: number, radius: number, shape: Shape): Shape {
  return repeatShape(count, (index) =>
    drawAt(0, 0, drawAt(0, -radius, shape), 1, (index * 360) / count + radius),
  );
}

function drawPlate(rimColor: string, food: Shape): Shape {
  return [
    addShadow(drawCircle(0, 0, 50, colors.cream)),
    repeatRadially(22, 44, drawEllipse(0, 0, 2, 3.4, rimColor)),
    drawCircle(0, 0, 37, colors.linen),
    food,
  ];
}

/** A laid table, seen from above. */
export function drawDinner({ floor, primary, accent }: Palette, dish: 'paella' | 'shakshuka'): Shape {
  const lemon = [
    drawCircle(0, 0, 11, '#FFD84D'),
    drawCircle(0, 0, 9, colors.cream),
    repeatRadially(7, 1, drawPath('M0 0L-3-7H3Z', '#FFD84D')),
  ];
  const herbs = repeatShape(46, (index) =>
    drawAt(
      getRandom(index, -54, 54),
      getRandom(index + 50, -54, 54),
      drawLeaf(colors.leaf),
      0.17,
      index * 47,
    ),
  );
  const dishes = {
    paella: [
      drawCircle(0, 0, 80, colors.mustard),
      [18, 30, 42, 54, 66, 75].map((radius) =>
        repeatRadially(radius / 1.5, radius, drawLine('M0 0l3 2', colors.sun, 1.5)),
      ),
      repeatRadially(7, 56, [
        drawLine('M-10 6C-14-12 14-12 10 4', colors.terracotta, 8),
        drawLine('M-10 4C-12-10 12-10 10 2', colors.coral, 3),
      ]),
      repeatRadially(5, 29, [drawEllipse(0, 0, 7, 12, colors.navy), drawEllipse(0, 0, 3.5, 7, colors.coral)]),
      lemon,
    ],
    shakshuka: [
      drawCircle(0, 0, 80, '#C6452D'),
      [24, 48, 70].map((radius) => repeatRadially(12, radius, drawLine('M0 0q6-4 10 2', colors.coral, 3))),
      repeatRadially(5, 44, [
        drawPath('M-19 0C-22-22 14-24 19-6S6 22-6 18-18 10-19 0', colors.cream),
        drawCircle(0, -1, 8.5, colors.mustard),
      ]),
    ],
  };
  const pan = [
    addShadow([
      drawLine('M-84-18h-20v36h20M84-18h20v36h-20', colors.ink, 6),
      drawCircle(0, 0, 88, colors.ink),
    ]),
    dishes[dish],
    herbs,
  ];
  const salad = [
    repeatRadially(9, 3, drawAt(0, 0, drawLeaf(colors.leaf), 0.75)),
    repeatRadially(6, 1, drawAt(0, 0, drawLeaf(colors.sage), 0.55)),
    repeatRadially(5, 18, drawCircle(0, 0, 5, colors.terracotta)),
    repeatRadially(4, 9, drawRect(-3, -3, 6, 6, colors.cream, 1)),
  ];
  const wineGlass = [
    addShadow(setOpacity(0.7, drawCircle(0, 0, 16, colors.cream))),
    drawCircle(0, 0, 12, '#8E2C48'),
    drawLine('M-7-3q2-4 6-5', colors.blush, 1.6),
  ];
  const setting = [
    addShadow(drawRect(-82, -36, 26, 76, accent, 2)),
    drawLine('M-69 34V-28M-74-28v12q5 7 10 0v-12M62 34V-30q7 12 1 30', colors.cream, 2.4),
    drawPlate(colors.blue, drawAt(0, 0, [dishes[dish], herbs], 0.34)),
    drawAt(72, -56, wineGlass),
  ];
  const bread = [
    addShadow(drawRect(-44, -62, 88, 124, colors.sand, 12)),
    repeatShape(4, (index) => [
      drawEllipse(0, index * 26 - 39, 32, 16, colors.wood),
      drawEllipse(0, index * 26 - 40, 28, 12, colors.cream),
    ]),
  ];
  const table = [
    drawRect(0, 0, 640, 480, floor),
    setOpacity(
      0.25,
      repeatShape(10, (index) => drawLine(`M0 ${index * 52}H640`, colors.walnut, 1.5)),
    ),
    drawRect(0, 150, 640, 180, primary),
    drawLine('M0 160H640M0 166H640M0 314H640M0 320H640', lightenColor(primary, 0.7), 2),
  ];
  const candle = [
    drawGlow(0, 0, 50),
    drawCircle(0, 0, 10, colors.cream),
    drawCircle(0, 0, 3.5, colors.mustard),
  ];
  return [
    table,
    [116, 320, 524].map((x) => [drawAt(x, 396, setting), drawAt(x, 84, setting, 1, 180)]),
    drawAt(320, 240, pan, 1.04, -18),
    drawAt(112, 240, drawPlate(colors.terracotta, salad), 1.2),
    drawAt(536, 240, bread, 0.95, 14),
    drawAt(202, 206, candle),
    drawAt(448, 278, candle),
    drawAt(30, 200, lemon),
    drawAt(612, 280, lemon),
  ];
}
