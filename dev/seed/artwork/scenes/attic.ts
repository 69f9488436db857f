import { colors, type Palette } from '../drawing/colors';
import {
  addShadow,
  clipShape,
  drawGlow,
  drawGradient,
  drawGroundShadow,
  drawShaded,
  drawSunlight,
  setOpacity,
} from '../drawing/effects';
import { drawAt, drawLine, drawRect, mirrorShape, repeatShape, type Shape } from '../drawing/shapes';
import { drawBotanicalPrint, drawCat, drawLandscapePrint, drawPillow } from '../objects/decor';
import { drawNightstand } from '../objects/furniture';
import { drawPottedFig } from '../objects/plants';
import { drawOpening, drawOvalRug, drawRoom, fitView } from '../objects/room';

function drawSingleBed({ primary, accent }: Palette): Shape {
  const quiltOutline = 'M-76-84Q20-94 128-82Q146-78 146-16Q90-8 40-14T-78-14Z';
  const checks = setOpacity(0.2, [
    repeatShape(10, (index) => drawLine(`M${index * 24 - 66}-94q6 30 4 90`, colors.cream, 8)),
    drawLine('M-80-70H150M-80-48H150M-80-26H150', colors.cream, 8),
  ]);
  return [
    drawGroundShadow(0, 2, 195),
    drawRect(-158, -124, 12, 126, colors.walnut, 5),
    drawRect(144, -84, 11, 86, colors.walnut, 5),
    drawRect(-150, -40, 298, 20, colors.wood),
    drawShaded('M-146-40v-22q0-10 12-10H140v32Z', colors.cream),
    drawAt(-108, -88, drawPillow(), 0.85, 20),
    addShadow(drawShaded(quiltOutline, primary)),
    clipShape(quiltOutline, checks),
    addShadow(drawShaded('M-80-85q14-6 30-3q6 36 2 76q-16 3-32-2q5-36 0-71', colors.cream)),
    addShadow(drawShaded('M84-88q24 0 42 5q8 34 6 76H90q2-46-6-81', accent)),
  ];
}

export function drawAttic(palette: Palette, view: Shape): Shape {
  const roofSlope = [
    drawGradient('M0 0H320V14L0 290Z', colors.wood, colors.sand),
    setOpacity(
      0.3,
      repeatShape(12, (index) => drawLine(`M${index * 28} ${290 - index * 24.2}l-200-160`, colors.walnut, 1)),
    ),
    addShadow(drawLine('M-10 296L320 12M-10 140L160-8', colors.walnut, 16)),
  ];
  const roundWindow = [
    drawGlow(320, 186, 230),
    drawOpening('M228 186a92 92 0 1 1 184 0a92 92 0 1 1-184 0Z', drawAt(228, 94, fitView(view, 184, 184))),
    drawLine('M320 94V278M228 186H412', colors.cream, 3.5),
  ];
  return [
    drawRoom(palette),
    roundWindow,
    mirrorShape(320, roofSlope),
    drawAt(470, 240, drawBotanicalPrint(), 0.7),
    drawAt(176, 226, drawLandscapePrint(palette), 0.66),
    drawAt(330, 416, drawOvalRug(colors.terracotta)),
    drawAt(112, 384, drawNightstand(palette.accent), 1.15),
    drawAt(326, 402, drawSingleBed(palette), 1.05),
    drawAt(350, 312, drawCat(colors.coral)),
    drawSunlight('M260 412h80l40 56H250ZM352 412h70l84 56H394Z'),
    drawAt(560, 398, drawPottedFig(colors.terracotta), 0.95),
  ];
}
