import { memoize } from 'es-toolkit/function/memoize';

import { MINUTE_MS } from '@/domain/time/durations';
import type { Zone } from '@/domain/time/wallClock';

// Clocks only ever change on a quarter hour, and asking Intl is slow.
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** The zone with a name such as `Europe/London`, whatever this computer's own zone is. */
export function ianaZone(timeZone: string): Zone {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });

  const offsetInQuarter = memoize((quarter: number): number => {
    const text = format.format(quarter * QUARTER_HOUR_MS);
    const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(text) ?? [];
    const sizeMin = Number(hours) * 60 + Number(minutes);
    return sign === '-' ? -sizeMin : sizeMin;
  });

  return (at) => offsetInQuarter(Math.floor(at / QUARTER_HOUR_MS));
}
