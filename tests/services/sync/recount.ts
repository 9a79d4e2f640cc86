import { maxBy } from 'es-toolkit/array/maxBy';

import { isDaily, METRICS } from '@/domain/metrics';
import { tallyFor } from '@/domain/readings/daySummary';
import { type Holdings, valuesCounted } from '@/tests/services/sync/holdings';
import type { Frame } from '@/tests/services/sync/sequences';

type Fact = Omit<Frame, 'isOutOfRange'>;

const KM_PER_STEP = 0.00075;

function placeOf({ metric, day, takenAt }: Fact) {
  return `${metric} ${isDaily(metric) ? day : takenAt}`;
}

function rowLine({ day, metric, value, value2, takenAt }: Fact) {
  return `${day} ${metric} ${value}/${value2 ?? '-'} at ${new Date(takenAt).toISOString()}`;
}

/** A plain record of what the wearer's bracelet sent and what the wearer deleted. */
export function createRecount() {
  const saved = new Map<string, Frame>();
  const deleted = new Set<string>();

  function save(frame: Frame) {
    const place = placeOf(frame);
    if (frame.takenAt > (saved.get(place)?.takenAt ?? 0)) saved.set(place, frame);
    if (frame.metric !== 'steps') return;
    save({ ...frame, metric: 'distance', value: Number((frame.value * KM_PER_STEP).toFixed(5)) });
  }

  function remove(fact: Fact) {
    deleted.add(placeOf(fact));
    if (fact.metric === 'steps') remove({ ...fact, metric: 'distance' });
  }

  function lines() {
    const kept = [...saved.values()].filter((frame) => !deleted.has(placeOf(frame)));
    const newest = METRICS.flatMap((metric) => {
      const ofMetric = kept.filter((frame) => frame.metric === metric);
      return maxBy(ofMetric, ({ takenAt }) => takenAt) ?? [];
    });
    const counted = kept.flatMap(({ day, metric, value, value2, isOutOfRange }) =>
      countLines(`${day} ${metric}`, [value], value2 ? [value2] : [], Number(isOutOfRange)),
    );
    return {
      rows: kept.map(rowLine).sort(),
      counted: counted.sort(),
      latest: newest.map(rowLine).sort(),
    };
  }

  return { save, remove, lines };
}

export type Recount = ReturnType<typeof createRecount>;

function countLines(tally: string, values: number[], values2: number[], outOfRange: number) {
  return [
    ...values.map((value) => `${tally} ${value}`),
    ...values2.map((value) => `${tally} /${value}`),
    ...Array<string>(outOfRange).fill(`${tally} out of range`),
  ];
}

/** In the same words as a recount's `lines`. */
export function linesOf({ readings, summaries, latest }: Holdings) {
  const counted = summaries.flatMap((summary) =>
    METRICS.flatMap((metric) => {
      const { values, values2, outOfRange } = tallyFor(summary, metric);
      const tally = `${summary.day} ${metric}`;
      return countLines(tally, valuesCounted(values), valuesCounted(values2), outOfRange);
    }),
  );
  return {
    rows: readings.map(rowLine).sort(),
    counted: counted.sort(),
    latest: Object.values(latest).map(rowLine).sort(),
  };
}
