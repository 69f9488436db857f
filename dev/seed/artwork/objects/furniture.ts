import { colors, darkenColor, lightenColor, type Palette } from '../drawing/colors';
import { addShadow, drawGroundShadow, drawShaded } from '../drawing/effects';
import {
  drawAt,
  drawEllipse,
  drawLine,
  drawRect,
  mirrorShape,
  repeatShape,
  type Shape,
} from '../drawing/shapes';
import { drawCushion } from './decor';
import { drawTableLamp } from './lamps';

export function drawSofa({ primary, accent }: Palette): Shape {
  const half = [
    drawLine('M-120-18l-4 18', colors.walnut, 6),
    drawShaded('M-122-50v-54q0-18 20-18h84q18 0 18 18v54Z', darkenColor(primary, 0.08)),
    drawRect(-132, -38, 134, 24, darkenColor(primary), 5),
    drawShaded('M-120-34v-14q0-12 14-12h94q12 0 12 12v8q0 6-8 6Z', lightenColor(primary, 0.12)),
    drawShaded('M-144-74c0-20 30-20 30 0v60h-20q-10 0-10-12Z', primary),
  ];
  const blanket = [
    addShadow(drawShaded('M34-123q24-4 50 0l3 62q6 6 4 38H38q2-30-4-38Z', colors.cream)),
    drawLine('M39-33H90M39-39H90M36-108H84', accent, 2),
    repeatShape(11, (index) => drawLine(`M${40 + index * 5}-23v6`, colors.linen, 1.4)),
  ];
  return [
    drawGroundShadow(6, 0, 185),
    mirrorShape(0, half),
    blanket,
    drawAt(-88, -80, drawCushion(accent), 1.05, -10),
    drawAt(-50, -75, drawCushion(colors.linen), 0.85, 8),
    drawAt(92, -78, drawCushion(colors.blush), 0.95, 12),
  ];
}

/** A round table whose top is `height` above the origin, with `items` standing on it. */
export function drawTable(radius: number, height: number, items: Shape): Shape {
  return [
    drawGroundShadow(4, 0, radius * 1.3),
    mirrorShape(0, drawLine(`M${radius * 0.55} ${-height}L${radius * 0.75} 0`, colors.walnut, 4.5)),
    drawLine(`M0 ${-height}V6`, colors.walnut, 4.5),
    drawEllipse(0, 4 - height, radius, radius * 0.18, darkenColor(colors.wood)),
    drawEllipse(0, -height, radius, radius * 0.18, lightenColor(colors.wood)),
    drawAt(0, 1 - height, items),
  ];
}

export function drawNightstand(lampColor: string): Shape {
  return [
    drawGroundShadow(2, 0, 36),
    drawLine('M-17-16l-2 16M17-16l2 16', colors.walnut, 3.5),
    addShadow(drawShaded('M-24-54h48v40h-48Z', colors.wood)),
    drawLine('M-23-34h46M-3-44h6M-3-24h6', colors.walnut, 1.6),
    drawAt(0, -54, drawTableLamp(lampColor)),
  ];
}

/** A bistro chair that faces right. */
export function drawChair(color: string): Shape {
  return [
    drawGroundShadow(0, 0, 40),
    drawLine('M-30-104L-20-50 22 0M20-50L-22 0', darkenColor(color), 4),
    drawLine('M-22-51h46M-29-102l5 28', color, 8),
    drawRect(-19, -63, 43, 9, colors.cream, 4.5),
  ];
}
