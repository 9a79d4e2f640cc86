import type { Metric } from '@/domain/metrics';
import { limitsFormSchema, toTypedLimits, withLimits } from '@/domain/readings/limitsForm';
import { thresholdFor } from '@/domain/readings/threshold';

const DISTANCE = thresholdFor('walter', 'distance', []);

function errorsFor(metric: Metric, low: string, high: string) {
  const { error } = limitsFormSchema.safeParse({ limits: [{ metric, enabled: true, low, high }] });
  return error?.issues.map(({ path, message }) => `${String(path.at(-1))}: ${message}`) ?? [];
}

test('a low just under the high is accepted', () => {
  expect(errorsFor('hr', '79,9', '80')).toEqual([]);
});

test('a low equal to the high is refused', () => {
  expect(errorsFor('hr', '80', '80')).toEqual(['low: Low must be less than high.']);
});

test('both bounds may be left blank', () => {
  expect(errorsFor('hr', '', '')).toEqual([]);
});

test('the ends of the valid range are accepted as bounds', () => {
  expect(errorsFor('hr', '30', '220')).toEqual([]);
});

test('a bound outside the valid range is refused, naming the range', () => {
  expect(errorsFor('hr', '50', '221')).toEqual(['high: Enter a number from 30 to 220.']);
});

test('a negative count is refused without naming a top', () => {
  expect(errorsFor('steps', '-1', '')).toEqual(['low: Enter a number from 0 up.']);
});

test('a mistyped bound gets one error, in its own field', () => {
  expect(errorsFor('hr', '9x', '80')).toEqual(['low: Enter a number, like 92 or 92.5.']);
});

test('a limit typed in miles is stored in kilometres', () => {
  const typed = { metric: 'distance', enabled: true, low: undefined, high: 10 } as const;

  expect(withLimits(DISTANCE, typed, 'miles').high).toBeCloseTo(16.093);
});

test('a limit stored in kilometres is shown in miles', () => {
  const typed = toTypedLimits({ ...DISTANCE, high: 16.09344 }, 'miles');

  expect(typed).toMatchObject({ low: '', high: '10' });
});
