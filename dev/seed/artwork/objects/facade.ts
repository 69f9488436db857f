import { colors, darkenColor } from '../drawing/colors';
import { addShadow, drawGradient, drawShaded, setOpacity } from '../drawing/effects';
import {
  drawAt,
  drawCircle,
  drawLine,
  drawPath,
  drawRect,
  mirrorShape,
  repeatShape,
  type Shape,
} from '../drawing/shapes';
import { drawLantern } from './lamps';
import { drawFoliage } from './plants';

/** A lit window with shutters and a flower box, centred on the origin. */
export function drawShutteredWindow(shutterColor: string): Shape {
  const shutter = [
    drawRect(-41, -34, 17, 68, shutterColor, 1),
    repeatShape(9, (index) => drawLine(`M-38 ${index * 7 - 28}h11`, darkenColor(shutterColor, 0.3), 1.3)),
  ];
  return [
    addShadow([drawRect(-25, -38, 50, 76, colors.cream, 2), mirrorShape(0, shutter)]),
    drawGradient('M-20-33h40v66h-40Z', colors.sun, colors.mustard),
    setOpacity(0.7, mirrorShape(0, drawPath('M-20-33H-2Q-4 0-20 12Z', colors.cream))),
    drawLine('M0-33v66M-20-10h40', colors.cream, 2.4),
    [-17, 0, 17].map((x) =>
      drawAt(x, 30, drawFoliage(x === 0 ? colors.pink : colors.leaf, colors.blush), 0.26),
    ),
    drawRect(-28, 35, 56, 10, colors.terracotta, 2),
  ];
}

/** An arched door with a fanlight and a porch light, standing on the origin. */
export function drawFrontDoor(color: string): Shape {
  return [
    addShadow(drawPath('M-36 0V-100a36 36 0 0 1 72 0V0Z', colors.cream)),
    drawShaded('M-28 0V-96h56V0Z', color),
    drawPath('M-28-101a28 28 0 0 1 56 0Z', colors.mustard),
    drawLine('M0-101v-28M0-101l-20-20M0-101l20-20', colors.cream, 2),
    mirrorShape(0, drawLine('M6-86h15v36H6ZM6-40h15v30H6Z', darkenColor(color, 0.3), 1.5)),
    drawCircle(23, -45, 2.6, colors.sun),
    drawRect(-44, -2, 88, 8, colors.linen, 2),
    drawAt(54, -82, drawLantern()),
  ];
}
