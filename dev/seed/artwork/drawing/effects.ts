import { randomUUID } from 'node:crypto';

import { colors, darkenColor, lightenColor } from './colors';
import { drawAt, drawCircle, drawEllipse, drawPath, serializeShape, type Shape } from './shapes';

export function setOpacity(opacity: number, shape: Shape): Shape {
  return `<g fill-opacity="${opacity}" stroke-opacity="${opacity}">${serializeShape(shape)}</g>`;
}

export function clipShape(path: string, shape: Shape): Shape {
  const id = randomUUID();
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${serializeShape(shape)}</g>`;
}

/** Fills `path` with a top-to-bottom gradient through evenly spaced `stopColors`. */
export function drawGradient(path: string, ...stopColors: string[]): Shape {
  const id = randomUUID();
  const stops = stopColors.map(
    (color, index) => `<stop offset="${index / (stopColors.length - 1)}" stop-color="${color}"/>`,
  );
  return [
    `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`,
    drawPath(path, `url(#${id})`),
  ];
}

/** Fills `path` with `color`, lit from above. */
export function drawShaded(path: string, color: string): Shape {
  return drawGradient(path, lightenColor(color, 0.14), color, darkenColor(color, 0.12));
}

/** Draws `shape` over offset translucent silhouettes, which rasterize faster than a blur filter. */
export function addShadow(shape: Shape): Shape {
  const silhouette = setOpacity(0.07, `<g class="shadow">${serializeShape(shape)}</g>`);
  return [[1, 2.2, 3.6].map((offset) => drawAt(offset, offset, silhouette)), shape];
}

export function drawGroundShadow(x: number, y: number, radius: number): Shape {
  return drawEllipse(x, y, radius, radius * 0.16, 'url(#ground-shadow)');
}

export function drawGlow(x: number, y: number, radius: number): Shape {
  return drawCircle(x, y, radius, 'url(#glow)');
}

export function drawSunlight(path: string): Shape {
  return setOpacity(0.32, drawPath(path, '#FFF1C4'));
}

/** Returns a 1280x960 SVG document whose coordinate system is 640x480. It defines the effects above. */
export function buildDocument(scene: Shape): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="960" viewBox="0 0 640 480"
    stroke-linecap="round" stroke-linejoin="round" color-interpolation-filters="sRGB">
    <style>
      .shadow * { fill: ${colors.shadow}; }
      .shadow [stroke] { fill: none; stroke: ${colors.shadow}; }
    </style>
    <radialGradient id="ground-shadow">
      <stop offset="0.45" stop-color="${colors.shadow}" stop-opacity="0.36"/>
      <stop offset="1" stop-color="${colors.shadow}" stop-opacity="0"/>
    </radialGradient>
    <radialGradient id="glow">
      <stop stop-color="#FFE9B0" stop-opacity="0.85"/>
      <stop offset="0.4" stop-color="#FFDA8E" stop-opacity="0.3"/>
      <stop offset="1" stop-color="#FFDA8E" stop-opacity="0"/>
    </radialGradient>
    ${serializeShape(scene)}
  </svg>`;
}
