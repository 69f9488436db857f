import { colors, type Palette } from '../drawing/colors';
import { drawAt, repeatShape, type Shape } from '../drawing/shapes';
import { drawBookcase, drawCat, drawCup, drawTeapot } from '../objects/decor';
import { drawSofa, drawTable } from '../objects/furniture';
import { drawFloorLamp } from '../objects/lamps';
import { drawPottedShrub, drawVine } from '../objects/plants';
import { drawOvalRug, drawRoom, drawWindow } from '../objects/room';

export function drawStudy(palette: Palette, view: Shape): Shape {
  return [
    drawRoom(palette),
    drawAt(452, 84, drawWindow(140, 180, view)),
    repeatShape(3, (index) => drawAt(36 + index * 98, 56, drawBookcase(6, index * 3))),
    drawAt(44, 50, drawVine(16)),
    drawAt(326, 50, drawVine(11)),
    drawAt(310, 424, drawOvalRug(palette.wall), 1.1),
    drawAt(394, 366, drawFloorLamp(), 1.15),
    drawAt(280, 412, [drawSofa(palette), drawAt(4, -56, drawCat(colors.linen), 0.9)], 1.28),
    drawAt(
      530,
      416,
      drawTable(38, 66, [drawAt(-10, 0, drawTeapot(colors.cream)), drawAt(22, 2, drawCup(colors.mustard))]),
    ),
    drawAt(566, 264, drawPottedShrub(colors.terracotta), 0.45),
  ];
}
