import { colors } from '../drawing/colors';
import { drawShaded } from '../drawing/effects';
import { drawAt, drawLine, drawPath, drawRect, repeatGrid, type Shape } from '../drawing/shapes';
import { getRandom } from '../drawing/variation';
import { drawRidge, drawSailboat, drawSky, drawWater } from '../objects/landscape';

export function drawCoast(): Shape {
  const cottage = [
    drawRect(0, 0, 16, 12, colors.cream),
    drawPath('M-2 0L3-6H13L18 0Z', colors.terracotta),
    drawLine('M5 4v3M11 4v3', colors.blue, 2),
  ];
  return [
    drawSky(290, '#7FC2E0', colors.sky, colors.peach, colors.blush),
    drawRidge('M0 226Q60 190 120 226T260 250H640', '#93B2C4'),
    drawWater(248, '#3FA7BA'),
    drawShaded('M350 262Q392 250 412 196C428 150 462 160 476 214Q510 180 560 200T640 190V268Z', '#6FA295'),
    drawPath('M410 318Q500 296 640 300V352Q540 322 410 318', colors.sun),
    drawShaded('M430 312Q490 290 530 256T640 226V328Q540 308 430 312', colors.leaf),
    repeatGrid(5, 2, (column, row) =>
      drawAt(
        516 + column * 26 - row * 22,
        270 + row * 24 - column * 5 + getRandom(column + row * 5, -4, 4),
        cottage,
      ),
    ),
    drawAt(330, 312, drawSailboat()),
    drawAt(180, 276, drawSailboat(), 0.5),
  ];
}
