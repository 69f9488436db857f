import { useLayoutEffect, useRef } from 'react';

import { KM_PER_DEGREE } from '@/lib/geo';
import type { MapViewProps } from '@/platform/map';
import { useMapColors, type MapColors } from '@/theme/map-colors';

import { buildLandPath } from './land';
import { drawStreets } from './streets';
import { toPixel, type Viewport } from './viewport';

type Circle = NonNullable<MapViewProps['circle']>;

function drawLand(context: CanvasRenderingContext2D, viewport: Viewport, colors: MapColors) {
  const land = buildLandPath(viewport);
  context.fillStyle = colors.land;
  context.fill(land);

  // Confines the streets and the borders to the land.
  context.globalCompositeOperation = 'source-atop';
  drawStreets(context, viewport, colors);
  context.strokeStyle = colors.boundary;
  context.lineWidth = 0.5;
  context.stroke(land);
  context.globalCompositeOperation = 'source-over';
}

function drawCircle(
  context: CanvasRenderingContext2D,
  viewport: Viewport,
  colors: MapColors,
  circle: Circle,
) {
  const center = toPixel(circle.center, viewport);
  const top = toPixel(
    { ...circle.center, lat: circle.center.lat + circle.radiusKm / KM_PER_DEGREE },
    viewport,
  );
  context.arc(center.x, center.y, center.y - top.y, 0, 2 * Math.PI);
  context.fillStyle = colors.areaFill;
  context.fill();
  context.strokeStyle = colors.areaStroke;
  context.lineWidth = 1;
  context.stroke();
}

export default function MapCanvas({ viewport, circle }: { viewport: Viewport; circle?: Circle }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const colors = useMapColors();

  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context) return;
    context.reset();
    context.scale(devicePixelRatio, devicePixelRatio);
    drawLand(context, viewport, colors);
    if (circle) drawCircle(context, viewport, colors, circle);
  }, [viewport, circle, colors]);

  return (
    <canvas
      ref={canvasRef}
      width={Math.round(viewport.width * devicePixelRatio)}
      height={Math.round(viewport.height * devicePixelRatio)}
      style={{ width: '100%', height: '100%', background: colors.water }}
    />
  );
}
