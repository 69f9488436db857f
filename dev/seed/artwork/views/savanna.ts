import { colors, mixColors } from '../drawing/colors';
import { clipShape, drawGradient, drawGroundShadow } from '../drawing/effects';
import {
  drawAt,
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  repeatGrid,
  repeatShape,
  serializeShape,
  type Shape,
} from '../drawing/shapes';
import { getRandom } from '../drawing/variation';
import { drawMeadow, drawRidge, drawSky } from '../objects/landscape';
import { drawFoliage } from '../objects/plants';

function drawAcacia(): Shape {
  const canopy = `<g transform="scale(1 0.36)">${serializeShape(drawFoliage('#55803F'))}</g>`;
  return [
    drawGroundShadow(0, 0, 70),
    drawLine('M0 0Q4-40-4-60', colors.walnut, 8),
    drawLine('M-4-58Q-20-84-56-102M-3-58L4-120M1-46Q24-84 58-100', colors.walnut, 4),
    drawAt(-52, -108, canopy),
    drawAt(54, -106, canopy),
    drawAt(0, -126, canopy, 1.35),
  ];
}

function drawGiraffe(): Shape {
  const body =
    'M-28-50Q-28-66-6-68Q8-72 24-124l6-4 16 10-2 5-12-2Q24-80 20-56L19 0h-4L11-42H-14L-22 0h-4l2-40Z';
  const spots = repeatGrid(8, 11, (column, row) =>
    drawCircle(column * 8 - 28 + (row % 2) * 4, row * 7.5 - 116, 2.6, colors.walnut),
  );
  return [
    drawGroundShadow(0, 0, 40),
    drawLine('M-17-46L-12-1M10-46L6-1M27-126l-2-8M-28-56l-5 22', colors.walnut, 2.6),
    drawPath(body, '#DE9238'),
    clipShape(body, spots),
  ];
}

export function drawSavanna(): Shape {
  const towers = repeatShape(13, (index) =>
    drawRect(
      250 + index * 15,
      getRandom(index + 4, 208, 262),
      13,
      80,
      mixColors(colors.coral, colors.plum, getRandom(index, 0.15, 0.45)),
      1,
    ),
  );
  return [
    drawSky(330, '#F0A482', '#FBD08E', colors.sun),
    drawRidge('M0 250q40-36 80-20q30-22 60-4q40-14 90 30T640 240', '#DC9C88'),
    towers,
    drawRidge('M0 286Q200 268 380 286T640 278', '#A5A55B'),
    drawGradient('M0 322Q240 296 640 326V480H0Z', '#F0C466', '#CF8F3E'),
    drawAt(560, 312, drawAcacia(), 0.5),
    drawAt(170, 372, drawAcacia(), 1.35),
    drawAt(390, 388, drawGiraffe()),
    drawAt(462, 394, drawGiraffe(), 0.62),
    drawMeadow(380, '#A2772F', colors.sun),
  ];
}
