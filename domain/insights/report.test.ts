import { reportOf, reportText } from '@/domain/insights/report';
import { periodAround } from '@/domain/time/period';
import { june, summaryOf } from '@/tests/support/readings/samples';

const WEEK = {
  wearerName: 'Walter',
  period: periodAround(june(10), 'week'),
  mayLackData: false,
  summaries: [
    summaryOf(june(8), 60, { value: 130, status: 'high' }, { metric: 'steps', value: 6000 }),
    summaryOf(june(9)),
    summaryOf(june(10), 80, { metric: 'bp', value: 85, value2: 55, status: 'low' }),
  ],
};

test('out-of-range events are the low and high readings of every metric', () => {
  expect(reportOf(WEEK.summaries).outOfRange).toBe(2);
});

test('the text gives a doctor each metric’s figures and days', () => {
  expect(reportText(WEEK, 'km')).toBe(`Wristward weekly report for Walter
8 Jun – 14 Jun 2026
5 readings from a wrist-worn bracelet, 2 out of range.

Heart rate
  Average: 90 bpm over 3 readings
  Lowest: 60, highest: 130
  Outside the wearer’s limits: 1
  By day:
    Mon 8 Jun: 95 (60 to 130)
    Wed 10 Jun: 80

Blood pressure (estimate, not a diagnosis)
  Average: 85/55 mmHg over 1 reading
  Lowest: 85/55, highest: 85/55
  Outside the wearer’s limits: 1
  By day:
    Wed 10 Jun: 85/55

Steps
  Average: 6,000 steps over 1 day
  Lowest: 6,000, highest: 6,000
  Outside the wearer’s limits: 0
  By day:
    Mon 8 Jun: 6,000

These readings are a guide and cannot replace a doctor.
`);
});

test('a daily report has no list of days', () => {
  const daily = { period: periodAround(june(10), 'day'), summaries: [summaryOf(june(10), 80)] };

  expect(reportText({ ...WEEK, ...daily }, 'km')).not.toContain('By day');
});
