import {
  defaultSchedule,
  nextRunAt,
  goneQuietAt,
  type Schedule,
  scheduleFormSchema,
} from '@/domain/schedule';
import { at, june, LONDON } from '@/tests/support/readings/samples';

const HOURLY = defaultSchedule('walter');
const TOMORROW = june(11);

function overdueRunAt(now: number, change?: Partial<Schedule>) {
  return nextRunAt({ ...HOURLY, ...change }, 0, now, LONDON);
}

test('the next run is one interval after the last', () => {
  expect(nextRunAt(HOURLY, at('09:10'), at('09:30'), LONDON)).toBe(at('10:10'));
});

test('nothing runs with the scheduler off', () => {
  expect(overdueRunAt(at('12:00'), { enabled: false })).toBeUndefined();
});

test('a run may come in the last second before quiet hours', () => {
  expect(overdueRunAt(at('21:59:59'))).toBe(at('21:59:59'));
});

test('quiet hours include their start', () => {
  expect(overdueRunAt(at('22:00'))).toBe(at('07:00', TOMORROW));
});

test('quiet hours exclude their end', () => {
  expect(overdueRunAt(at('07:00'))).toBe(at('07:00'));
});

test('quiet hours may lie within one day', () => {
  expect(overdueRunAt(at('13:20:30'), { quietStart: '13:00', quietEnd: '14:45' })).toBe(
    at('14:45'),
  );
});

test('equal times mean no quiet hours', () => {
  expect(overdueRunAt(at('22:00'), { quietEnd: '22:00' })).toBe(at('22:00'));
});

test.each([
  ['forward', '2026-03-28T23:00Z', '2026-03-29T07:00+01:00'],
  ['back', '2026-10-24T23:00+01:00', '2026-10-25T07:00Z'],
])('quiet hours end at 07:00 on the night that the clocks go %s', (_way, now, end) => {
  expect(overdueRunAt(Date.parse(now))).toBe(Date.parse(end));
});

test('quiet hours whose end is skipped by the clocks end at the change', () => {
  expect(overdueRunAt(Date.parse('2026-03-28T23:00Z'), { quietEnd: '01:30' })).toBe(
    Date.parse('2026-03-29T02:00+01:00'),
  );
});

test('silence is worrying after three intervals', () => {
  expect(goneQuietAt({ ...HOURLY, intervalMin: 30 }, at('12:00'), LONDON)).toBe(at('13:30'));
});

test('quiet hours do not count as silence', () => {
  expect(goneQuietAt(HOURLY, at('21:00:30'), LONDON)).toBe(at('09:00:30', TOMORROW));
});

test('after a reading in quiet hours, silence is counted from their end', () => {
  expect(goneQuietAt(HOURLY, at('03:00'), LONDON)).toBe(at('10:00'));
});

test('with the scheduler off, silence is worrying after twelve hours', () => {
  expect(goneQuietAt({ ...HOURLY, enabled: false }, at('15:00'), LONDON)).toBe(
    at('03:00', TOMORROW),
  );
});

test('a schedule that is on needs something to measure', () => {
  expect(scheduleFormSchema.safeParse({ ...HOURLY, metrics: [] }).error?.issues).toMatchObject([
    { message: 'Choose at least one thing to measure.' },
  ]);
});
