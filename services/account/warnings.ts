import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { isBatteryLow } from '@/domain/bracelet/device';
import { dayAt } from '@/domain/time/wallClock';
import type { AccountScope } from '@/services/account/accountScope';
import type { Settings } from '@/services/account/settings';
import type { Store } from '@/services/async/store';
import type { Bracelet } from '@/services/bracelet/bracelet';

/** Reasons why the app cannot protect the wearer as it should, gravest first. */
const WARNINGS = [
  'bluetoothDenied',
  'bluetoothOff',
  'storageFull',
  'notificationsDenied',
  'batteryLow',
  'dayFull',
  'setAside',
] as const;
export type Warning = (typeof WARNINGS)[number];

export interface Warnings {
  /** Those that hold now, gravest first. */
  state: Store<Warning[]>;
  /** Looks again at what can change while the app is away. */
  refresh(): Promise<void>;
  askForNotifications(): Promise<void>;
  dismissSetAside(): Promise<void>;
}

export async function openWarnings(
  { local, clock, notifier, onClose }: AccountScope,
  settings: Settings,
  { connection, fullDay }: Bracelet,
): Promise<Warnings> {
  const setAsideSeen = await local.open('setAsideSeen', z.number(), 0);
  let canNotify = true;

  function current(): Warning[] {
    const { radio } = connection.state.getState();
    const { writeError, setAsideCount } = local.health.getState();
    const now = clock.now();
    const holds: Record<Warning, boolean> = {
      bluetoothDenied: radio === 'denied',
      bluetoothOff: radio === 'off',
      storageFull: writeError !== undefined,
      notificationsDenied: !canNotify,
      batteryLow: isBatteryLow(settings.state.getState().device?.battery),
      dayFull: fullDay.getState() === dayAt(now, clock.zone(now)),
      setAside: setAsideCount > setAsideSeen.getState(),
    };
    return WARNINGS.filter((warning) => holds[warning]);
  }

  const state = createStore(current);
  const update = (): void => state.setState(current(), true);
  const sources = [connection.state, local.health, settings.state, fullDay, setAsideSeen];
  onClose(...sources.map((source) => source.subscribe(update)));

  return {
    state,
    async refresh() {
      canNotify = await notifier.isAllowed();
      update();
      await local.countSetAside();
    },
    async askForNotifications() {
      canNotify = await notifier.requestPermission();
      update();
    },
    dismissSetAside: () => setAsideSeen.set(local.health.getState().setAsideCount),
  };
}
