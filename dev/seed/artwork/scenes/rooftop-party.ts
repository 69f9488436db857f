import { colors } from '../drawing/colors';
import { drawGlow, drawGroundShadow, drawShaded } from '../drawing/effects';
import { drawAt, drawEllipse, drawLine, drawPath, repeatShape, type Shape } from '../drawing/shapes';
import { getRandom } from '../drawing/variation';
import { drawFruitBowl } from '../objects/decor';
import { drawLantern, drawStringLights } from '../objects/lamps';
import { drawGuest, skinTones, type Person } from '../objects/people';
import { drawPottedFig, drawPottedPalm, drawVase } from '../objects/plants';
import { drawFloor } from '../objects/room';
import { drawSkyline } from '../views/skyline';

const guests: Person[] = [
  { skin: skinTones.dark, shirt: colors.mustard, hairStyle: 'curly' },
  { skin: skinTones.light, shirt: colors.teal, hairStyle: 'short' },
  { skin: skinTones.tan, shirt: colors.cream, hairStyle: 'long' },
  { skin: skinTones.dark, shirt: colors.coral, hairStyle: 'short' },
  { skin: skinTones.medium, shirt: colors.sage, hairStyle: 'bun' },
];

export function drawRooftopParty(): Shape {
  const table = [
    drawGroundShadow(320, 456, 340),
    drawLine('M84 420v36M556 420v36', colors.shadow, 10),
    drawPath('M66 340H574L604 380H36Z', colors.cream),
    drawShaded('M36 380H604v48q-70 8-142 0q-142 10-284 0q-72 8-142 0Z', colors.linen),
    drawLine('M38 412H602M38 418H602', colors.terracotta, 2),
  ];
  const tableware = [
    repeatShape(5, (index) => [
      drawEllipse(120 + index * 100, 354, 26, 6, colors.sky),
      drawEllipse(120 + index * 100, 353, 14, 3.5, colors.mustard),
    ]),
    [170, 470].map((x) => drawAt(x, 370, drawLantern())),
    drawAt(270, 374, drawFruitBowl(colors.blue)),
    drawAt(370, 372, drawVase(colors.terracotta), 0.75),
  ];
  return [
    drawAt(0, -30, drawSkyline()),
    drawShaded('M0 310H640V400H0Z', colors.plum),
    drawFloor(colors.walnut, 400),
    drawAt(-20, 50, drawStringLights(680, 56)),
    drawAt(-20, 110, drawStringLights(700, 30), 1, -8),
    drawAt(24, 410, drawPottedPalm(colors.terracotta), 1.3),
    drawAt(618, 410, drawPottedFig(colors.terracotta), 1.25),
    drawGlow(320, 320, 260),
    table,
    guests.map((guest, index) =>
      drawAt(
        120 + index * 100,
        343,
        drawGuest(guest, index % 2 === 0),
        getRandom(index, 1.15, 1.3),
        (-1) ** index * 2,
      ),
    ),
    tableware,
  ];
}
