export interface Size {
  width: number;
  height: number;
}

function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Returns the largest size with the aspect ratio of `size` that fits into `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  return scaleSize(size, Math.min(bounds.width / size.width, bounds.height / size.height));
}

/** Reduces `size` until its long edge is at most `maxEdge`. It never enlarges. */
export function limitLongEdge(size: Size, maxEdge: number): Size {
  return scaleSize(size, Math.min(1, maxEdge / Math.max(size.width, size.height)));
}
