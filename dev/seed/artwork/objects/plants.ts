import { colors, darkenColor, lightenColor, mixColors } from '../drawing/colors';
import { drawGroundShadow, drawShaded } from '../drawing/effects';
import {
  drawAt,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  mirrorShape,
  repeatShape,
  type Shape,
} from '../drawing/shapes';
import { cycleColor, getRandom } from '../drawing/variation';

export function drawLeaf(color: string): Shape {
  return [
    drawPath('M0 0C-15-8-14-28 0-42C14-28 15-8 0 0', color),
    drawPath('M0 0C-15-8-14-28 0-42Q-2-20 0 0', mixColors(color, colors.sun, 0.2)),
  ];
}

/** A rounded mass of leaves, about 100 wide, centred on the origin and lit from the upper left. */
export function drawFoliage(color: string, fruitColor?: string): Shape {
  const drawScattered = (count: number, drawItem: (index: number, brightness: number) => Shape) =>
    repeatShape(count, (index) => {
      const distance = 48 * Math.sqrt(index / count) + getRandom(index, -4, 4);
      const [x, y] = [Math.cos(index * 2.4) * distance, Math.sin(index * 2.4) * distance * 0.8];
      return drawAt(x, y, drawItem(index, (70 - x * 0.5 - y) / 140), 1, getRandom(index + 9, 0, 360));
    });
  return [
    drawEllipse(0, 0, 45, 36, mixColors(color, colors.navy, 0.28)),
    drawScattered(130, (index, brightness) =>
      drawPath(
        'M-8 0Q0-7 8 0Q0 7-8 0',
        mixColors(
          mixColors(color, colors.navy, 0.3),
          mixColors(color, colors.sun, 0.4),
          brightness * getRandom(index + 3, 0.6, 1),
        ),
      ),
    ),
    fruitColor ? drawScattered(14, () => drawEllipse(0, 0, 3.6, 2.9, fruitColor)) : [],
  ];
}

export function drawTree(color: string, fruitColor?: string): Shape {
  const crown = drawFoliage(color, fruitColor);
  return [
    drawGroundShadow(6, 0, 56),
    drawPath('M-6 0Q0-50-22-100h6L1-66 16-104h6Q3-50 7 0Z', colors.walnut),
    drawAt(0, -150, crown),
    drawAt(-32, -114, crown, 0.8),
    drawAt(32, -112, crown, 0.8),
  ];
}

export function drawPine(color: string): Shape {
  const drawTier = (index: number) =>
    drawAt(
      0,
      -42 - index * 15,
      [
        drawPath('M0 0Q10 22 26 34Q0 41-26 34Q-10 22 0 0', color),
        drawPath('M0 0Q-2 22-8 37L-26 34Q-10 22 0 0', mixColors(color, colors.sun, 0.16)),
      ],
      1 - index * 0.14,
    );
  return [drawRect(-2, -10, 4, 12, darkenColor(color)), repeatShape(5, drawTier)];
}

export function drawFrond(color: string): Shape {
  const leaflets = mirrorShape(0, drawPath('M0 0Q14-4 25-22Q8-14 0 0', color));
  return [
    drawLine('M0 0Q0-70 16-128', color, 1.6),
    repeatShape(12, (index) =>
      drawAt(
        1.6 + index * 0.6 + index ** 2 * 0.064,
        -44 - index * 7.6,
        leaflets,
        1.1 - index * 0.055,
        5 + index,
      ),
    ),
  ];
}

function drawPot(color: string): Shape {
  return [
    drawGroundShadow(6, 0, 38),
    drawShaded('M-23-42h46Q25-8 14 0h-28Q-25-8-23-42', color),
    drawRect(-25, -45, 50, 8, lightenColor(color), 3),
    drawLine('M-18-22l6-6 6 6 6-6 6 6 6-6 6 6', lightenColor(color, 0.6), 1.4),
  ];
}

export function drawPottedPalm(potColor: string): Shape {
  return [
    [-44, 30, -26, 14, -8].map((degrees, index) =>
      drawAt(
        0,
        -38,
        drawFrond(index < 2 ? colors.forest : mixColors(colors.forest, colors.leaf, index / 4)),
        0.8 + index * 0.08,
        degrees,
      ),
    ),
    drawPot(potColor),
  ];
}

export function drawPottedFig(potColor: string): Shape {
  const leaves = repeatShape(11, (index) =>
    drawAt(
      0,
      -62 - index * 9,
      drawLeaf(cycleColor([colors.forest, colors.leaf, '#3A7355'], index)),
      1.3 - index * 0.035,
      (-1) ** index * (84 - index * 7),
    ),
  );
  return [drawLine('M0-40V-150', colors.walnut, 3), leaves, drawPot(potColor)];
}

export function drawPottedShrub(potColor: string, flowerColor?: string): Shape {
  return [drawPot(potColor), drawAt(0, -68, drawFoliage(colors.leaf, flowerColor), 0.75)];
}

/** A trailing stem that hangs from the origin. */
export function drawVine(leafCount: number): Shape {
  return repeatShape(leafCount, (index) =>
    drawAt(
      Math.sin(index * 0.6) * 3,
      index * 7,
      drawLeaf(cycleColor([colors.leaf, colors.sage, colors.leaf], index)),
      0.36,
      180 + (-1) ** index * 48,
    ),
  );
}

export function drawVase(color: string): Shape {
  const sprig = [
    drawLine('M0 0V-40', colors.forest, 1),
    repeatShape(6, (index) => drawAt(0, -14 - index * 5, drawLeaf(colors.leaf), 0.28, (-1) ** index * 46)),
  ];
  return [
    [-24, 2, 26].map((degrees) => drawAt(0, -24, sprig, 1, degrees)),
    drawShaded('M-5-30h10v7C17-16 14 0 7 0H-7C-14 0-17-16-5-23Z', color),
  ];
}
