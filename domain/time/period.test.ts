import { daysEndingOn, daysIn, periodAround } from '@/domain/time/period';

test.each([
  ['week', '2026-06-08', '2026-06-08', '2026-06-14'],
  ['week', '2026-06-14', '2026-06-08', '2026-06-14'],
  ['week', '2027-01-01', '2026-12-28', '2027-01-03'],
  ['month', '2026-06-30', '2026-06-01', '2026-06-30'],
  ['month', '2028-02-01', '2028-02-01', '2028-02-29'],
] as const)('the %s of %s runs from %s to %s', (span, day, first, last) => {
  expect(periodAround(day, span)).toEqual({ span, first, last });
});

test('rolling days include the last, and skip none when the clocks change', () => {
  expect(daysIn(daysEndingOn('2026-03-30', 3))).toEqual(['2026-03-28', '2026-03-29', '2026-03-30']);
});
