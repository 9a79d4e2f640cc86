import type { Latest } from '@/domain/readings/latest';
import { isReading } from '@/domain/readings/reading';
import { withUploaded } from '@/domain/readings/storedDay';
import type { Day } from '@/domain/time/day';
import { MINUTE_MS } from '@/domain/time/durations';
import { dayAt } from '@/domain/time/wallClock';
import type { AccountScope } from '@/services/account/accountScope';
import type { Settings, SettingsState } from '@/services/account/settings';
import { createRetryLoop } from '@/services/async/retryLoop';
import { onChangeOf } from '@/services/async/store';
import type { DayStore } from '@/services/readings/dayStore';
import type { LatestStore } from '@/services/readings/latestStore';
import { publishLatest } from '@/services/sync/publishLatest';
import { createUploader } from '@/services/sync/uploader';

// Carers read the exact time from `latest`. The Device's copy is not worth a write a minute.
const DEVICE_SYNC_TIME_STEP_MS = 15 * MINUTE_MS;

export interface ReadingSync {
  flush(): Promise<void>;
  /** Publishes `latest` again although no reading has changed. */
  announce(): void;
}

function publishedSettings({ user, schedule, device }: SettingsState): string {
  const { enabled, intervalMin, quietStart, quietEnd } = schedule;
  return [user?.displayName, device?.bleId, enabled, intervalMin, quietStart, quietEnd].join();
}

export function startReadingSync(
  scope: AccountScope,
  settings: Settings,
  days: DayStore,
  latest: LatestStore,
): ReadingSync {
  const { backend, clock, userId } = scope;
  const upload = createUploader(scope);
  const loop = createRetryLoop(scope, syncAll);
  let isAnnouncementDue = false;

  async function afterPublishing(published: Latest): Promise<void> {
    const { lastSyncAt } = published;
    const now = clock.now();
    await latest.receive(published);
    await days.dropOldRows(dayAt(now, clock.zone(now)));

    const { device } = settings.state.getState();
    if (device && lastSyncAt - (device.lastSyncAt ?? 0) >= DEVICE_SYNC_TIME_STEP_MS) {
      await settings.saveDevice({ ...device, lastSyncAt });
    }
  }

  // The phone's copy changes only at the end, so a pass that fails is simply run again.
  async function syncDay(day: Day): Promise<void> {
    const before = await days.read(day);
    const sent = before.queue;
    const deleted = Object.values(sent.deletes);

    const { stored, writeCount } = await upload(day, Object.values(sent.adds));
    for (const reading of deleted) await backend.readings.remove(reading);
    const [published, summary] = await Promise.all([
      publishLatest(scope, settings.state.getState(), stored.filter(isReading), deleted),
      backend.queries.summary(userId, day),
    ]);
    // A write that this pass cannot account for may be a deletion on another phone.
    const isAccountedFor = summary.revision === before.summary.revision + writeCount;
    const tombstones = isAccountedFor ? [] : await backend.queries.tombstones(userId, day);

    const rows = [...stored, ...tombstones];
    await days.change(day, (current) => withUploaded(current, { sent, rows, summary }));
    await afterPublishing(published);
  }

  async function sendAnnouncement(): Promise<void> {
    isAnnouncementDue = false;
    try {
      await afterPublishing(await publishLatest(scope, settings.state.getState(), [], []));
    } catch (error) {
      isAnnouncementDue = true;
      throw error;
    }
  }

  async function syncAll(stopped: AbortSignal): Promise<void> {
    while (!stopped.aborted && scope.network.isOnline() && settings.state.getState().isLoaded) {
      const [newestDay] = days.queuedDays();
      if (newestDay) await syncDay(newestDay);
      else if (isAnnouncementDue) await sendAnnouncement();
      else return;
    }
  }

  function announce(): void {
    isAnnouncementDue = true;
    void loop.run();
  }

  function announceIfPaired(): void {
    if (settings.state.getState().device) announce();
  }

  scope.onClose(
    loop.stop,
    days.onChange(loop.run),
    onChangeOf(settings.state, ({ isLoaded }) => isLoaded, loop.run),
    onChangeOf(settings.state, publishedSettings, announceIfPaired),
  );
  announceIfPaired();

  return { flush: loop.run, announce };
}
