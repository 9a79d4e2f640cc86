import type { Reading } from '@/domain/readings/reading';
import { type Day, shiftDay } from '@/domain/time/day';
import { dayAt } from '@/domain/time/wallClock';

/** `value` is the bracelet's running total since its own midnight. */
type CounterSample = Pick<Reading, 'value' | 'takenAt' | 'utcOffsetMin'>;

interface Count {
  day: Day;
  total: number;
  utcOffsetMin: number;
  countingSince: number;
}

/** A drop means that the bracelet's counter restarted from zero. */
function increaseSince({ rawCount = 0 }: Reading, newRawCount: number): number {
  return newRawCount >= rawCount ? newRawCount - rawCount : newRawCount;
}

function continueDay(counter: Reading, { value, takenAt }: CounterSample): Count | undefined {
  if (takenAt <= counter.takenAt) return undefined;
  const { day, utcOffsetMin, countingSince = counter.takenAt } = counter;
  return { day, utcOffsetMin, countingSince, total: counter.value + increaseSince(counter, value) };
}

function openingTotal(dayBefore: Reading | undefined, { value, takenAt }: CounterSample): number {
  if (!dayBefore) return value;
  const isCarryOver = value === dayBefore.rawCount;
  // After a flight east the new day begins early, before the bracelet's midnight.
  const isBeforeReset = dayAt(takenAt, dayBefore.utcOffsetMin) === dayBefore.day;
  return isCarryOver || isBeforeReset ? increaseSince(dayBefore, value) : value;
}

/** The day's new total of steps or kcal, or nothing if the sample has been counted already. */
export function countOn(
  sample: CounterSample,
  counterOf: (day: Day) => Reading | undefined,
): Count | undefined {
  const { takenAt, utcOffsetMin } = sample;
  const day = dayAt(takenAt, utcOffsetMin);

  // After a flight west the calendar goes back, but a finished day does not reopen.
  const dayAfter = counterOf(shiftDay(day, 1));
  if (dayAfter && takenAt >= (dayAfter.countingSince ?? dayAfter.takenAt)) {
    return continueDay(dayAfter, sample);
  }

  const sameDay = counterOf(day);
  if (sameDay) return continueDay({ ...sameDay, utcOffsetMin }, sample);

  const dayBefore = counterOf(shiftDay(day, -1));
  if (dayBefore && takenAt <= dayBefore.takenAt) return undefined;
  return { day, utcOffsetMin, countingSince: takenAt, total: openingTotal(dayBefore, sample) };
}
