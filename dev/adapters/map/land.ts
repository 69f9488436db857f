import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlas from 'world-atlas/countries-10m.json';

import { project, type Vector, type Viewport } from './viewport';

type Ring = { vertices: Vector[]; left: number; top: number; right: number; bottom: number };

// Its outline circles the pole, which Web Mercator cannot show.
const ANTARCTICA_ID = '010';

/** A ring that crosses the antimeridian continues past the edge of the unit square. */
function projectRing(positions: number[][]): Ring {
  const ring: Ring = { vertices: [], left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const [lng = 0, lat = 0] of positions) {
    const vertex = project({ lat, lng });
    vertex.x -= Math.round(vertex.x - (ring.vertices.at(-1) ?? vertex).x);
    ring.vertices.push(vertex);
    ring.left = Math.min(ring.left, vertex.x);
    ring.top = Math.min(ring.top, vertex.y);
    ring.right = Math.max(ring.right, vertex.x);
    ring.bottom = Math.max(ring.bottom, vertex.y);
  }
  return ring;
}

const topology = atlas as unknown as Topology<{ countries: GeometryCollection }>;

const rings = feature(topology, topology.objects.countries)
  .features.filter(({ id }) => id !== ANTARCTICA_ID)
  .flatMap(({ geometry }) => {
    if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat();
    return geometry.type === 'Polygon' ? geometry.coordinates : [];
  })
  .map(projectRing);

/** Returns the outlines of the visible countries, from Natural Earth, in pixels. */
export function buildLandPath({ center, scale, width, height }: Viewport) {
  const path = new Path2D();
  for (const worldOffset of [-1, 0, 1]) {
    const origin = {
      x: width / 2 - ((center.x % 1) + worldOffset) * scale,
      y: height / 2 - center.y * scale,
    };
    for (const ring of rings) {
      const isVisible =
        origin.x + ring.right * scale > 0 &&
        origin.x + ring.left * scale < width &&
        origin.y + ring.bottom * scale > 0 &&
        origin.y + ring.top * scale < height;
      if (isVisible) traceRing(path, ring, origin, scale);
    }
  }
  return path;
}

/** Skips each vertex that is within one pixel of the previous one. */
function traceRing(path: Path2D, ring: Ring, origin: Vector, scale: number) {
  let previous: Vector | undefined;
  for (const vertex of ring.vertices) {
    const x = origin.x + vertex.x * scale;
    const y = origin.y + vertex.y * scale;
    if (previous && Math.abs(x - previous.x) + Math.abs(y - previous.y) < 1) continue;
    if (previous) path.lineTo(x, y);
    else path.moveTo(x, y);
    previous = { x, y };
  }
}
