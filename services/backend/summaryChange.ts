import { mapValues } from 'es-toolkit/object/mapValues';
import { deleteField, increment } from 'firebase/firestore/lite';

import { isDaily } from '@/domain/metrics';
import { dailyValueOf, tallyChanges } from '@/domain/readings/daySummary';
import type { Reading } from '@/domain/readings/reading';
import type { Counts } from '@/domain/readings/tally';
import { withFormat } from '@/domain/serverFormat';
import type { Day } from '@/domain/time/day';

// In a merge, an empty map would wipe the stored one. An undefined field is left out.
function unlessEmpty(map: object): object | undefined {
  return Object.keys(map).length > 0 ? map : undefined;
}

function increments(counts: Counts): object | undefined {
  return unlessEmpty(mapValues(counts, (times) => increment(times)));
}

/** The fields to merge into a day's summary when `readings` are added (1) or deleted (-1). */
export function summaryChange(day: Day, readings: Reading[], step: 1 | -1): object {
  const tallies = tallyChanges(readings, step).map(([metric, tally]) => [
    metric,
    {
      values: increments(tally.values),
      values2: increments(tally.values2),
      outOfRange: increment(tally.outOfRange),
    },
  ]);
  const daily = readings
    .filter((reading) => isDaily(reading.metric))
    .map((reading) => [reading.metric, step === 1 ? dailyValueOf(reading) : deleteField()]);

  return withFormat({
    day,
    revision: increment(1),
    tallies: unlessEmpty(Object.fromEntries(tallies)),
    daily: unlessEmpty(Object.fromEntries(daily)),
  });
}
