import { uniq } from 'es-toolkit/array/uniq';
import { createStore } from 'zustand/vanilla';

import { isDaily } from '@/domain/metrics';
import { fileSample, type Sample } from '@/domain/readings/filing';
import type { LatestReadings } from '@/domain/readings/latest';
import { type Reading, type Row, supersedes } from '@/domain/readings/reading';
import { MAX_READINGS_PER_DAY, rowCount, rowIn, type StoredDay } from '@/domain/readings/storedDay';
import { type Day, shiftDay } from '@/domain/time/day';
import { dayAt } from '@/domain/time/wallClock';
import type { AccountScope } from '@/services/account/accountScope';
import type { Settings } from '@/services/account/settings';
import type { OwnAlerts } from '@/services/alerts/ownAlerts';
import { createSerial } from '@/services/async/serial';
import type { Store } from '@/services/async/store';
import type { Readings } from '@/services/readings/readings';

/** Turns samples into saved Readings and the wearer's Alerts. */
export interface Recorder {
  /** The last day that had more readings than it could keep. */
  fullDay: Store<Day | undefined>;
  /** Samples that come during a save are saved together in the next, and share its promise. */
  record(sample: Sample): Promise<void>;
}

function daysAround(samples: Sample[]): Day[] {
  const days = uniq(samples.map(({ takenAt, utcOffsetMin }) => dayAt(takenAt, utcOffsetMin)));
  return uniq(days.flatMap((day) => [day, shiftDay(day, -1), shiftDay(day, 1)]));
}

// A new phone has no rows, and carries a counter on from `latest`.
function knownRow(id: string, days: StoredDay[], latest: LatestReadings): Row | undefined {
  const row = days.map((day) => rowIn(day, id)).find(Boolean);
  const published = Object.values(latest).find((reading) => reading.id === id);
  return published && supersedes(published, row) ? published : row;
}

export function createRecorder(
  { userId }: AccountScope,
  settings: Settings,
  readings: Readings,
  alerts: OwnAlerts,
): Recorder {
  const fullDay = createStore<Day | undefined>(() => undefined);
  const inTurn = createSerial();
  let nextGroup: { samples: Sample[]; saved: Promise<void> } | undefined;

  async function save(samples: Sample[]): Promise<void> {
    nextGroup = undefined;
    const days = await readings.storedDays(daysAround(samples));
    const counts = new Map(days.map((day) => [day.summary.day, rowCount(day)]));
    const { thresholds, preferences } = settings.state.getState();
    const latest = readings.latest.getState().readings;
    const kept = new Map<string, Reading>();
    const rowAt = (id: string): Row | undefined => kept.get(id) ?? knownRow(id, days, latest);
    const context = { userId, thresholds, strideM: preferences.strideM, rowAt };

    // The Alert is raised first: if the app is killed now, history brings the reading back.
    function keep(reading: Reading): void {
      const raisedAlert = alerts.raiseIfOutOfRange(reading);
      const isEssential = raisedAlert || reading.source !== 'continuous' || isDaily(reading.metric);
      const count = counts.get(reading.day) ?? 0;
      if (count >= MAX_READINGS_PER_DAY && !isEssential) return fullDay.setState(reading.day);
      if (!rowAt(reading.id)) counts.set(reading.day, count + 1);
      kept.set(reading.id, reading);
    }

    for (const sample of samples) fileSample(sample, context).forEach(keep);
    if (kept.size > 0) await readings.add([...kept.values()]);
  }

  return {
    fullDay,
    record(sample) {
      if (!nextGroup) {
        const samples: Sample[] = [];
        nextGroup = { samples, saved: inTurn(() => save(samples)) };
      }
      nextGroup.samples.push(sample);
      return nextGroup.saved;
    },
  };
}
