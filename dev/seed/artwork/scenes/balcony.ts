import { colors, darkenColor, type Palette } from '../drawing/colors';
import { addShadow, drawGradient, drawShaded, drawSunlight } from '../drawing/effects';
import { drawAt, drawLine, mirrorShape, repeatShape, type Shape } from '../drawing/shapes';
import { drawCup, drawFruitBowl, drawTeapot } from '../objects/decor';
import { drawChair, drawTable } from '../objects/furniture';
import { drawFoliage, drawPottedShrub, drawVine } from '../objects/plants';
import { drawFloor } from '../objects/room';

export function drawBalcony({ wall, floor, primary, accent }: Palette, view: Shape): Shape {
  const haze = drawGradient(
    'M0 250H640V402H0Z',
    `${colors.cream}00`,
    `${colors.cream}A0`,
    `${colors.cream}D0`,
  );
  const railing = [
    drawLine('M70 300H570', colors.ink, 5),
    drawLine('M70 320H570M70 392H570', colors.ink, 2),
    repeatShape(25, (index) => drawLine(`M${80 + index * 20} 400V320a9 9 0 1 1 0.1 0`, colors.ink, 1.5)),
  ];
  const shutter = [
    drawShaded('M0 0H84V402L0 480Z', wall),
    addShadow(drawShaded('M22-10L96 24V404L22 462Z', accent)),
    repeatShape(27, (index) =>
      drawLine(`M34 ${16 + index * 16}L86 ${36 + index * 13.7}`, darkenColor(accent, 0.3), 3),
    ),
  ];
  const breakfast = [
    drawAt(-32, 2, drawCup(colors.cream), 1.2),
    drawTeapot(primary),
    drawAt(36, 3, drawFruitBowl(colors.cream), 0.7),
  ];
  const bougainvillea = repeatShape(6, (index) => [
    drawAt(40 + index * 46, 70 - index * 11, drawVine(12 - index)),
    drawAt(20 + index * 50, 66 - index * 12, drawFoliage(colors.pink, colors.blush), 1.1 - index * 0.07),
  ]);
  return [
    drawAt(40, -10, view, 0.88),
    haze,
    drawFloor(floor, 400),
    railing,
    mirrorShape(320, shutter),
    drawSunlight('M110 404H530L580 480H60Z'),
    mirrorShape(330, drawAt(216, 440, drawChair(primary), 1.05)),
    drawAt(330, 444, drawTable(62, 92, breakfast)),
    drawAt(536, 446, drawPottedShrub(colors.terracotta, colors.pink), 1.1),
    drawAt(110, 440, drawPottedShrub(colors.cream, colors.mustard), 0.8),
    bougainvillea,
  ];
}
