import { type Metric, METRIC_FACTS, type MetricValue } from '@/domain/metrics';
import { countOn } from '@/domain/readings/counter';
import {
  dailyReadingId,
  isReading,
  type Reading,
  readingId,
  type Row,
  type Source,
  type Stages,
  supersedes,
} from '@/domain/readings/reading';
import { statusOf, thresholdFor, type ThresholdSetting } from '@/domain/readings/threshold';
import { type Day, shiftDay } from '@/domain/time/day';
import { dayAt } from '@/domain/time/wallClock';

/** A valid value from the bracelet, not yet filed as a Reading. */
export interface Sample extends MetricValue {
  stages?: Stages;
  takenAt: number;
  utcOffsetMin: number;
  source: Source;
}

export interface FilingContext {
  userId: string;
  strideM: number;
  thresholds: ThresholdSetting[];
  /** Must know the sample's day and the days on either side, where travel may have filed it. */
  rowAt(id: string): Row | undefined;
}

function toReading(sample: Sample, day: Day, { userId, thresholds }: FilingContext): Reading {
  const { metric, value, takenAt } = sample;
  return {
    ...sample,
    id: readingId(userId, metric, takenAt, day),
    userId,
    unit: METRIC_FACTS[metric].unit,
    status: statusOf(value, thresholdFor(userId, metric, thresholds)),
    day,
  };
}

function dailyReadingFinder(
  metric: Metric,
  context: FilingContext,
): (day: Day) => Reading | undefined {
  return (day) => {
    const row = context.rowAt(dailyReadingId(context.userId, metric, day));
    return isReading(row) ? row : undefined;
  };
}

function fileCounter(sample: Sample, context: FilingContext): Reading[] {
  const count = countOn(sample, dailyReadingFinder(sample.metric, context));
  if (!count) return [];

  const { day, total, utcOffsetMin, countingSince } = count;
  const counted = { ...sample, value: total, utcOffsetMin };
  const counter = { ...toReading(counted, day, context), rawCount: sample.value, countingSince };
  if (sample.metric !== 'steps') return [counter];

  // Whole centimetres, so that floating point adds no stray digits to the kilometres.
  const centimetres = Math.round(total * context.strideM * 100);
  const distance: Sample = { ...counted, metric: 'distance', value: centimetres / 100_000 };
  return [counter, toReading(distance, day, context)];
}

function fileSleep(sample: Sample, day: Day, context: FilingContext): Reading[] {
  const nights = [shiftDay(day, -1), shiftDay(day, 1)].map(dailyReadingFinder('sleep', context));
  const wasFiledInAnotherZone = nights.some((night) => night?.takenAt === sample.takenAt);
  return wasFiledInAnotherZone ? [] : [toReading(sample, day, context)];
}

function candidates(sample: Sample, context: FilingContext): Reading[] {
  if (sample.metric === 'steps' || sample.metric === 'kcal') return fileCounter(sample, context);
  const day = dayAt(sample.takenAt, sample.utcOffsetMin);
  if (sample.metric === 'sleep') return fileSleep(sample, day, context);
  return [toReading(sample, day, context)];
}

/** The Readings to save for a sample: none if it is known or deleted, and two for steps. */
export function fileSample(sample: Sample, context: FilingContext): Reading[] {
  return candidates(sample, context).filter((reading) =>
    supersedes(reading, context.rowAt(reading.id)),
  );
}
