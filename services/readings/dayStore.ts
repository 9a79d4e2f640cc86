import { omit } from 'es-toolkit/object';
import { z } from 'zod';

import { isReading } from '@/domain/reading';
import {
  emptyDay,
  queuedCount,
  type StoredDay,
  storedDaySchema,
  withoutSyncedReadings,
} from '@/domain/readings/storedDay';
import { type Day, daySchema, shiftDay } from '@/domain/time/day';
import { createSerial } from '@/services/async/serial';
import { createSignal, type Signal } from '@/services/async/signal';
import type { LocalStore, Stored } from '@/services/storage/localStore';
import type { Unsent } from '@/services/sync/queue';

// A bracelet resends up to 7 days, and these rows are how a resend is recognised.
const DAYS_OF_ROWS_KEPT = 8;
const DAY_PREFIX = 'day/';

/** The days that hold readings. It spares a start, or a save, from opening any other day. */
const indexSchema = z.record(daySchema, z.enum(['queued', 'synced']));
type DayIndex = z.infer<typeof indexSchema>;

export interface DayStore {
  read(day: Day): Promise<StoredDay>;
  change(day: Day, revise: (stored: StoredDay) => StoredDay): Promise<void>;
  onChange: Signal<Day>['on'];
  /** Newest first. */
  daysWithReadings(): Day[];
  /** Newest first. */
  queuedDays(): Day[];
  dropOldRows(today: Day): Promise<void>;
  unsent(): Promise<Unsent>;
}

export async function openDayStore(local: LocalStore): Promise<DayStore> {
  const index = await local.open<DayIndex | null>('days', indexSchema, null);
  const opened = new Map<Day, Promise<Stored<StoredDay>>>();
  const changes = createSignal<Day>();
  const inTurn = createSerial();

  // With no index, any stored day may hold a queue. The next upload finds out.
  if (index.getState() === null) {
    const names = (await local.names()).filter((name) => name.startsWith(DAY_PREFIX));
    await index.set(
      Object.fromEntries(names.map((name) => [name.slice(DAY_PREFIX.length), 'queued'])),
    );
  }

  function open(day: Day): Promise<Stored<StoredDay>> {
    let file = opened.get(day);
    if (!file) {
      file = local.open(DAY_PREFIX + day, storedDaySchema, emptyDay(day));
      file.catch(() => opened.delete(day));
      opened.set(day, file);
    }
    return file;
  }

  async function read(day: Day): Promise<StoredDay> {
    return (await open(day)).getState();
  }

  async function mark(day: Day, state: DayIndex[Day] | undefined): Promise<void> {
    const marks = index.getState() ?? {};
    if (marks[day] !== state)
      await index.set(state ? { ...marks, [day]: state } : omit(marks, [day]));
  }

  function daysMarked(...states: DayIndex[Day][]): Day[] {
    const marks = Object.entries(index.getState() ?? {});
    const days = marks.filter(([, state]) => states.includes(state)).map(([day]) => day);
    return days.sort().reverse();
  }

  // The app can be killed between any two writes. In this order, no queue goes unmarked.
  function change(day: Day, revise: (stored: StoredDay) => StoredDay): Promise<void> {
    return inTurn(async () => {
      const file = await open(day);
      const next = revise(file.getState());
      if (next === file.getState()) return;

      const hasQueue = queuedCount(next) > 0;
      if (hasQueue) await mark(day, 'queued');
      await file.set(next);
      if (!hasQueue)
        await mark(day, Object.values(next.rows).some(isReading) ? 'synced' : undefined);
      changes.emit(day);
    });
  }

  return {
    read,
    change,
    onChange: changes.on,
    daysWithReadings: () => daysMarked('queued', 'synced'),
    queuedDays: () => daysMarked('queued'),
    async dropOldRows(today) {
      const oldestKept = shiftDay(today, -DAYS_OF_ROWS_KEPT);
      const tooOld = daysMarked('synced').filter((day) => day < oldestKept);
      for (const day of tooOld) await change(day, withoutSyncedReadings);
    },
    async unsent() {
      const unsent: Unsent = { count: 0, values: {} };
      for (const day of daysMarked('queued')) {
        const stored = await read(day);
        unsent.count += queuedCount(stored);
        unsent.values[DAY_PREFIX + day] = { ...emptyDay(day), queue: stored.queue };
      }
      return unsent;
    },
  };
}
