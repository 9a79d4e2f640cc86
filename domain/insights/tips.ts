import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Metric } from '@/domain/metrics';
import type { LatestReadings } from '@/domain/readings/latest';
import type { Reading, Status } from '@/domain/readings/reading';
import type { Day } from '@/domain/time/day';

const MAX_TIPS = 4;

export interface Tip {
  id: string;
  metric: Metric;
  /** A status by the wearer's own limits, or a comparison in the metric's stored unit. */
  condition: Status | `${'below' | 'from'} ${number}`;
  text: string;
}

export interface PromptedTip {
  tip: Tip;
  reading: Reading;
}

function meets({ value, status }: Reading, condition: Tip['condition']): boolean {
  const [word, bound] = condition.split(' ');
  if (word === 'below') return value < Number(bound);
  if (word === 'from') return value >= Number(bound);
  return word === status;
}

/** The first tips in the table that today's latest readings call for, one per metric. */
export function chooseTips(table: Tip[], latest: LatestReadings, today: Day): PromptedTip[] {
  const prompted = table.flatMap((tip) => {
    const reading = latest[tip.metric];
    const isPrompted = reading && reading.day >= today && meets(reading, tip.condition);
    return isPrompted ? [{ tip, reading }] : [];
  });
  return uniqBy(prompted, ({ tip }) => tip.metric).slice(0, MAX_TIPS);
}
