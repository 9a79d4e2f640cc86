import { groupBy } from 'es-toolkit/array';

import { type Reading, readingId } from '@/domain/reading';
import type { DaySummary } from '@/domain/readings/daySummary';
import { type StoredDay, withAdded, withDeleted, withRefreshed } from '@/domain/readings/storedDay';
import type { Day } from '@/domain/time/day';
import type { AccountScope } from '@/services/account/accountScope';
import type { Settings } from '@/services/account/settings';
import type { Signal } from '@/services/async/signal';
import type { Store } from '@/services/async/store';
import { openDayStore } from '@/services/readings/dayStore';
import { openLatestStore, type OwnLatest } from '@/services/readings/latestStore';
import type { Queue } from '@/services/sync/queue';
import { type ReadingSync, startReadingSync } from '@/services/sync/readingSync';

/** The wearer's own readings. Nothing here waits on the network except `flush`. */
export interface Readings extends Queue, ReadingSync {
  latest: Store<OwnLatest>;
  daysWithReadings(): Day[];
  storedDays(days: Day[]): Promise<StoredDay[]>;
  onDayChange: Signal<Day>['on'];
  add(readings: Reading[]): Promise<void>;
  remove(reading: Reading): Promise<void>;
  /** Takes summaries just read from the server, to have them offline. */
  keepSummaries(summaries: DaySummary[]): Promise<void>;
}

/** Distance is worked out from steps, so it goes when they do. */
function withDependants(reading: Reading): Reading[] {
  const { userId, metric, takenAt, day } = reading;
  if (metric !== 'steps') return [reading];
  return [
    reading,
    { ...reading, metric: 'distance', id: readingId(userId, 'distance', takenAt, day) },
  ];
}

export async function openReadings(scope: AccountScope, settings: Settings): Promise<Readings> {
  const { backend, local, userId, reportError } = scope;
  const days = await openDayStore(local);
  const latest = await openLatestStore(local, days);

  scope.onClose(
    backend.feeds.latest(userId)(([published]) => latest.receive(published).catch(reportError)),
  );

  return {
    ...startReadingSync(scope, settings, days, latest),
    unsent: days.unsent,
    latest: latest.state,
    daysWithReadings: days.daysWithReadings,
    storedDays: (wanted) => Promise.all(wanted.map(days.read)),
    onDayChange: days.onChange,
    async add(readings) {
      for (const [day, ofDay] of Object.entries(groupBy(readings, (reading) => reading.day))) {
        await days.change(day, (stored) => withAdded(stored, ofDay));
      }
      await latest.add(readings);
    },
    async remove(chosen) {
      for (const reading of withDependants(chosen)) {
        await days.change(reading.day, (stored) => withDeleted(stored, reading));
        await latest.remove(reading);
      }
    },
    async keepSummaries(summaries) {
      for (const summary of summaries) {
        await days.change(summary.day, (stored) => withRefreshed(stored, summary));
      }
    },
  };
}
