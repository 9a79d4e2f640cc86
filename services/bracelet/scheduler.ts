import { z } from 'zod';

import { describeMeasurement } from '@/domain/bracelet/measurement';
import { nextRunAt } from '@/domain/schedule';
import { MINUTE_MS } from '@/domain/time/durations';
import type { AccountScope } from '@/services/account/accountScope';
import type { Settings } from '@/services/account/settings';
import type { OwnAlerts } from '@/services/alerts/ownAlerts';
import type { Unsubscribe } from '@/services/async/signal';
import type { Store } from '@/services/async/store';
import type { Measurer } from '@/services/bracelet/measurer';

const RETRY_MS = 5 * MINUTE_MS;

export interface Scheduler {
  /** When the bracelet was last really asked. */
  lastRunAt: Store<number | null>;
  nextRunAt(now: number): number | undefined;
  /** Phones wake an app when they please, so every wake-up calls this. Overlapping calls share a run. */
  measureIfDue(): Promise<void>;
}

export async function openScheduler(
  { local, clock, notifier, reportError, onClose }: AccountScope,
  settings: Settings,
  measurer: Measurer,
  alerts: OwnAlerts,
): Promise<Scheduler> {
  const lastRunAt = await local.open<number | null>('lastRunAt', z.number(), null);
  let running: Promise<void> | undefined;
  let cancelTimer: Unsubscribe | undefined;
  let isClosed = false;

  function next(now: number): number | undefined {
    const { schedule, device } = settings.state.getState();
    if (!device || isClosed) return undefined;
    // A time in the future is left over from a clock that has since been set back.
    const starts = [lastRunAt.getState() ?? 0, device.pairedAt].filter((at) => at <= now);
    return nextRunAt(schedule, Math.max(0, ...starts), now, clock.zone);
  }

  async function runIfDue(): Promise<void> {
    const now = clock.now();
    const isDue = next(now) === now;
    if (!isDue) return;

    const { schedule, preferences } = settings.state.getState();
    const measurement = await measurer.measure(schedule.metrics, 'scheduled');
    if (isClosed) return;
    if (measurement.phase === 'unreachable') return alerts.raiseScheduleFail();

    await lastRunAt.set(now);
    const body = describeMeasurement(measurement, preferences.units);
    if (body)
      await notifier.show({
        id: 'measurement',
        channel: 'quiet',
        title: 'Scheduled measurement',
        body,
      });
  }

  function setTimer(): void {
    const now = clock.now();
    const at = next(now);
    cancelTimer?.();
    if (at !== undefined) cancelTimer = clock.after(at > now ? at - now : RETRY_MS, measureIfDue);
  }

  function measureIfDue(): Promise<void> {
    running ??= runIfDue()
      .catch(reportError)
      .finally(() => {
        running = undefined;
        setTimer();
      });
    return running;
  }

  onClose(settings.state.subscribe(measureIfDue), () => {
    isClosed = true;
    cancelTimer?.();
  });

  return { lastRunAt, nextRunAt: next, measureIfDue };
}
