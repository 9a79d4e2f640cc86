import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import {
  type Latest,
  type LatestReadings,
  newestPerMetric,
  newestTakenAt,
} from '@/domain/readings/latest';
import { isReading, type Reading, type Row } from '@/domain/readings/reading';
import { goneQuietAt } from '@/domain/schedule';
import type { AccountScope } from '@/services/account/accountScope';
import type { SettingsState } from '@/services/account/settings';

/** Brings what carers follow up to date, after `added` and `deleted` have reached the server. */
export function publishLatest(
  { backend, clock, userId, email }: AccountScope,
  settings: SettingsState,
  added: Reading[],
  deleted: Reading[],
): Promise<Latest> {
  const candidates = Object.values(newestPerMetric(added));
  const speaksForWearer = settings.device !== undefined || added.length > 0;

  // Asked after `latest` is read, so that another phone's change meanwhile makes it ask again.
  async function newestReadings(held: LatestReadings, rows: Row[]): Promise<LatestReadings> {
    const stored = rows.filter(isReading);
    const deletedSince = candidates.filter(({ id }) => !stored.some((row) => row.id === id));
    const inDoubt = uniq([...deleted, ...deletedSince].map(({ metric }) => metric));
    const found = await Promise.all(
      inDoubt.map((metric) => backend.queries.newestReading(userId, metric)),
    );
    const sure = [...Object.values(held), ...stored].filter(
      ({ metric }) => !inDoubt.includes(metric),
    );
    return newestPerMetric([...sure, ...compact(found)]);
  }

  async function revise(current: Latest | undefined, rows: Row[]): Promise<Latest> {
    const revision = (current?.revision ?? 0) + 1;
    const readings = await newestReadings(current?.readings ?? {}, rows);
    // A phone without the bracelet would make a silent wearer look freshly synced.
    if (current && !speaksForWearer) return { ...current, revision, readings };

    const newest = newestTakenAt(readings);
    const now = clock.now();
    return {
      userId,
      revision,
      readings,
      displayName: settings.user?.displayName ?? email,
      battery: settings.device?.battery,
      lastSyncAt: now,
      utcOffsetMin: clock.zone(now),
      quietAfter:
        newest === undefined ? undefined : goneQuietAt(settings.schedule, newest, clock.zone),
    };
  }

  const candidateIds = candidates.map(({ id }) => id);
  return backend.readings.reviseLatest(userId, candidateIds, revise);
}
