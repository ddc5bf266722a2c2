import type { Size } from './size';

export interface Point {
  x: number;
  y: number;
}

/** The positions of a finger from touch to release. */
export interface Stroke {
  color: string;
  width: number;
  points: Point[];
}

export type Bounds = Point & Size;

export function extendLastStroke(strokes: Stroke[], point: Point): Stroke[] {
  return strokes.map((stroke, index) =>
    index === strokes.length - 1 ? { ...stroke, points: [...stroke.points, point] } : stroke,
  );
}

/** Returns the bounding box of `strokes`, which must contain a point. */
export function getStrokeBounds(strokes: Stroke[]): Bounds {
  const points = strokes.flatMap((stroke) => stroke.points);
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns SVG path data that rounds each corner with a quadratic curve. One point gives a dot. */
export function getStrokePath({ points }: Stroke): string {
  return points
    .map((point, index) => {
      const nextPoint = points[index + 1] ?? point;
      const curve = `Q${point.x} ${point.y} ${(point.x + nextPoint.x) / 2} ${(point.y + nextPoint.y) / 2}`;
      return index === 0 ? `M${point.x} ${point.y}${curve}` : curve;
    })
    .join('');
}
