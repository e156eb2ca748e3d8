import type { MarkerShape } from './series';

export interface Point {
  x: number;
  y: number;
}

/** Relative path commands that draw each marker around the current point. */
const MARKER_COMMANDS: Record<MarkerShape, string> = {
  circle: 'm-4 0a4 4 0 1 0 8 0a4 4 0 1 0-8 0z',
  square: 'm-3.75-3.75h7.5v7.5h-7.5z',
  triangle: 'm0-5l5 9h-10z',
  diamond: 'm0-5.25l5.25 5.25l-5.25 5.25l-5.25-5.25z',
  dash: 'm-7-0.75h5.5v1.5h-5.5zm8.5 0h5.5v1.5h-5.5z',
};

export function createMarkerPath(points: Point[], shape: MarkerShape): string {
  return points.map(({ x, y }) => `M${x} ${y}${MARKER_COMMANDS[shape]}`).join('');
}

/** Connects consecutive points. A null point breaks the line. */
export function createLinePath(points: (Point | null)[]): string {
  return points
    .map((point, index) => (point ? `${points[index - 1] ? 'L' : 'M'}${point.x} ${point.y}` : ''))
    .join('');
}
