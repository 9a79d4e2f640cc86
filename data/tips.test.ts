import { range } from 'es-toolkit/math/range';

import { TIPS } from '@/data/tips';
import { chooseTips } from '@/domain/insights/tips';
import { isValidValue, METRICS } from '@/domain/metrics';
import { statusOf, thresholdFor } from '@/domain/readings/threshold';
import { aReading } from '@/tests/support/server/records';

test('every metric has a tip', () => {
  expect(new Set(TIPS.map(({ metric }) => metric))).toEqual(new Set(METRICS));
});

test('every tip is prompted by some valid reading', () => {
  const readings = METRICS.flatMap((metric) =>
    [...range(0, 250, 5), 500, 5000, 10_000].map((value) => {
      const status = statusOf(value, thresholdFor('walter', metric, []));
      return aReading('walter', { metric, value, value2: 60, status });
    }),
  ).filter(isValidValue);

  const prompted = readings.flatMap((reading) =>
    chooseTips(TIPS, { [reading.metric]: reading }, reading.day).map(({ tip }) => tip.id),
  );

  expect([...new Set(prompted)].sort()).toEqual(TIPS.map(({ id }) => id).sort());
});
