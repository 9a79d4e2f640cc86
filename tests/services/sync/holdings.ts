import { sortBy } from 'es-toolkit/array/sortBy';

import { type Metric, METRICS } from '@/domain/metrics';
import { paths } from '@/domain/paths';
import { type DaySummary, daySummarySchema, tallyFor } from '@/domain/readings/daySummary';
import { type LatestReadings, latestSchema } from '@/domain/readings/latest';
import { isReading, type Reading, rowSchema } from '@/domain/readings/reading';
import { holdsAllReadings, readingsOnScreen } from '@/domain/readings/readingsOnScreen';
import type { Counts } from '@/domain/readings/tally';
import { daysIn } from '@/domain/time/period';
import { onServer, type UserPhone } from '@/tests/support/phones';
import { admin } from '@/tests/support/server/admin';

const DAYS = { first: '2026-06-08', last: '2026-06-10' };

/** The three forms in which readings are kept, which must always agree. */
export interface Holdings {
  readings: Reading[];
  summaries: DaySummary[];
  latest: LatestReadings;
}

export async function publishedBy({ user }: UserPhone) {
  return latestSchema.parse(await admin.read(`${paths.latest}/${user.id}`));
}

export async function heldOnServer(phone: UserPhone): Promise<Holdings> {
  const [rows, days, published] = await Promise.all([
    onServer(phone, 'readings'),
    onServer(phone, 'days'),
    publishedBy(phone),
  ]);
  return {
    readings: rows.map((row) => rowSchema.parse(row)).filter(isReading),
    summaries: days.map((day) => daySummarySchema.parse(day)),
    latest: published.readings,
  };
}

/** What screens would show of 8 to 10 June, asking the server only when they would. */
export async function heldOnScreen(phone: UserPhone): Promise<Holdings> {
  const { readings, userId } = phone.account();
  const { queries } = phone.run().services.backend;
  const isOnline = phone.network.isOnline();
  if (isOnline) await readings.keepSummaries(await queries.summaries(userId, DAYS));
  const summaries = await readings.summaries(daysIn(DAYS));
  const days = await readings.storedDays(daysIn(DAYS));

  async function rowsOf(metric: Metric) {
    if (!isOnline || days.every((day) => holdsAllReadings(day, metric))) {
      return readingsOnScreen(days, metric);
    }
    const page = { metric, days: DAYS, count: 1000 };
    const fetched = { at: phone.clock.now(), readings: await queries.readings(userId, page) };
    return readingsOnScreen(days, metric, fetched);
  }

  return {
    readings: (await Promise.all(METRICS.map(rowsOf))).flat(),
    summaries,
    latest: readings.latest.getState().readings,
  };
}

/** Lowest first, each as often as it was counted. A count below zero throws. */
export function valuesCounted(counts: Counts) {
  return Object.entries(counts)
    .flatMap(([value, times]) => Array<number>(times).fill(Number(value)))
    .sort((a, b) => a - b);
}

function valuesOf({ readings, summaries, latest }: Holdings, metric: Metric) {
  const rows = readings.filter((reading) => reading.metric === metric);
  const counted = summaries.flatMap((summary) => valuesCounted(tallyFor(summary, metric).values));
  return {
    rows: sortBy(rows, ['takenAt']).map(({ value }) => value),
    counted: counted.sort((a, b) => a - b),
    latest: latest[metric]?.value,
  };
}

export async function valuesOnServer(phone: UserPhone, metric: Metric) {
  return valuesOf(await heldOnServer(phone), metric);
}

export async function valuesOnScreen(phone: UserPhone, metric: Metric) {
  return valuesOf(await heldOnScreen(phone), metric);
}

/** Just these values, oldest first: each stored once and counted once, and the last the latest. */
export function eachOnce(...values: number[]) {
  return { rows: values, counted: [...values].sort((a, b) => a - b), latest: values.at(-1) };
}
