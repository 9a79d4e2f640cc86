import { range } from 'es-toolkit/math/range';
import * as fc from 'fast-check';

import { nearestPoint, splitAtGaps, thin, valueDomain } from '@/components/charts/geometry';

const at = (x: number, y = 72) => ({ x, y });
const tenMinutesFrom = (hour: number) => range(11).map((minute) => at(hour * 60 + minute));

test('heart rate each minute 08:00–08:10 and 11:00–11:10 gives two separate segments', () => {
  const points = [...tenMinutesFrom(8), ...tenMinutesFrom(11)];

  expect(splitAtGaps(points, 5)).toEqual([tenMinutesFrom(8), tenMinutesFrom(11)]);
});

test('points exactly the largest gap apart stay joined', () => {
  expect(splitAtGaps([at(0), at(5)], 5)).toHaveLength(1);
});

test('points given newest first are joined oldest first', () => {
  expect(splitAtGaps([at(2), at(1)], 5)).toEqual([[at(1), at(2)]]);
});

test('no points give no segments', () => {
  expect(splitAtGaps([], 5)).toEqual([]);
});

test('thinning keeps the highest and the lowest value', () => {
  const values = fc.array(fc.integer({ min: 30, max: 220 }), { minLength: 1, size: 'large' });

  const keepsExtremes = fc.property(values, fc.integer({ min: 1, max: 100 }), (all, sliceWidth) => {
    const points = all.map((y, x) => at(x, y));
    const kept = thin(points, sliceWidth).map(({ y }) => y);

    expect(kept).toEqual(expect.arrayContaining([Math.min(...all), Math.max(...all)]));
  });

  fc.assert(keepsExtremes, { seed: 1, numRuns: 50 });
});

test('thinning keeps a lesser spike as well as the greatest', () => {
  const points = [at(0), at(1, 180), at(2), at(10), at(11, 130), at(12)];

  expect(thin(points, 10)).toContainEqual(at(11, 130));
});

test('thinning keeps both ends of the line', () => {
  const points = [at(0), at(1, 60), at(2), at(3, 90), at(4)];

  expect(thin(points, 10)).toEqual([at(0), at(1, 60), at(3, 90), at(4)]);
});

test('14,400 points thin to two for each slice, plus the ends', () => {
  const points = range(14_400).map((x) => at(x, 60 + (x % 37)));

  expect(thin(points, 100).length).toBeLessThanOrEqual(144 * 2 + 2);
});

test('the nearest point may lie on either side of a touch', () => {
  expect(nearestPoint([at(0), at(10), at(30)], 21)).toEqual(at(30));
});

test('the value axis reaches a limit that no point comes near', () => {
  expect(valueDomain([at(0, 70)], [110])).toEqual([68, 112]);
});

test("the value axis reaches both ends of a point's range", () => {
  expect(valueDomain([{ x: 0, y: 70, min: 50, max: 150 }], [])).toEqual([45, 155]);
});

test('a flat line at zero still gets a value axis', () => {
  expect(valueDomain([at(0, 0), at(1, 0)], [])).toEqual([0, 1]);
});
