import { colors, darkenColor, mixColors } from '../drawing/colors';
import { drawShaded } from '../drawing/effects';
import { drawAt, drawLine, drawPath, drawRect, repeatGrid, repeatShape, type Shape } from '../drawing/shapes';
import { cycleColor, getRandom } from '../drawing/variation';
import { drawRidge, drawSailboat, drawSky, drawWater } from '../objects/landscape';
import { drawFoliage } from '../objects/plants';

function drawHillHouse(seed: number): Shape {
  const wall = cycleColor(
    [colors.cream, colors.blush, colors.cream, colors.sun, colors.linen, colors.coral, colors.sky],
    seed,
  );
  return [
    drawRect(0, 0, 42, 80, wall),
    drawRect(42, 0, 16, 80, mixColors(wall, colors.plum, 0.3)),
    drawRect(0, 0, 42, 3, darkenColor(wall)),
    drawPath('M-3 0L9-15H47L44 0Z', mixColors(colors.terracotta, colors.coral, getRandom(seed, 0, 0.7))),
    drawPath('M44 0L47-15 61 0Z', darkenColor(colors.terracotta)),
    repeatGrid(3, 3, (column, row) =>
      drawRect(
        6 + column * 12,
        9 + row * 17,
        6,
        10,
        cycleColor(
          [colors.navy, colors.blue, colors.teal, colors.navy, colors.mustard],
          seed + column + row * 2,
        ),
        1,
      ),
    ),
  ];
}

export function drawLisbon(): Shape {
  const bridge = [
    drawLine('M330 250H640M440 272V192M580 272V192', colors.terracotta, 4),
    drawLine(
      'M350 250Q410 238 440 194Q510 290 580 194Q610 236 640 244M410 228v22M465 221v29M488 237v13M532 237v13M555 221v29M608 226v24',
      colors.terracotta,
      1.3,
    ),
  ];
  const dome = [
    drawShaded('M-30 0C-30-46 30-46 30 0Z', colors.cream),
    drawShaded('M-6-32v-14l6-9 6 9v14Z', colors.cream),
    drawShaded('M-34 0h68v80h-68Z', colors.cream),
    drawLine('M-35 1h70', colors.sand, 3),
    repeatShape(4, (index) => drawRect(index * 15 - 26, 9, 7, 17, colors.blue, 3.5)),
  ];
  const houses = repeatShape(6, (row) =>
    repeatShape(6 + row + Math.floor(row / 2), (column) => {
      const seed = row * 17 + column * 3;
      const house = [
        drawHillHouse(seed),
        seed % 5 === 0 ? drawAt(2, 22, drawFoliage(seed % 4 === 0 ? '#9B7FC7' : colors.leaf), 0.42) : [],
      ];
      return drawAt(
        column * (44 + row * 3) - 16 - (row % 2) * 20,
        172 + row * 42 + column * (15 - row * 1.9) + getRandom(seed, -9, 9),
        house,
        0.78 + row * 0.08,
      );
    }),
  );
  return [
    drawSky(390, colors.azure, colors.sky, colors.peach, colors.blush),
    drawRidge('M0 250Q300 222 440 240T640 228', '#A9B4C8'),
    drawWater(262, colors.sea),
    bridge,
    drawAt(530, 322, drawSailboat(), 0.7),
    drawAt(226, 178, dome),
    houses,
  ];
}
