import { omit } from 'es-toolkit/object/omit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

import { type DaySummary, daySummarySchema } from '@/domain/readings/daySummary';
import {
  emptyDay,
  hasSyncedReadings,
  queuedCount,
  type StoredDay,
  storedDaySchema,
  summaryOnScreen,
  withoutSyncedReadings,
} from '@/domain/readings/storedDay';
import { type Day, daySchema, shiftDay } from '@/domain/time/day';
import { createSerial } from '@/services/async/serial';
import { createSignal, type Signal } from '@/services/async/signal';
import type { LocalStore, Stored } from '@/services/storage/localStore';
import type { Unsent } from '@/services/sync/queue';

// A bracelet resends up to 7 days, and these rows are how a resend is recognised.
export const DAYS_OF_ROWS_KEPT = 8;
const DAY_PREFIX = 'day/';

/** A day that has nothing to send is marked with its summary. */
const markSchema = z.union([z.literal('queued'), daySummarySchema]);
type Mark = z.infer<typeof markSchema>;

/** The days that hold readings. It spares a start, or a save, from opening any other day. */
const indexSchema = z.record(daySchema, markSchema);

export interface DayStore {
  read(day: Day): Promise<StoredDay>;
  /** As on screen. It opens no rows unless the day has a queue. */
  summary(day: Day): Promise<DaySummary>;
  change(day: Day, revise: (stored: StoredDay) => StoredDay): Promise<void>;
  onChange: Signal<Day>['on'];
  /** Newest first. */
  daysWithReadings(): Day[];
  /** Newest first. */
  queuedDays(): Day[];
  dropOldRows(today: Day): Promise<void>;
  unsent(): Promise<Unsent>;
}

function markOf(stored: StoredDay): Mark | undefined {
  if (queuedCount(stored) > 0) return 'queued';
  return hasSyncedReadings(stored) ? stored.summary : undefined;
}

export async function openDayStore(local: LocalStore): Promise<DayStore> {
  const index = await local.open<Record<Day, Mark> | null>('days', indexSchema, null);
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

  function marks(): Record<Day, Mark> {
    return index.getState() ?? {};
  }

  function isQueued(day: Day): boolean {
    return marks()[day] === 'queued';
  }

  function markedDays(): Day[] {
    return Object.keys(marks()).sort().reverse();
  }

  function queuedDays(): Day[] {
    return markedDays().filter(isQueued);
  }

  async function setMark(day: Day, mark: Mark | undefined): Promise<void> {
    if (isEqual(marks()[day], mark)) return;
    await index.set(mark ? { ...marks(), [day]: mark } : omit(marks(), [day]));
  }

  // Repairs the day's mark: a nearly full disk may have saved the day but not the index.
  async function load(day: Day): Promise<Stored<StoredDay>> {
    const file = await local.open(DAY_PREFIX + day, storedDaySchema, emptyDay(day));
    if (isQueued(day)) return file;
    await setMark(day, markOf(file.getState()));
    if (isQueued(day)) changes.emit(day);
    return file;
  }

  function open(day: Day): Promise<Stored<StoredDay>> {
    let file = opened.get(day);
    if (!file) {
      file = load(day);
      file.catch(() => opened.delete(day));
      opened.set(day, file);
    }
    return file;
  }

  async function read(day: Day): Promise<StoredDay> {
    return (await open(day)).getState();
  }

  // The app can be killed between any two writes. In this order, no queue goes unmarked.
  function change(day: Day, revise: (stored: StoredDay) => StoredDay): Promise<void> {
    return inTurn(async () => {
      const file = await open(day);
      const next = revise(file.getState());
      if (next === file.getState()) return;

      const mark = markOf(next);
      if (mark === 'queued') await setMark(day, mark);
      await file.set(next);
      await setMark(day, mark);
      changes.emit(day);
    });
  }

  return {
    read,
    async summary(day) {
      const mark = marks()[day];
      return mark && mark !== 'queued' ? mark : summaryOnScreen(await read(day));
    },
    change,
    onChange: changes.on,
    daysWithReadings: markedDays,
    queuedDays,
    async dropOldRows(today) {
      const oldestKept = shiftDay(today, -DAYS_OF_ROWS_KEPT);
      const tooOld = markedDays().filter((day) => day < oldestKept && !isQueued(day));
      for (const day of tooOld) await change(day, withoutSyncedReadings);
    },
    async unsent() {
      const unsent: Unsent = { count: 0, values: {} };
      for (const day of queuedDays()) {
        const stored = await read(day);
        unsent.count += queuedCount(stored);
        unsent.values[DAY_PREFIX + day] = { ...emptyDay(day), queue: stored.queue };
      }
      return unsent;
    },
  };
}
