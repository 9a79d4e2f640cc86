import { type Day, formatDay } from '@/domain/time/day';
import { MINUTE_MS } from '@/domain/time/durations';

// Times are read by a stored UTC offset and never by this phone's zone,
// so that a carer abroad sees the wearer's days and clock.

/** Gives the minutes east of UTC at a moment. */
export type Zone = (at: number) => number;

/** A 24-hour clock time, such as `07:00`. */
export type ClockTime = string;

function wallClockIso(at: number, utcOffsetMin: number): string {
  return new Date(at + utcOffsetMin * MINUTE_MS).toISOString();
}

export function dayAt(at: number, utcOffsetMin: number): Day {
  return wallClockIso(at, utcOffsetMin).slice(0, 10);
}

export function clockTimeAt(at: number, utcOffsetMin: number): ClockTime {
  return wallClockIso(at, utcOffsetMin).slice(11, 16);
}

export function clockTimeOfMinutes(minutesAfterMidnight: number): ClockTime {
  return clockTimeAt(0, minutesAfterMidnight);
}

export function minutesOfClockTime(time: ClockTime): number {
  return Date.parse(`1970-01-01T${time}:00Z`) / MINUTE_MS;
}

/**
 * The moment at which the zone's clocks show `wallClock`, which is given as if it were UTC.
 * When clocks go back they show an hour twice, and `near` says which of the two is meant.
 */
export function momentOfWallClock(wallClock: number, zone: Zone, near = wallClock): number {
  const roughly = wallClock - zone(near) * MINUTE_MS;
  return wallClock - zone(roughly) * MINUTE_MS;
}

/** `09:00 on 10 Jun` */
export function describeMoment(at: number, utcOffsetMin: number): string {
  return `${clockTimeAt(at, utcOffsetMin)} on ${formatDay(dayAt(at, utcOffsetMin), 'd MMM')}`;
}

/** `09:00 on 10 Jun (UTC+01:00)`, for a reader who may live elsewhere. */
export function describeMomentWithZone(at: number, utcOffsetMin: number): string {
  const sign = utcOffsetMin < 0 ? '-' : '+';
  const offset = clockTimeOfMinutes(Math.abs(utcOffsetMin));
  return `${describeMoment(at, utcOffsetMin)} (UTC${sign}${offset})`;
}
