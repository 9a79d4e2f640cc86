import { chooseTips, type Tip } from '@/domain/insights/tips';
import { type Metric, METRICS } from '@/domain/metrics';
import { newestPerMetric } from '@/domain/readings/latest';
import type { Reading } from '@/domain/readings/reading';
import { june } from '@/tests/support/readings/samples';
import { aReading } from '@/tests/support/server/records';

function aTip(condition: Tip['condition'], metric: Metric = 'hr'): Tip {
  return { id: `${metric} ${condition}`, metric, condition, text: 'Take a walk.' };
}

function chosen(table: Tip[], ...readings: Partial<Reading>[]) {
  const latest = newestPerMetric(readings.map((fields) => aReading('walter', fields)));
  return chooseTips(table, latest, june(10)).map(({ tip }) => tip.id);
}

test('a value at a bound is "from" it and not "below" it', () => {
  expect(chosen([aTip('below 60'), aTip('from 60')], { value: 60 })).toEqual(['hr from 60']);
});

test('a metric gets only the first tip that fits', () => {
  const table = [aTip('low'), aTip('high'), aTip('from 100')];

  expect(chosen(table, { value: 130, status: 'high' })).toEqual(['hr high']);
});

test('yesterday’s reading prompts no tip', () => {
  expect(chosen([aTip('normal')], { day: june(9) })).toEqual([]);
});

test('at most four tips are shown', () => {
  const table = METRICS.map((metric) => aTip('normal', metric));

  expect(chosen(table, ...METRICS.map((metric) => ({ metric })))).toHaveLength(4);
});
