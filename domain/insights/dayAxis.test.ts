import { dayAxis } from '@/domain/insights/dayAxis';
import { HOUR_MS } from '@/domain/time/durations';
import { at, june, LONDON } from '@/tests/support/readings/samples';

function takenAt(...times: number[]) {
  return times.map((time) => ({ takenAt: time, utcOffsetMin: LONDON(time) }));
}

test('a day starts at the wearer’s midnight', () => {
  expect(dayAxis(june(10), takenAt(at('12:00'))).start).toBe(at('00:00'));
});

test.each([
  ['2026-03-29', 23],
  ['2026-06-10', 24],
  ['2026-10-25', 25],
])('%s has %d hours', (day, hours) => {
  const readings = takenAt(Date.parse(`${day}T00:30Z`), Date.parse(`${day}T12:00Z`));
  const { start, end } = dayAxis(day, readings);

  expect(end - start).toBe(hours * HOUR_MS);
});

test('hourly readings are joined', () => {
  const { maxGapMs } = dayAxis(june(10), takenAt(at('08:00'), at('09:00'), at('10:00')));

  expect(maxGapMs).toBeGreaterThan(HOUR_MS);
});

test('a morning and an evening reading are not joined', () => {
  expect(dayAxis(june(10), takenAt(at('08:00'), at('20:00'))).maxGapMs).toBeLessThan(12 * HOUR_MS);
});
