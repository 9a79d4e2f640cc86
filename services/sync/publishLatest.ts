import { compact, uniq } from 'es-toolkit/array';

import { isReading, type Reading, type Row } from '@/domain/reading';
import { type Latest, newestPerMetric, newestTakenAt } from '@/domain/readings/latest';
import { quietAfter } from '@/domain/schedule';
import type { AccountScope } from '@/services/account/accountScope';
import type { SettingsState } from '@/services/account/settings';

/** Brings what carers follow up to date, after `added` and `deleted` have reached the server. */
export async function publishLatest(
  scope: AccountScope,
  settings: SettingsState,
  added: Reading[],
  deleted: Reading[],
): Promise<Latest> {
  const { backend, clock, userId, email } = scope;
  const deletedIds = new Set(deleted.map(({ id }) => id));
  const isKept = ({ id }: Reading): boolean => !deletedIds.has(id);

  function revise(current: Latest | undefined, rows: Row[]): Latest {
    const held = Object.values(current?.readings ?? {}).filter(isKept);
    const readings = newestPerMetric([...held, ...rows.filter(isReading)]);
    const newest = newestTakenAt(readings);
    const now = clock.now();
    return {
      userId,
      revision: (current?.revision ?? 0) + 1,
      readings,
      displayName: settings.user?.displayName ?? email,
      battery: settings.device?.battery,
      lastSyncAt: now,
      utcOffsetMin: clock.zone(now),
      quietAfter:
        newest === undefined ? undefined : quietAfter(settings.schedule, newest, clock.zone),
    };
  }

  const replacements = await Promise.all(
    uniq(deleted.map(({ metric }) => metric)).map((metric) =>
      backend.queries.newestReading(userId, metric),
    ),
  );
  const candidates = Object.values(
    newestPerMetric([...added.filter(isKept), ...compact(replacements)]),
  );
  const candidateIds = candidates.map(({ id }) => id);
  const { latest, rows } = await backend.readings.reviseLatest(userId, candidateIds, revise);

  const deletedElsewhere = candidates.filter(({ id }) =>
    rows.some((row) => row.id === id && !isReading(row)),
  );
  if (deletedElsewhere.length === 0) return latest;
  return publishLatest(scope, settings, added, [...deleted, ...deletedElsewhere]);
}
