import type { Coordinates } from '../customer';

/** A center and an extent, in degrees. */
export interface Region extends Coordinates {
  latitudeDelta: number;
  longitudeDelta: number;
}

/** Keeps the outermost pins away from the edge. */
const MARGIN_FACTOR = 1.4;
/** About 400 m, so that a single site appears with its surrounding streets. */
const MIN_DELTA = 0.004;

/** Returns a region that shows all of `points`, of which there must be at least one. */
export function getEnclosingRegion(points: Coordinates[]): Region {
  const latitudes = getExtent(points.map((point) => point.latitude));
  const longitudes = getExtent(points.map((point) => point.longitude));
  return {
    latitude: latitudes.center,
    longitude: longitudes.center,
    latitudeDelta: Math.min(latitudes.delta, 180),
    longitudeDelta: Math.min(longitudes.delta, 360),
  };
}

function getExtent(degrees: number[]): { center: number; delta: number } {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  return { center: (min + max) / 2, delta: Math.max((max - min) * MARGIN_FACTOR, MIN_DELTA) };
}
