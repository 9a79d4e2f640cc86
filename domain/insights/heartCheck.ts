import { mean } from 'es-toolkit/math/mean';
import { sumBy } from 'es-toolkit/math/sumBy';

import { type DaySummary, tallyFor } from '@/domain/readings/daySummary';
import { valuesSeen } from '@/domain/readings/tally';
import { type Day, shiftDay } from '@/domain/time/day';
import { type DayRange, daysEndingOn, includesDay } from '@/domain/time/period';

const WINDOW_DAYS = 7;
const MIN_DAYS_OF_DATA = 3;
const STABLE_PERCENT = 5;

export type HeartCheck =
  | { trend: 'notEnoughData' }
  | {
      trend: 'stable' | 'rising' | 'falling';
      recentBpm: number;
      earlierBpm: number;
      changePercent: number;
    };

export function heartCheckDays(today: Day): DayRange {
  return daysEndingOn(today, 2 * WINDOW_DAYS);
}

/** The mean of the day's lowest quarter of readings. */
function restingHeartRate(summary: DaySummary): number | undefined {
  const seen = valuesSeen(tallyFor(summary, 'hr').values);
  const quarter = Math.ceil(sumBy(seen, ({ times }) => times) / 4);
  if (quarter === 0) return undefined;

  let remaining = quarter;
  let sum = 0;
  for (const { value, times } of seen) {
    const taken = Math.min(times, remaining);
    sum += value * taken;
    remaining -= taken;
  }
  return sum / quarter;
}

function restingAverage(summaries: DaySummary[], lastDay: Day): number | undefined {
  const window = daysEndingOn(lastDay, WINDOW_DAYS);
  const rates = summaries
    .filter(({ day }) => includesDay(window, day))
    .flatMap((summary) => restingHeartRate(summary) ?? []);
  return rates.length >= MIN_DAYS_OF_DATA ? mean(rates) : undefined;
}

export function heartCheck(summaries: DaySummary[], today: Day): HeartCheck {
  const recentBpm = restingAverage(summaries, today);
  const earlierBpm = restingAverage(summaries, shiftDay(today, -WINDOW_DAYS));
  if (recentBpm === undefined || earlierBpm === undefined) return { trend: 'notEnoughData' };

  // Rounded far below what is shown, so that floating point cannot tip exactly 5 % over.
  const changePercent = Number((((recentBpm - earlierBpm) / earlierBpm) * 100).toFixed(8));
  const figures = { recentBpm, earlierBpm, changePercent };
  if (Math.abs(changePercent) <= STABLE_PERCENT) return { trend: 'stable', ...figures };
  return { trend: changePercent > 0 ? 'rising' : 'falling', ...figures };
}
