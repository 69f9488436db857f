import { colors, lightenColor, mixColors, type Palette } from '../drawing/colors';
import { addShadow, drawShaded } from '../drawing/effects';
import { drawAt, drawCircle, drawLine, drawPath, drawRect, repeatGrid, type Shape } from '../drawing/shapes';
import { getRandom } from '../drawing/variation';
import { drawCat } from '../objects/decor';
import { drawFrontDoor, drawShutteredWindow } from '../objects/facade';
import { drawSky } from '../objects/landscape';
import { drawPottedShrub, drawTree } from '../objects/plants';

function drawTiledRoof(width: number): Shape {
  return [
    addShadow(drawRect(-6, -4, width + 12, 12, colors.cream)),
    drawShaded(`M-12-2L10-36H${width - 10}L${width + 12}-2Z`, colors.terracotta),
    repeatGrid(Math.floor(width / 12) - 1, 3, (column, row) =>
      drawLine(`M${7 + column * 12} ${row * 10 - 29}q6 7 12 0`, colors.coral, 1.3),
    ),
  ];
}

export function drawTownhouse({ wall, primary, accent }: Palette): Shape {
  const drawNeighbor = (color: string) => [
    drawShaded('M0 0H170V270H0Z', color),
    drawTiledRoof(170),
    [66, 180].map((y) => drawAt(85, y, drawShutteredWindow(colors.teal), 0.85)),
  ];
  const tiles = repeatGrid(16, 15, (column, row) =>
    drawAt(170 + column * 20, 112 + row * 20, [
      drawPath('M0-8Q2-2 8 0Q2 2 0 8Q-2 2-8 0Q-2-2 0-8', mixColors(wall, primary, 0.45)),
      drawCircle(0, 0, 1.5, colors.cream),
    ]),
  );
  const facade = [
    addShadow(drawShaded('M160 98H480V404H160Z', wall)),
    tiles,
    drawRect(160, 236, 320, 8, colors.cream),
    drawRect(160, 378, 320, 26, colors.sand),
    drawAt(160, 98, drawTiledRoof(320)),
    [218, 320, 422].map((x) => drawAt(x, 170, drawShutteredWindow(primary))),
    drawAt(226, 312, drawShutteredWindow(primary)),
    drawAt(350, 400, drawFrontDoor(accent), 1.05),
  ];
  const street = [
    drawShaded('M0 402H640V480H0Z', colors.sand),
    repeatGrid(28, 6, (column, row) =>
      drawRect(
        column * 24 - (row % 2) * 12,
        406 + row * 13,
        21,
        10,
        lightenColor(colors.sand, getRandom(column + row * 31, 0.1, 0.7)),
        5,
      ),
    ),
  ];
  return [
    drawSky(80, colors.azure, colors.sky, colors.sun),
    drawAt(-10, 156, drawNeighbor(colors.sun)),
    drawAt(480, 140, drawNeighbor(colors.coral)),
    street,
    facade,
    drawAt(520, 424, drawTree(colors.leaf, '#FFD84D'), 1.15),
    drawAt(140, 420, drawPottedShrub(colors.terracotta, colors.pink), 0.8),
    drawAt(276, 418, drawCat(colors.wood), 0.8),
  ];
}
