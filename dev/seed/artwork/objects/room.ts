import { colors, darkenColor, lightenColor, type Palette } from '../drawing/colors';
import { addShadow, clipShape, drawGlow, drawGradient, drawShaded, setOpacity } from '../drawing/effects';
import {
  drawAt,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  mirrorShape,
  repeatShape,
  serializeShape,
  type Shape,
} from '../drawing/shapes';
import { cycleColor } from '../drawing/variation';

/** Boards that recede from the bottom of the picture to `horizonY`. */
export function drawFloor(color: string, horizonY: number): Shape {
  return [
    drawGradient(`M0 ${horizonY}H640V480H0Z`, darkenColor(color), color, lightenColor(color, 0.1)),
    setOpacity(
      0.22,
      repeatShape(21, (index) =>
        drawLine(`M${index * 32} ${horizonY}L${index * 58 - 260} 480`, colors.walnut, 1),
      ),
    ),
  ];
}

export function drawRoom({ wall, floor }: Palette): Shape {
  return [
    drawGradient('M0 0H640V350H0Z', darkenColor(wall, 0.1), wall, wall, darkenColor(wall, 0.07)),
    drawFloor(floor, 350),
    drawRect(0, 339, 640, 12, lightenColor(wall, 0.55)),
  ];
}

/** A woven rug in perspective, centred on the origin. */
export function drawRug(color: string): Shape {
  return [
    drawPath('M-190-36H190L245 38H-245Z', colors.linen),
    drawPath('M-182-31H182L228 32H-228Z', color),
    drawLine('M-174-25H174L209 25H-209Z', colors.linen, 1.4),
    repeatShape(7, (index) =>
      drawAt(index * 52 - 156, 0, [
        drawPath('M-24 0L0-16 24 0 0 17Z', lightenColor(color, 0.6)),
        drawPath('M-10 0L0-7 10 0 0 7Z', darkenColor(color)),
      ]),
    ),
    repeatShape(61, (index) => drawLine(`M${index * 8 - 240} 38l${(index - 30) / 8} 5`, colors.linen, 1.4)),
  ];
}

/** A braided oval rug, centred on the origin. */
export function drawOvalRug(color: string): Shape {
  return repeatShape(10, (index) =>
    drawEllipse(
      0,
      0,
      230 - index * 20,
      42 - index * 3.9,
      cycleColor([color, colors.linen, lightenColor(color, 0.4), colors.sand], index),
    ),
  );
}

/** Scales `view` to cover a `width` by `height` rectangle at the origin. */
export function fitView(view: Shape, width: number, height: number): Shape {
  return `<svg width="${width}" height="${height}" viewBox="0 0 640 480" preserveAspectRatio="xMidYMid slice">${serializeShape(view)}</svg>`;
}

/** Shows `view` through the closed path `outline`, inside a frame. */
export function drawOpening(outline: string, view: Shape, frameColor = colors.cream): Shape {
  return [clipShape(outline, view), addShadow(drawLine(outline, frameColor, 8))];
}

/** A casement window with its top left corner at the origin. */
export function drawWindow(width: number, height: number, view: Shape): Shape {
  return [
    drawGlow(width / 2, height / 2, width * 1.2),
    drawOpening(`M0 0H${width}V${height}H0Z`, fitView(view, width, height)),
    drawLine(`M${width / 2} 0V${height}M0 ${height * 0.26}H${width}`, colors.cream, 4),
    addShadow(drawRect(-12, height, width + 24, 9, colors.cream, 2)),
  ];
}

/** Tied-back curtains for a window of `width` at the origin. */
export function drawCurtains(width: number, color: string): Shape {
  const panel = [
    addShadow(
      drawShaded('M-26-14H30Q28 110-4 170Q12 220 10 272q-20 6-38 0Q-28 210-22 170Q-30 90-26-14', color),
    ),
    drawLine(
      'M-12-12Q-12 100-17 168Q-19 220-17 270M2-12Q2 100-13 168Q-6 220-4 270M16-12Q14 100-9 166',
      darkenColor(color, 0.11),
      2.4,
    ),
    drawLine('M-22 170H-4', colors.wood, 5),
  ];
  return [mirrorShape(width / 2, panel), drawLine(`M-34-15H${width + 34}`, colors.walnut, 4)];
}
