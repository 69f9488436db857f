import { colors, type Palette } from '../drawing/colors';
import { drawGlow, drawSunlight } from '../drawing/effects';
import { drawAt, drawLine, type Shape } from '../drawing/shapes';
import { drawFruitBowl } from '../objects/decor';
import { drawSofa, drawTable } from '../objects/furniture';
import { drawFloorLamp } from '../objects/lamps';
import { drawPottedFig, drawVase } from '../objects/plants';
import { drawOpening, drawRoom, drawRug, fitView } from '../objects/room';

export function drawLivingRoom(palette: Palette, view: Shape): Shape {
  const windowOffsets = [124, 264, 404];
  const outline = windowOffsets.map((x) => `M${x} 300V116a56 56 0 0 1 112 0V300Z`).join('');
  const windows = [
    drawGlow(320, 180, 340),
    drawOpening(outline, drawAt(120, 30, fitView(view, 400, 280))),
    windowOffsets.map((x) => drawLine(`M${x} 124h112M${x + 56} 60V300`, colors.cream, 3)),
  ];
  const tableItems = [
    drawAt(-22, 0, drawVase(colors.cream), 0.75),
    drawAt(20, 3, drawFruitBowl(colors.navy), 0.75),
  ];
  return [
    drawRoom(palette),
    windows,
    drawAt(320, 420, drawRug(palette.accent), 1.05),
    drawSunlight('M124 356h112l-30 116H30ZM264 356h112l32 116H232ZM404 356h112l94 116H434Z'),
    drawAt(70, 378, drawFloorLamp()),
    drawAt(300, 388, drawSofa(palette), 1.02),
    drawAt(400, 434, drawTable(64, 40, tableItems)),
    drawAt(568, 396, drawPottedFig(colors.cream), 1.3),
  ];
}
