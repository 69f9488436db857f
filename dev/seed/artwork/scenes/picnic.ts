import { colors } from '../drawing/colors';
import { clipShape, drawGradient, setOpacity } from '../drawing/effects';
import { drawAt, drawLine, drawPath, repeatShape, type Shape } from '../drawing/shapes';
import { getRandom } from '../drawing/variation';
import { drawFruitBowl, drawTeapot } from '../objects/decor';
import { drawMeadow } from '../objects/landscape';
import { drawSeatedPerson, skinTones, type Person } from '../objects/people';
import { drawTree } from '../objects/plants';
import { drawCoast } from '../views/coast';

const friends: Person[] = [
  { skin: skinTones.medium, shirt: colors.cream, hairStyle: 'bun' },
  { skin: skinTones.dark, shirt: colors.mustard, hairStyle: 'short' },
  { skin: skinTones.light, shirt: colors.pink, hairStyle: 'long' },
  { skin: skinTones.tan, shirt: colors.blue, hairStyle: 'curly' },
];

export function drawPicnic(): Shape {
  const blanketOutline = 'M130 376H490L540 440H84Z';
  const checks = setOpacity(0.4, [
    repeatShape(12, (index) =>
      drawLine(`M${136 + index * 32} 370L${90 + index * 41} 446`, colors.terracotta, 14),
    ),
    drawLine('M80 386H540M80 406H540M80 428H540', colors.terracotta, 9),
  ]);
  return [
    drawAt(0, -20, drawCoast()),
    drawGradient('M0 340Q260 326 640 372V480H0Z', colors.lime, colors.leaf),
    drawMeadow(384, colors.forest, colors.cream),
    drawAt(44, 384, drawTree(colors.leaf, colors.mustard), 1.8),
    drawPath(blanketOutline, colors.cream),
    clipShape(blanketOutline, checks),
    friends.map((friend, index) =>
      drawAt(
        180 + index * 88,
        396,
        drawSeatedPerson(friend),
        getRandom(index, 0.98, 1.12),
        (-1) ** index * 3,
      ),
    ),
    drawAt(310, 432, drawFruitBowl(colors.wood)),
    drawAt(490, 428, drawTeapot(colors.teal)),
  ];
}
