import { groupBy } from 'es-toolkit/array/groupBy';

import type { DaySummary } from '@/domain/readings/daySummary';
import { dailyReadingId, type Reading } from '@/domain/readings/reading';
import {
  hasSyncedReadings,
  isRefreshedBy,
  type StoredDay,
  withAdded,
  withDeleted,
  withRefreshed,
} from '@/domain/readings/storedDay';
import type { Day } from '@/domain/time/day';
import type { AccountScope } from '@/services/account/accountScope';
import type { Settings } from '@/services/account/settings';
import type { Signal } from '@/services/async/signal';
import type { Store } from '@/services/async/store';
import { openDayStore } from '@/services/readings/dayStore';
import { openLatestStore, type OwnLatest } from '@/services/readings/latestStore';
import type { Queue } from '@/services/sync/queue';
import { type ReadingSync, startReadingSync } from '@/services/sync/readingSync';

/** The wearer's own readings. Only `flush` and `keepSummaries` wait on the network. */
export interface Readings extends Queue, ReadingSync {
  latest: Store<OwnLatest>;
  daysWithReadings(): Day[];
  storedDays(days: Day[]): Promise<StoredDay[]>;
  /** As on screen, and much cheaper than the days themselves. */
  summaries(days: Day[]): Promise<DaySummary[]>;
  onDayChange: Signal<Day>['on'];
  add(readings: Reading[]): Promise<void>;
  remove(reading: Reading): Promise<void>;
  /** Takes summaries just read from the server, to have them offline. */
  keepSummaries(summaries: DaySummary[]): Promise<void>;
}

/** Distance is worked out from steps, so it goes when they do. */
function withDependants(reading: Reading): Reading[] {
  const { userId, metric, day } = reading;
  if (metric !== 'steps') return [reading];
  return [reading, { ...reading, metric: 'distance', id: dailyReadingId(userId, 'distance', day) }];
}

export async function openReadings(scope: AccountScope, settings: Settings): Promise<Readings> {
  const { backend, local, userId, reportError } = scope;
  const days = await openDayStore(local);
  const latest = await openLatestStore(local, days);

  // The app may have been killed after writing a day and before writing `latest`.
  const [newestQueued] = days.queuedDays();
  if (newestQueued) latest.applyQueue(newestQueued).catch(reportError);

  async function keepSummary(summary: DaySummary): Promise<void> {
    const { day } = summary;
    if (summary.revision <= (await days.summary(day)).revision) return;
    const held = await days.read(day);
    if (!isRefreshedBy(held, summary)) return;
    // Another phone has changed the day, and may have deleted rows that this one holds.
    const tombstones = hasSyncedReadings(held) ? await backend.queries.tombstones(userId, day) : [];
    await days.change(day, (stored) => withRefreshed(stored, summary, tombstones));
  }

  scope.onClose(
    backend.feeds.latest(userId)(([published]) => latest.receive(published).catch(reportError)),
  );

  return {
    ...startReadingSync(scope, settings, days, latest),
    unsent: days.unsent,
    latest: latest.state,
    daysWithReadings: days.daysWithReadings,
    storedDays: (wanted) => Promise.all(wanted.map(days.read)),
    summaries: (wanted) => Promise.all(wanted.map(days.summary)),
    onDayChange: days.onChange,
    async add(readings) {
      for (const [day, ofDay] of Object.entries(groupBy(readings, (reading) => reading.day))) {
        await days.change(day, (stored) => withAdded(stored, ofDay));
        await latest.applyQueue(day);
      }
    },
    async remove(reading) {
      await days.change(reading.day, (stored) =>
        withDependants(reading).reduce(withDeleted, stored),
      );
      await latest.applyQueue(reading.day);
    },
    async keepSummaries(summaries) {
      for (const summary of summaries) await keepSummary(summary);
    },
  };
}
