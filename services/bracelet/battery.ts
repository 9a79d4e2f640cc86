import { z } from 'zod';

import { isBatteryLow } from '@/domain/bracelet/device';
import { MINUTE_MS } from '@/domain/time/durations';
import type { AccountScope } from '@/services/account/accountScope';
import type { Settings } from '@/services/account/settings';

// Well above the low mark, because a level that wavers around it would warn again and again.
const RECHARGED_PERCENT = 30;
const UNCHANGED_REPORT_GAP_MS = 5 * MINUTE_MS;

/** Returns what to call with each battery level. `announce` passes it on to carers. */
export async function openBatteryWatch(
  { local, clock, notifier, reportError }: AccountScope,
  settings: Settings,
  announce: () => void,
): Promise<(percent: number) => void> {
  const hasWarned = await local.open('batteryWarned', z.boolean(), false);
  let announcedAt = -Infinity;

  function warnOnce(percent: number): void {
    if (percent >= RECHARGED_PERCENT && hasWarned.getState()) void hasWarned.set(false);
    if (!isBatteryLow(percent) || hasWarned.getState()) return;
    void hasWarned.set(true);
    const body = `Your bracelet is down to ${percent} %. Charge it soon.`;
    notifier
      .show({ id: 'battery', channel: 'alerts', title: 'Bracelet battery low', body })
      .catch(reportError);
  }

  return (percent) => {
    const { device } = settings.state.getState();
    if (!device) return;
    warnOnce(percent);

    const hasChanged = percent !== device.battery;
    if (hasChanged) void settings.saveDevice({ ...device, battery: percent });
    if (hasChanged || clock.now() - announcedAt >= UNCHANGED_REPORT_GAP_MS) {
      announcedAt = clock.now();
      announce();
    }
  };
}
