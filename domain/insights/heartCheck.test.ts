import { heartCheck } from '@/domain/insights/heartCheck';
import { june, summaryOf } from '@/tests/support/readings/samples';

const TODAY = june(20);
const EARLIER_DATES = [7, 10, 13];
const RECENT_DATES = [14, 17, 20];

function days(dates: number[], ...rates: number[]) {
  return dates.map((date) => summaryOf(june(date), ...rates));
}

test.each([
  [63, 'stable'],
  [63.1, 'rising'],
  [57, 'stable'],
  [56.9, 'falling'],
])('a resting rate that goes from 60 to %d is %s', (bpm, trend) => {
  const summaries = [...days(EARLIER_DATES, 60), ...days(RECENT_DATES, bpm)];

  expect(heartCheck(summaries, TODAY).trend).toBe(trend);
});

test('exactly 5 % is stable even where floating point makes it a little more', () => {
  const summaries = [...days(EARLIER_DATES, 64), ...days(RECENT_DATES, 67.2)];

  expect(heartCheck(summaries, TODAY).trend).toBe('stable');
});

test('the resting rate is the mean of the lowest quarter, rounded up to whole readings', () => {
  const summaries = [
    ...days(EARLIER_DATES, 60, 70, 100, 120),
    ...days(RECENT_DATES, 60, 70, 100, 120, 130),
  ];

  expect(heartCheck(summaries, TODAY)).toMatchObject({ earlierBpm: 60, recentBpm: 65 });
});

test('two days of data in the last seven are not enough', () => {
  const summaries = [...days([...EARLIER_DATES, 14, 20], 60), ...days([17])];

  expect(heartCheck(summaries, TODAY).trend).toBe('notEnoughData');
});

test('a day fourteen days ago does not count towards the earlier week', () => {
  expect(heartCheck(days([6, 10, 13, ...RECENT_DATES], 60), TODAY).trend).toBe('notEnoughData');
});
