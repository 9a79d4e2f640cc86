import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { range } from 'es-toolkit/math/range';

import { LAST_MINUTE, ordinaryDay, type DayValue } from '@/dev/seed/ordinaryDay';
import { DEFAULT_PREFERENCES } from '@/domain/account/user';
import { SUPPRESSION_MS } from '@/domain/alerts/suppression';
import { fileSample } from '@/domain/readings/filing';
import type { Reading } from '@/domain/readings/reading';
import { type Day, shiftDay } from '@/domain/time/day';
import { MINUTE_MS } from '@/domain/time/durations';
import {
  clockTimeAt,
  dayAt,
  minutesOfClockTime,
  momentOfWallClock,
  type Zone,
} from '@/domain/time/wallClock';

export const DAYS_OF_HISTORY = 60;

const OUT_OF_RANGE_BY_DAYS_AGO: Record<number, DayValue[]> = {
  0: [{ metric: 'hr', value: 116, minute: 10 * 60 + 18, source: 'continuous' }],
  1: [{ metric: 'bp', value: 148, value2: 91, minute: 18 * 60, source: 'scheduled' }],
  4: [{ metric: 'spo2', value: 90, minute: 7 * 60, source: 'scheduled' }],
  9: [{ metric: 'hr', value: 47, minute: 4 * 60, source: 'continuous' }],
  23: [{ metric: 'hr', value: 121, minute: 16 * 60 + 12, source: 'manual' }],
  41: [{ metric: 'rr', value: 27, minute: 10 * 60, source: 'scheduled' }],
};

function isMissed({ metric, minute }: DayValue, daysAgo: number): boolean {
  const isLeftAtHome = daysAgo === 17 || daysAgo === 18;
  const isCharging = daysAgo === 0 && minute > 8 * 60 + 5 && minute < 8 * 60 + 55;
  return isLeftAtHome || (isCharging && metric === 'hr');
}

function readingsOf(
  { minute, ...value }: DayValue,
  userId: string,
  day: Day,
  zone: Zone,
): Reading[] {
  const takenAt = momentOfWallClock(Date.parse(day) + minute * MINUTE_MS, zone);
  const filed = fileSample(
    { ...value, takenAt, utcOffsetMin: zone(takenAt) },
    { userId, strideM: DEFAULT_PREFERENCES.strideM, thresholds: [], rowAt: () => undefined },
  );
  return filed.map((reading) => ({ ...reading, syncedAt: takenAt }));
}

/** The wearer's readings up to `now`, oldest first. */
export function historyOf(userId: string, now: number, zone: Zone): Reading[] {
  const today = dayAt(now, zone(now));
  const minuteNow = minutesOfClockTime(clockTimeAt(now, zone(now)));

  const readings = range(DAYS_OF_HISTORY).flatMap((daysAgo) => {
    const day = shiftDay(today, -daysAgo);
    const lastMinute = daysAgo === 0 ? minuteNow : LAST_MINUTE;
    return (OUT_OF_RANGE_BY_DAYS_AGO[daysAgo] ?? [])
      .concat(ordinaryDay(daysAgo, lastMinute))
      .filter((value) => !isMissed(value, daysAgo))
      .flatMap((value) => readingsOf(value, userId, day, zone));
  });

  // A recent alert would suppress the first one sent from the dev panel.
  const isPast = ({ status, takenAt }: Reading): boolean =>
    takenAt <= (status === 'normal' ? now : now - SUPPRESSION_MS);
  return sortBy(
    uniqBy(readings.filter(isPast), ({ id }) => id),
    ['takenAt'],
  );
}
