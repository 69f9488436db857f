import { colors, darkenColor, lightenColor, mixColors, type Palette } from '../drawing/colors';
import { drawGlow, drawSunlight } from '../drawing/effects';
import { drawAt, drawLine, drawRect, repeatGrid, type Shape } from '../drawing/shapes';
import { getRandom } from '../drawing/variation';
import { drawBooks, drawBotanicalPrint, drawCup, drawLandscapePrint } from '../objects/decor';
import { drawSofa, drawTable } from '../objects/furniture';
import { drawStringLights } from '../objects/lamps';
import { drawPottedFig, drawPottedPalm, drawVine } from '../objects/plants';
import { drawOpening, drawRoom, drawRug, fitView } from '../objects/room';

export function drawLoft(palette: Palette, view: Shape): Shape {
  const brickColor = mixColors(colors.terracotta, palette.wall, 0.25);
  const bricks = [
    drawRect(0, 0, 640, 340, lightenColor(brickColor, 0.3)),
    repeatGrid(19, 24, (column, row) =>
      drawRect(
        column * 36 - (row % 2) * 18,
        row * 14.2,
        34,
        12.4,
        mixColors(darkenColor(brickColor, 0.12), colors.coral, getRandom(column * 29 + row, 0, 0.6)),
        1.5,
      ),
    ),
  ];
  const factoryWindow = [
    drawGlow(410, 170, 320),
    drawOpening('M250 290V96Q420 30 590 96V290Z', drawAt(250, 56, fitView(view, 340, 234)), colors.ink),
    drawLine('M318 76V290M386 65V290M454 65V290M522 76V290M250 140H590M250 215H590', colors.ink, 2.4),
    drawRect(240, 292, 360, 9, colors.linen, 2),
  ];
  return [
    drawRoom(palette),
    bricks,
    factoryWindow,
    drawAt(94, 160, drawLandscapePrint(palette), 1.2),
    drawAt(180, 176, drawBotanicalPrint(), 0.9),
    drawAt(-10, 50, drawStringLights(260, 26)),
    [10, 17, 12].map((leafCount, index) => drawAt(572 + index * 18, 0, drawVine(leafCount + 8))),
    drawAt(300, 430, drawRug(colors.navy), 1.05),
    drawSunlight('M400 358h80l-30 110H330ZM490 358h90l10 110H464Z'),
    drawAt(246, 404, drawSofa(palette), 1.2),
    drawAt(
      474,
      424,
      drawTable(44, 48, [drawAt(-26, 0, drawBooks(3, 2), 0.8), drawAt(16, 2, drawCup(colors.cream))]),
    ),
    drawAt(572, 408, drawPottedPalm(colors.linen), 1.15),
    drawAt(36, 400, drawPottedFig(colors.mustard), 0.85),
  ];
}
