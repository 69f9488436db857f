import { colors } from '../drawing/colors';
import { drawShaded } from '../drawing/effects';
import { drawAt, type Shape } from '../drawing/shapes';
import { drawMeadow } from '../objects/landscape';
import { drawHiker, skinTones } from '../objects/people';
import { drawPine } from '../objects/plants';
import { drawMountains } from '../views/mountains';

export function drawHike(): Shape {
  const trail = drawShaded(
    'M372 328C300 344 420 362 340 392S330 450 380 480H190C190 420 250 400 310 380S290 342 372 328',
    colors.sand,
  );
  return [
    drawMountains(),
    drawMeadow(356, colors.forest, colors.cream),
    trail,
    drawAt(50, 430, drawPine(colors.forest), 2.5),
    drawAt(118, 390, drawPine(colors.forest), 1.4),
    drawAt(590, 420, drawPine(colors.forest), 2),
    drawAt(
      338,
      388,
      drawHiker({ skin: skinTones.dark, shirt: colors.cream, hairStyle: 'curly' }, colors.teal),
      0.6,
    ),
    drawAt(
      262,
      430,
      drawHiker({ skin: skinTones.light, shirt: colors.mustard, hairStyle: 'bun' }, colors.terracotta),
      0.82,
    ),
  ];
}
