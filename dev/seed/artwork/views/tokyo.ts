import { colors, darkenColor } from '../drawing/colors';
import { drawGradient, drawShaded } from '../drawing/effects';
import { drawAt, drawLine, drawPath, drawRect, repeatShape, type Shape } from '../drawing/shapes';
import { drawSky } from '../objects/landscape';
import { drawFoliage } from '../objects/plants';
import { drawTowers } from './skyline';

function drawPagoda(): Shape {
  const storey = [
    drawRect(-34, -36, 68, 38, colors.terracotta),
    repeatShape(3, (index) => drawRect(index * 20 - 26, -20, 12, 15, colors.sun)),
    drawLine('M-42-4h84', darkenColor(colors.terracotta), 3),
    drawShaded('M-66-38Q-36-36-24-52h48Q36-36 66-38Q58-27 40-27h-80Q-58-27-66-38', colors.navy),
  ];
  return [
    drawLine('M0-170v-56M-5-196H5M-4-204H4M-3-212H3', colors.navy, 2.5),
    repeatShape(4, (index) => drawAt(0, -index * (50 - index * 1.6), storey, 1.06 - index * 0.09)),
  ];
}

export function drawTokyo(): Shape {
  const fuji = [
    drawGradient('M40 330Q210 250 278 136h50Q400 250 580 330Z', '#5F7DB4', '#C4BCD6'),
    drawPath(
      'M278 136h50q18 30 42 56l-26-8-6 22-20-20-16 26-14-26-22 18-2-20-26 10q24-28 40-58',
      colors.cream,
    ),
  ];
  const blossom = drawFoliage('#FBA9BC', colors.cream);
  return [
    drawSky(200, '#A3C8E4', colors.peach, colors.blush),
    fuji,
    drawRect(0, 326, 640, 154, '#C4BCD6'),
    [0, 320].map((x) => drawAt(x, 180, drawTowers(279, '#A9A4C8'), 0.5)),
    drawTowers(390, '#7379AA'),
    drawAt(486, 410, drawPagoda(), 1.15),
    repeatShape(9, (index) => drawAt(index * 80, 410 + Math.sin(index * 0.42) * 48, blossom, 1.25)),
    [20, 130, 510, 620].map((x) => drawAt(x, 476, blossom, 1.4)),
  ];
}
