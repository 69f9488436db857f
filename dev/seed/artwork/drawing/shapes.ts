/**
 * SVG markup, or a list of shapes in painting order. Scenes and views fill a 640x480 canvas. An object
 * has its origin at the middle of its base unless documented otherwise, and `drawAt` positions it.
 */
export type Shape = string | Shape[];

export function serializeShape(shape: Shape): string {
  return typeof shape === 'string' ? shape : shape.map(serializeShape).join('');
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): Shape {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number, fill: string): Shape {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): Shape {
  return drawEllipse(x, y, radius, radius, fill);
}

export function drawPath(path: string, fill: string): Shape {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawLine(path: string, color: string, width: number): Shape {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

/** Draws `shape` with its origin at (`x`, `y`), scaled and then rotated clockwise by `degrees`. */
export function drawAt(x: number, y: number, shape: Shape, scale = 1, degrees = 0): Shape {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${serializeShape(shape)}</g>`;
}

export function repeatShape(count: number, drawItem: (index: number) => Shape): Shape {
  return Array.from({ length: count }, (_, index) => drawItem(index));
}

export function repeatGrid(
  columnCount: number,
  rowCount: number,
  drawCell: (column: number, row: number) => Shape,
): Shape {
  return repeatShape(rowCount, (row) => repeatShape(columnCount, (column) => drawCell(column, row)));
}

/** Draws `shape` and its reflection across the vertical line at `axisX`. */
export function mirrorShape(axisX: number, shape: Shape): Shape {
  return [shape, `<g transform="matrix(-1 0 0 1 ${axisX * 2} 0)">${serializeShape(shape)}</g>`];
}
