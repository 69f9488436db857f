import { colors, lightenColor, type Palette } from '../drawing/colors';
import {
  addShadow,
  clipShape,
  drawGroundShadow,
  drawShaded,
  drawSunlight,
  setOpacity,
} from '../drawing/effects';
import { drawAt, drawLine, drawPath, drawRect, repeatGrid, repeatShape, type Shape } from '../drawing/shapes';
import { drawBotanicalPrint, drawCushion, drawLandscapePrint, drawPillow } from '../objects/decor';
import { drawNightstand } from '../objects/furniture';
import { drawPottedFig, drawPottedPalm } from '../objects/plants';
import { drawCurtains, drawRoom, drawRug, drawWindow } from '../objects/room';

function drawDoubleBed({ primary, accent }: Palette): Shape {
  const headboard = [
    addShadow(drawRect(-112, -208, 224, 130, colors.wood, 26)),
    drawRect(-103, -199, 206, 110, colors.sand, 19),
    repeatShape(24, (index) => drawLine(`M${index * 8 - 92}-196v90`, colors.wood, 1.4)),
  ];
  const quiltOutline =
    'M-128-100Q0-110 128-100L150-62Q157-40 154-12Q110-4 70-10Q0-2-70-10Q-110-4-154-12Q-157-40-150-62Z';
  const quiltPattern = [
    repeatGrid(17, 2, (column, row) =>
      drawAt(
        (column - 8) * (17 + row * 2),
        row * 15 - 91,
        drawPath('M-5 0L0-3 5 0 0 3Z', lightenColor(primary, 0.6)),
      ),
    ),
    setOpacity(0.16, drawPath('M-160-58Q0-66 160-58V0H-160Z', colors.ink)),
    drawLine('M-160-26Q0-18 160-26M-160-33Q0-25 160-33', colors.linen, 2),
  ];
  return [
    drawGroundShadow(6, 4, 200),
    headboard,
    drawLine('M-134-14V4M134-14V4', colors.walnut, 9),
    drawShaded('M-108-136H108L140-76H-140Z', colors.linen),
    drawAt(-52, -148, drawPillow(), 1.05, -2),
    drawAt(52, -148, drawPillow(), 1.05, 2),
    drawAt(-20, -138, drawCushion(accent), 0.9, -6),
    drawAt(24, -135, drawCushion(colors.blush), 0.76, 8),
    drawShaded(quiltOutline, primary),
    clipShape(quiltOutline, quiltPattern),
    addShadow(
      drawShaded('M-120-119Q0-126 120-119Q132-110 134-97Q0-106-134-97Q-132-110-120-119', colors.cream),
    ),
  ];
}

export function drawBedroom(palette: Palette, view: Shape): Shape {
  return [
    drawRoom(palette),
    drawAt(62, 78, [drawWindow(186, 196, view), drawCurtains(186, colors.cream)]),
    drawSunlight('M318 96l84 22v150l-84-12ZM412 121l90 24v136l-90-12Z'),
    drawAt(402, 142, drawLandscapePrint(palette), 1.1),
    drawAt(478, 150, drawBotanicalPrint(), 0.88),
    drawAt(370, 424, drawRug(palette.accent)),
    drawSunlight('M80 362h72l70 92H110ZM162 362h72l112 92H236Z'),
    drawAt(294, 362, drawNightstand(palette.primary)),
    drawAt(598, 368, drawPottedFig(colors.cream), 1.05),
    drawAt(440, 418, drawDoubleBed(palette)),
    drawSunlight('M330 316h60l56 42h-96ZM402 316h50l78 42h-70Z'),
    drawAt(52, 420, drawPottedPalm(colors.terracotta), 0.95),
  ];
}
