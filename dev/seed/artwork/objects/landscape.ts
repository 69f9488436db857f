import { colors, lightenColor, mixColors } from '../drawing/colors';
import { drawGlow, drawGradient, setOpacity } from '../drawing/effects';
import { drawAt, drawCircle, drawLine, drawPath, repeatShape, type Shape } from '../drawing/shapes';
import { getRandom } from '../drawing/variation';

/** A sky that fades through `stopColors` towards the horizon, with clouds and a low sun at `sunX`. */
export function drawSky(sunX: number, ...stopColors: string[]): Shape {
  const cloud = drawPath('M-60 0q4-12 22-11q6-20 30-16q14-14 32 4q20-2 22 12q16 0 20 11Z', colors.cream);
  return [
    drawGradient('M0 0H640V340H0Z', ...stopColors),
    drawGlow(sunX, 165, 190),
    drawCircle(sunX, 165, 32, colors.cream),
    setOpacity(0.6, [drawAt(110, 96, cloud), drawAt(540, 112, cloud, 0.8), drawAt(340, 62, cloud, 0.55)]),
    drawLine('M420 92q6-5 10 1q4-6 10-3M452 76q5-4 8 1q3-5 8-2', colors.navy, 1.2),
  ];
}

/** Water from `horizonY` to the bottom of the picture. */
export function drawWater(horizonY: number, color: string): Shape {
  const ripples = repeatShape(70, (index) =>
    drawLine(
      `M${getRandom(index, 0, 640)} ${getRandom(index + 99, horizonY + 4, 480)}h${getRandom(index + 7, 6, 30)}`,
      colors.cream,
      1.3,
    ),
  );
  return [
    drawGradient(
      `M0 ${horizonY}H640V480H0Z`,
      lightenColor(color, 0.35),
      color,
      mixColors(color, colors.navy, 0.35),
    ),
    setOpacity(0.45, ripples),
  ];
}

/** Terrain below the open path `ridge`, which runs from left to right, fading into haze. */
export function drawRidge(ridge: string, color: string): Shape {
  return drawGradient(`${ridge}V480H0Z`, color, lightenColor(color, 0.45));
}

export function drawSailboat(): Shape {
  return [
    drawPath('M0-46Q16-26 20-6H0ZM-3-38L-18-6H-3Z', colors.cream),
    drawPath('M-21-3H23L15 5H-15Z', colors.terracotta),
  ];
}

/** Tufts of grass and flowers between `topY` and the bottom of the picture. */
export function drawMeadow(topY: number, grassColor: string, flowerColor: string): Shape {
  const tuft = [
    drawLine('M0 0q-1-7-5-10M0 0V-15M0 0q2-7 6-9', grassColor, 1.2),
    drawCircle(0, -16, 2, flowerColor),
  ];
  return repeatShape(60, (index) =>
    drawAt(getRandom(index, 0, 640), getRandom(index + 70, topY, 484), tuft, getRandom(index + 5, 0.6, 1.2)),
  );
}
