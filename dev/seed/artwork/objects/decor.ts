import { colors, darkenColor, lightenColor, type Palette } from '../drawing/colors';
import { addShadow, drawGradient, drawGroundShadow, drawShaded, setOpacity } from '../drawing/effects';
import { drawAt, drawCircle, drawLine, drawPath, drawRect, repeatShape, type Shape } from '../drawing/shapes';
import { cycleColor, getRandom } from '../drawing/variation';
import { drawFrond, drawPottedShrub, drawVase } from './plants';

/** A cushion, centred on the origin. */
export function drawCushion(color: string): Shape {
  return addShadow([
    drawShaded('M-24-22Q0-17 24-22Q19 0 24 20Q0 24-24 20Q-19 0-24-22', color),
    setOpacity(0.6, drawLine('M0-11L11 1 0 13-11 1ZM0-4L4 1 0 6-4 1Z', colors.cream, 1.4)),
  ]);
}

/** A pillow, centred on the origin. */
export function drawPillow(): Shape {
  return addShadow(drawShaded('M-44-20Q0-27 44-20Q40 0 46 19Q0 25-46 19Q-40 0-44-20', colors.cream));
}

/** A frame around `print`, centred on the origin. */
function drawFrame(print: Shape): Shape {
  return [
    addShadow(drawRect(-30, -38, 60, 76, colors.walnut, 1)),
    drawRect(-27, -35, 54, 70, colors.cream),
    print,
  ];
}

export function drawLandscapePrint({ primary, accent }: Palette): Shape {
  return drawFrame([
    drawRect(-21, -29, 42, 58, colors.blush),
    drawCircle(5, -10, 9, colors.cream),
    drawPath('M-21 8Q-8-8 21 14V29H-21Z', accent),
    drawPath('M-21 22Q6 2 21 8V29H-21Z', primary),
  ]);
}

export function drawBotanicalPrint(): Shape {
  return drawFrame(drawAt(-3, 29, drawFrond(colors.forest), 0.42));
}

export function drawBooks(count: number, seed: number): Shape {
  return repeatShape(count, (index) => {
    const height = getRandom(seed * 7 + index, 22, 35);
    const color = cycleColor(
      [colors.terracotta, colors.linen, colors.navy, colors.mustard, colors.teal, colors.blush, colors.plum],
      seed + index * 3,
    );
    return [
      drawRect(index * 8, -height, 7.4, height, color, 1),
      drawRect(index * 8 + 1.5, 5 - height, 4.4, 2, lightenColor(color, 0.6)),
    ];
  });
}

/** A 100-wide bookcase with its top left corner at the origin. */
export function drawBookcase(shelfCount: number, seed: number): Shape {
  const drawShelf = (index: number) => {
    const isLeftAligned = (index + seed) % 2 === 0;
    const ornament =
      index % 3 === 1
        ? drawAt(0, 0, drawVase(colors.cream), 0.5)
        : drawAt(0, 0, drawPottedShrub(colors.coral), 0.3);
    return drawAt(0, 48 + index * 48, [
      drawGradient('M5-43h90V0H5Z', darkenColor(colors.walnut, 0.5), colors.walnut),
      drawAt(isLeftAligned ? 7 : 37, 0, drawBooks(7, seed + index)),
      drawAt(isLeftAligned ? 79 : 21, 0, ornament),
    ]);
  };
  return [
    addShadow(drawRect(0, 0, 100, shelfCount * 48 + 6, colors.wood, 2)),
    repeatShape(shelfCount, drawShelf),
  ];
}

export function drawCup(color: string): Shape {
  return [drawLine('M6-10c7 0 6 7-1 7', color, 1.8), drawShaded('M-7-13H7Q8 0 3 0H-3Q-8 0-7-13', color)];
}

export function drawTeapot(color: string): Shape {
  return [
    drawLine('M-9-20C-10-38 10-38 9-20', colors.walnut, 2),
    drawLine('M12-8q7-2 9-11', color, 4),
    drawShaded('M-10 0C-22-14-10-24 0-24S22-14 10 0Z', color),
    drawCircle(0, -25, 2.5, color),
  ];
}

export function drawFruitBowl(color: string): Shape {
  return [
    drawCircle(-11, -15, 7, colors.mustard),
    drawCircle(11, -15, 7, colors.sage),
    drawCircle(0, -19, 8, colors.coral),
    drawShaded('M-23-14h46Q19 0 7 0H-7Q-19 0-23-14', color),
  ];
}

export function drawCat(color: string): Shape {
  return [
    drawGroundShadow(0, 0, 40),
    drawShaded('M-18 0C-24-30 30-34 30-6Q30 0 20 0Z', color),
    drawLine('M2-23q3 4 2 9M11-23q3 4 1 9M20-19q2 3 0 7', darkenColor(color), 2),
    drawLine('M27-5Q22 4-4 1', darkenColor(color, 0.1), 6),
    drawPath('M-32-10l-1-16 9 6h6l9-6v16C-9 3-32 3-32-10', lightenColor(color)),
    drawLine('M-28-10q2 2 5 0M-18-10q2 2 5 0', colors.ink, 0.9),
  ];
}
