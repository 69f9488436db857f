import { colors, darkenColor } from '../drawing/colors';
import { clipShape, drawGroundShadow, drawShaded, setOpacity } from '../drawing/effects';
import { drawAt, drawCircle, drawLine, drawRect, repeatShape, type Shape } from '../drawing/shapes';
import { drawFrontDoor, drawShutteredWindow } from '../objects/facade';
import { drawWater } from '../objects/landscape';
import { drawFoliage, drawPine } from '../objects/plants';
import { drawMountains } from '../views/mountains';

export function drawCabin(): Shape {
  const paint = '#B9432F';
  const gable = 'M-70 0V-84L0-150 70-84V0Z';
  const cabin = [
    drawGroundShadow(50, 2, 170),
    drawRect(70, -84, 104, 84, darkenColor(paint, 0.3)),
    drawShaded(gable, paint),
    clipShape(
      gable,
      repeatShape(14, (index) => drawLine(`M${index * 10 - 65} 0V-150`, darkenColor(paint), 1)),
    ),
    drawRect(84, -172, 18, 34, colors.linen),
    drawShaded('M0-154H112L186-80H76Z', colors.navy),
    drawLine('M-78-79L0-153 77-80M-69-84V0M70-84V0', colors.cream, 5),
    drawAt(-30, 0, drawFrontDoor(colors.forest), 0.58),
    drawAt(36, -44, drawShutteredWindow(colors.cream), 0.55),
    drawAt(122, -44, drawShutteredWindow(colors.cream), 0.6),
    drawCircle(0, -106, 11, colors.cream),
    drawCircle(0, -106, 8, colors.mustard),
    setOpacity(0.6, drawLine('M93-180q-10-14 4-24t6-26', colors.cream, 7)),
  ];
  const jetty = [
    drawLine('M170 392v28M214 392v28M258 392v24', colors.walnut, 5),
    drawShaded('M176 382H330V396H156Z', colors.wood),
  ];
  const rowingBoat = [
    drawGroundShadow(0, 12, 56),
    drawShaded('M-48-8Q0 2 48-10Q40 12 22 12H-26Q-42 10-48-8', colors.cream),
    drawLine('M-48-8Q0 2 48-10M-4-12L26 18', colors.wood, 3),
  ];
  return [
    drawAt(0, -30, drawMountains()),
    drawWater(300, '#4C97AE'),
    jetty,
    drawShaded('M250 410Q290 360 400 356H640V470Q400 470 250 410', '#8B8FA3'),
    drawShaded('M268 396Q320 346 440 344T640 326V444Q420 446 268 396', '#7FA862'),
    drawAt(560, 360, drawPine(colors.forest), 2),
    drawAt(388, 388, cabin),
    drawAt(612, 426, drawPine(colors.forest), 2.2),
    drawAt(540, 402, drawFoliage(colors.leaf, colors.cream), 0.5),
    drawAt(110, 372, rowingBoat),
  ];
}
