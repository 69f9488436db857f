import { colors, darkenColor, lightenColor, type Palette } from '../drawing/colors';
import { addShadow, drawGlow, drawGroundShadow, drawShaded, drawSunlight } from '../drawing/effects';
import {
  drawAt,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  repeatGrid,
  repeatShape,
  type Shape,
} from '../drawing/shapes';
import { drawBooks, drawCup, drawFruitBowl, drawTeapot } from '../objects/decor';
import { drawTable } from '../objects/furniture';
import { drawPendantLamp } from '../objects/lamps';
import { drawPottedShrub, drawVase, drawVine } from '../objects/plants';
import { drawRoom, drawRug, drawWindow } from '../objects/room';

export function drawKitchen(palette: Palette, view: Shape): Shape {
  const { primary, accent } = palette;
  const tiles = repeatGrid(27, 3, (column, row) =>
    drawAt(column * 24, 206 + row * 24, [
      drawRect(0, 0, 23.3, 23.3, colors.cream),
      drawPath('M12 3Q13 11 21 12Q13 13 12 21Q11 13 3 12Q11 11 12 3', lightenColor(colors.blue, 0.3)),
    ]),
  );
  const cabinets = [
    drawGroundShadow(320, 386, 420),
    drawShaded('M0 282H640V386H0Z', primary),
    repeatShape(8, (index) => [
      drawLine(`M${8 + index * 80} 298h64v76h-64Z`, darkenColor(primary), 2),
      drawCircle(40 + index * 80, 310, 3, colors.sun),
    ]),
    drawRect(0, 276, 640, 11, lightenColor(colors.wood)),
  ];
  const sink = [
    drawLine('M320 276V246c0-16 22-16 22 0', colors.mustard, 4),
    addShadow(drawShaded('M270 275H370v36q0 8-8 8H278q-8 0-8-8Z', colors.cream)),
  ];
  const stove = [
    addShadow(drawShaded('M78 276H186V388H78Z', colors.cream)),
    drawRect(78, 272, 108, 6, colors.ink, 2),
    drawRect(92, 318, 80, 50, colors.ink, 6),
    drawGlow(132, 346, 36),
    drawEllipse(132, 352, 20, 8, colors.wood),
    drawLine('M94 308h76', colors.wood, 3),
    repeatShape(4, (index) => drawCircle(99 + index * 22, 292, 4, colors.ink)),
    drawAt(112, 272, drawTeapot(accent), 1.3),
  ];
  const pans = [
    drawLine('M60 108H200', colors.walnut, 4),
    [21, 16, 12].map((radius, index) =>
      drawAt(88 + index * 46, 108, [
        drawLine('M0 0V34', colors.walnut, 4),
        addShadow(drawCircle(0, 30 + radius, radius, colors.terracotta)),
        drawCircle(0, 30 + radius, radius - 4, colors.coral),
      ]),
    ),
  ];
  const shelves = [
    [126, 184].map((y) => drawRect(440, y, 160, 6, colors.wood, 2)),
    drawAt(448, 126, drawBooks(6, 4)),
    drawAt(526, 126, drawTeapot(primary)),
    drawAt(578, 126, drawPottedShrub(colors.cream), 0.42),
    drawAt(596, 104, drawVine(13)),
    [primary, accent, colors.coral, colors.navy].map((color, index) =>
      drawAt(460 + index * 32, 184, drawCup(color), 1.3),
    ),
  ];
  const breakfast = [
    drawAt(-44, 2, drawFruitBowl(colors.cream), 1.2),
    drawAt(14, -2, drawVase(accent)),
    drawAt(56, 4, drawCup(colors.cream), 1.2),
  ];
  return [
    drawRoom(palette),
    tiles,
    drawAt(232, 70, drawWindow(176, 156, view)),
    drawAt(256, 226, drawPottedShrub(colors.terracotta), 0.38),
    cabinets,
    sink,
    stove,
    pans,
    shelves,
    [130, 510].map((x) => drawAt(x, 66, drawPendantLamp(colors.wood))),
    drawAt(210, 428, drawRug(colors.terracotta), 0.62),
    drawSunlight('M240 394h76l-30 76H170ZM326 394h76l10 76H298Z'),
    drawAt(492, 456, drawTable(104, 92, breakfast)),
  ];
}
