import { colors } from '../drawing/colors';
import { drawGradient, setOpacity } from '../drawing/effects';
import { drawAt, drawPath, repeatShape, type Shape } from '../drawing/shapes';
import { getRandom } from '../drawing/variation';
import { drawRidge, drawSky } from '../objects/landscape';
import { drawPine } from '../objects/plants';

function drawPeak(): Shape {
  return [
    drawGradient('M-190 190L-70 58-48 50 0 0 44 52 66 60 190 190Z', '#7C8FBC', '#C5C6D6'),
    drawPath('M-70 58L-48 50 0 0 44 52 66 60 40 72 22 60 6 82-14 60-40 78-46 64Z', colors.cream),
    setOpacity(0.2, drawPath('M0 0L44 52 66 60 190 190H30L-4 110 12 62-6 34Z', colors.navy)),
  ];
}

export function drawMountains(): Shape {
  return [
    drawSky(200, '#93C4DE', colors.linen, colors.coral),
    drawAt(70, 160, drawPeak(), 0.9),
    drawAt(560, 150, drawPeak()),
    drawAt(360, 106, drawPeak(), 1.2),
    drawRidge('M0 262Q90 236 220 282T460 276T640 256', '#6A9C9A'),
    repeatShape(34, (index) =>
      drawAt(index * 20, 330 + getRandom(index, -6, 8), drawPine('#43796F'), getRandom(index + 3, 0.3, 0.52)),
    ),
    drawGradient('M0 322Q160 312 320 328T640 318V480H0Z', colors.lime, colors.leaf),
  ];
}
