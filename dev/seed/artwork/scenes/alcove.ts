import { colors, darkenColor, lightenColor, type Palette } from '../drawing/colors';
import { addShadow, clipShape, drawGroundShadow, drawShaded, drawSunlight } from '../drawing/effects';
import { drawAt, drawLine, repeatShape, type Shape } from '../drawing/shapes';
import { drawBookcase, drawCushion, drawLandscapePrint, drawPillow } from '../objects/decor';
import { drawPottedPalm, drawPottedShrub, drawVine } from '../objects/plants';
import { drawOpening, drawOvalRug, drawRoom, fitView } from '../objects/room';

export function drawAlcove(palette: Palette, view: Shape): Shape {
  const { primary, accent } = palette;
  const archedWindow = [
    drawShaded('M140 350V170C140 10 500 10 500 170V350Z', darkenColor(palette.wall, 0.14)),
    drawOpening('M166 296V172C166 42 474 42 474 172V296Z', drawAt(166, 70, fitView(view, 308, 226))),
    drawLine('M268 82V296M372 82V296', colors.cream, 4),
  ];
  const drawers = [
    drawGroundShadow(320, 392, 240),
    drawShaded('M132 336H508V392H132Z', colors.wood),
    repeatShape(3, (index) =>
      drawLine(`M${144 + index * 120} 354h112v30h-112Zm48 14h16`, colors.walnut, 1.5),
    ),
  ];
  const blanketOutline = 'M296 298Q390 290 480 298Q492 330 488 372Q440 380 396 372T300 374Q304 330 296 298';
  const bedding = [
    addShadow(drawShaded('M152 300H488q20 8 20 30q0 12-12 12H144q-12 0-12-12q0-22 20-30', colors.cream)),
    drawAt(192, 286, drawPillow(), 1, 16),
    drawAt(240, 290, drawCushion(accent), 0.95, 10),
    drawAt(462, 278, drawCushion(colors.coral), 1, -10),
    addShadow(drawShaded(blanketOutline, primary)),
    clipShape(
      blanketOutline,
      repeatShape(8, (index) =>
        drawLine(`M${310 + index * 23} 290q10 40 5 90`, lightenColor(primary, 0.7), 3),
      ),
    ),
  ];
  return [
    drawRoom(palette),
    archedWindow,
    drawAt(20, 106, drawBookcase(5, 1)),
    drawAt(572, 160, drawLandscapePrint(palette)),
    drawAt(320, 436, drawOvalRug(colors.wood), 0.9),
    drawers,
    bedding,
    drawSunlight('M180 400h88l-14 70H130ZM278 400h88l18 70H266ZM376 400h88l54 70H396Z'),
    drawAt(96, 106, drawPottedShrub(colors.cream), 0.5),
    drawAt(114, 80, drawVine(14)),
    drawAt(574, 404, drawPottedPalm(primary)),
  ];
}
