import type { Metric } from '@/domain/metrics';
import { fileSample, type Sample } from '@/domain/readings/filing';
import type { Reading } from '@/domain/readings/reading';
import { at, june } from '@/tests/support/readings/samples';

const OFFSETS_MIN = { london: 60, losAngeles: -420, tokyo: 540 };
type City = keyof typeof OFFSETS_MIN;

function samplesOf(metric: Metric) {
  return (value: number, takenAt: number, city: City = 'london'): Sample => ({
    metric,
    value,
    takenAt,
    utcOffsetMin: OFFSETS_MIN[city],
    source: 'continuous',
  });
}
const steps = samplesOf('steps');
const kcal = samplesOf('kcal');
const sleep = samplesOf('sleep');

function file(samples: Sample[], strideM = 0.75) {
  const rows = new Map<string, Reading>();
  const context = {
    userId: 'walter',
    strideM,
    thresholds: [],
    rowAt: (id: string) => rows.get(id),
  };
  for (const sample of samples) {
    for (const reading of fileSample(sample, context)) rows.set(reading.id, reading);
  }
  return [...rows.values()];
}

function byDay(...samples: Sample[]) {
  const readings = file(samples).filter(({ metric }) => metric !== 'distance');
  return Object.fromEntries(readings.map(({ day, value }) => [day, value]));
}

test('a running total replaces the one before it', () => {
  expect(byDay(kcal(100, at('09:00')), kcal(250, at('10:00')))).toEqual({ [june(10)]: 250 });
});

test('a count that drops is counted again from zero', () => {
  expect(byDay(steps(4000, at('09:00')), steps(30, at('10:00')))).toEqual({ [june(10)]: 4030 });
});

test('a count older than the day’s newest is ignored', () => {
  expect(byDay(steps(4000, at('10:00')), steps(3000, at('09:00')))).toEqual({ [june(10)]: 4000 });
});

test('a day’s first count stands whole, even when it is above yesterday’s last', () => {
  expect(byDay(steps(500, at('20:00', june(9))), steps(900, at('09:00')))).toEqual({
    [june(9)]: 500,
    [june(10)]: 900,
  });
});

test('after a carry-over only the increase counts', () => {
  expect(
    byDay(steps(8000, at('23:50', june(9))), steps(8000, at('00:05')), steps(8050, at('00:10'))),
  ).toEqual({ [june(9)]: 8000, [june(10)]: 50 });
});

test('a count from yesterday that comes late still goes to yesterday', () => {
  expect(
    byDay(
      steps(500, at('20:00', june(9))),
      steps(90, at('09:00')),
      steps(700, at('22:00', june(9))),
    ),
  ).toEqual({ [june(9)]: 700, [june(10)]: 90 });
});

test('after a flight east the new day does not count the old day’s steps again', () => {
  expect(byDay(steps(3000, at('10:00')), steps(3400, at('22:00'), 'tokyo'))).toEqual({
    [june(10)]: 3000,
    [june(11)]: 400,
  });
});

test('after a flight west a finished day does not reopen', () => {
  expect(
    byDay(
      steps(8000, at('22:00', june(9))),
      steps(500, at('06:00')),
      steps(700, at('07:00'), 'losAngeles'),
    ),
  ).toEqual({ [june(9)]: 8000, [june(10)]: 700 });
});

test.each(['losAngeles', 'tokyo'] as const)('history sent again in %s adds nothing', (city) => {
  const history = (where: City) => [
    steps(200, at('06:00', june(9)), where),
    steps(8000, at('22:00', june(9)), where),
    steps(500, at('06:00'), where),
    steps(3000, at('20:00'), where),
  ];

  expect(byDay(...history('london'), ...history(city))).toEqual({
    [june(9)]: 8000,
    [june(10)]: 3000,
  });
});

test('history first fetched after a flight west loses no steps at the bracelet’s midnight', () => {
  expect(
    byDay(
      steps(1000, at('10:00', june(9))),
      steps(8000, at('22:00', june(9)), 'losAngeles'),
      steps(500, at('06:00'), 'losAngeles'),
    ),
  ).toEqual({ [june(9)]: 8500 });
});

test('distance is steps times the stride, in kilometres', () => {
  expect(file([steps(1001, at('09:00'))], 0.6)).toMatchObject([
    { metric: 'steps' },
    { metric: 'distance', value: 0.6006, unit: 'km' },
  ]);
});

test('a later waking replaces the same day’s night', () => {
  expect(byDay(sleep(40, at('03:00')), sleep(82, at('07:00')))).toEqual({ [june(10)]: 82 });
});

test('a night sent again after a flight stays on its own day', () => {
  expect(byDay(sleep(82, at('07:00')), sleep(82, at('07:00'), 'losAngeles'))).toEqual({
    [june(10)]: 82,
  });
});
