import { colors, type Palette } from '../drawing/colors';
import { drawShaded } from '../drawing/effects';
import { drawAt, drawLine, drawRect, mirrorShape, repeatShape, type Shape } from '../drawing/shapes';
import { drawCup, drawTeapot } from '../objects/decor';
import { drawSofa, drawTable } from '../objects/furniture';
import { drawLantern, drawStringLights } from '../objects/lamps';
import { drawFoliage, drawPottedPalm, drawPottedShrub, drawVine } from '../objects/plants';
import { drawFloor, drawRug } from '../objects/room';

export function drawTerrace(palette: Palette, view: Shape): Shape {
  const parapet = [drawShaded('M0 292H640V356H0Z', palette.wall), drawRect(0, 286, 640, 9, colors.cream)];
  const pergola = [
    mirrorShape(320, [
      drawShaded('M44 40H60V372H44Z', colors.wood),
      drawLine('M54 110L110 50', colors.wood, 8),
    ]),
    repeatShape(9, (index) => drawLine(`M${40 + index * 70} 52L${index * 96 - 64}-10`, colors.walnut, 9)),
    drawRect(0, 42, 640, 14, colors.wood),
  ];
  const vines = [0, 70, 150, 500, 570, 640].map((x, index) => [
    drawAt(x + 10, 50, drawVine(6 + (index % 3) * 3)),
    drawAt(x, 34, drawFoliage(colors.leaf, colors.blush), 0.95),
  ]);
  const teaSet = [drawAt(-10, 0, drawTeapot(colors.mustard)), drawAt(26, 2, drawCup(colors.cream))];
  return [
    drawAt(0, -50, view),
    drawFloor(colors.coral, 354),
    parapet,
    pergola,
    drawAt(56, 66, drawStringLights(528, 30)),
    vines,
    drawAt(320, 424, drawRug(palette.accent)),
    drawAt(236, 400, drawSofa(palette), 0.95),
    drawAt(436, 426, drawTable(52, 44, teaSet)),
    drawAt(470, 286, drawLantern(), 1.2),
    drawAt(572, 412, drawPottedPalm(colors.terracotta), 1.15),
    drawAt(48, 424, drawPottedShrub(colors.blue, colors.mustard)),
  ];
}
