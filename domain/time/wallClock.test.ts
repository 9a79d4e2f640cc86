import { dayAt, describeMomentWithZone } from '@/domain/time/wallClock';
import { at, LONDON } from '@/tests/support/readings/samples';

test.each([
  ['2026-03-29T00:00:00Z', '2026-03-29'],
  ['2026-03-29T22:59:59Z', '2026-03-29'],
  ['2026-03-29T23:00:00Z', '2026-03-30'],
  ['2026-10-24T23:00:00Z', '2026-10-25'],
  ['2026-10-25T23:59:59Z', '2026-10-25'],
  ['2026-10-26T00:00:00Z', '2026-10-26'],
])('around London’s clock changes, %s falls on %s', (moment, day) => {
  expect(dayAt(Date.parse(moment), LONDON(Date.parse(moment)))).toBe(day);
});

test('a moment west of UTC is written with its own date and offset', () => {
  expect(describeMomentWithZone(at('01:00'), -150)).toBe('21:30 on 9 Jun (UTC-02:30)');
});
