import { colors, darkenColor } from '../drawing/colors';
import { drawGlow, drawGradient, drawGroundShadow, drawShaded } from '../drawing/effects';
import {
  drawAt,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  repeatShape,
  type Shape,
} from '../drawing/shapes';

export function drawTableLamp(color: string): Shape {
  return [
    drawGlow(0, -40, 70),
    drawShaded('M-3-30h6C16-14 12 0 6 0H-6C-12 0-16-14-3-30', color),
    drawGradient('M-12-58h24l8 30h-40Z', colors.cream, colors.sun),
  ];
}

export function drawFloorLamp(): Shape {
  return [
    drawGroundShadow(0, 0, 40),
    drawGlow(0, -165, 130),
    drawLine('M-22 0L0-150 22 0M0-150V4', colors.walnut, 3.5),
    drawGradient('M-22-192h44l10 46h-64Z', colors.cream, colors.sun),
  ];
}

/** A woven shade whose cord extends above the top of the picture. */
export function drawPendantLamp(color: string): Shape {
  return [
    drawLine('M0-240V-26', colors.ink, 1.3),
    drawGlow(0, 6, 70),
    drawCircle(0, 1, 7, colors.cream),
    drawShaded('M-30 0C-30-38 30-38 30 0Z', color),
    drawLine('M-19-1Q-17-22 0-28Q17-22 19-1M-7-1Q-7-20 0-28Q7-20 7-1', darkenColor(color), 0.8),
  ];
}

export function drawLantern(): Shape {
  return [
    drawGlow(0, -12, 52),
    drawPath('M-8-22H8L6 0H-6Z', colors.sun),
    drawEllipse(0, -9, 2.5, 5, colors.cream),
    drawLine('M-8-22H8L6 0H-6ZM0-28v-5', colors.ink, 1.5),
    drawPath('M-11-22L0-30 11-22Z', colors.ink),
  ];
}

/** A string of bulbs from the origin to (`width`, 0) that hangs `sag` lower at its middle. */
export function drawStringLights(width: number, sag: number): Shape {
  const bulbCount = Math.round(width / 36);
  const bulbs = repeatShape(bulbCount, (index) => {
    const ratio = (index + 0.5) / bulbCount;
    return drawAt(width * ratio, 4 * sag * ratio * (1 - ratio) + 4, [
      drawGlow(0, 0, 20),
      drawCircle(0, 0, 3.6, colors.cream),
    ]);
  });
  return [drawLine(`M0 0Q${width / 2} ${sag * 2} ${width} 0`, colors.ink, 1), bulbs];
}
