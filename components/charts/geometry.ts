import { groupBy } from 'es-toolkit/array/groupBy';
import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';

export interface ChartPoint {
  x: number;
  y: number;
  /** The range that `y` sums up, such as a day's lowest and highest reading. */
  min?: number;
  max?: number;
}

/** Runs of points in order of x. A line across a gap would show values that nobody measured. */
export function splitAtGaps(points: readonly ChartPoint[], maxGap: number): ChartPoint[][] {
  const segments: ChartPoint[][] = [];
  let segment: ChartPoint[] = [];

  for (const point of [...points].sort((a, b) => a.x - b.x)) {
    const previous = segment.at(-1);
    if (!previous || point.x - previous.x > maxGap) {
      segment = [];
      segments.push(segment);
    }
    segment.push(point);
  }
  return segments;
}

/** Keeps both ends and each slice's highest and lowest point, since averaging would hide a spike. */
export function thin(points: readonly ChartPoint[], sliceWidth: number): ChartPoint[] {
  const slices = Object.values(groupBy(points, ({ x }) => Math.floor(x / sliceWidth)));
  const extremes = slices.flatMap((slice) => [
    minBy(slice, ({ y }) => y),
    maxBy(slice, ({ y }) => y),
  ]);
  const kept = new Set([points[0], points.at(-1), ...extremes]);

  return points.filter((point) => kept.has(point));
}

export function nearestPoint(points: readonly ChartPoint[], x: number): ChartPoint | undefined {
  return minBy(points, (point) => Math.abs(point.x - x));
}

/** The span of values to draw: every point and limit, with some air, and never below zero. */
export function valueDomain(
  points: readonly ChartPoint[],
  limits: readonly number[],
): [number, number] {
  const values = [...points.flatMap(({ y, min = y, max = y }) => [min, max]), ...limits];
  const lowest = minBy(values, (value) => value) ?? 0;
  const highest = maxBy(values, (value) => value) ?? 0;
  const air = highest === lowest ? 1 : (highest - lowest) * 0.05;

  return [Math.max(0, lowest - air), highest + air];
}
