import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { type Remedy, useRemedies, useWarning } from '@/hooks/useWarnings';
import type { Warning } from '@/services/account/warnings';

const BANNERS: Record<Warning, { text: string; remedy?: Remedy }> = {
  bluetoothDenied: {
    text: 'Wristward may not use Bluetooth, so it cannot hear your bracelet.',
    remedy: 'openSettings',
  },
  bluetoothOff: {
    text: 'Bluetooth is off, so Wristward cannot hear your bracelet.',
    remedy: 'openBluetoothSettings',
  },
  storageFull: {
    text: 'This phone’s storage is full. Free some space, or readings taken offline may be lost.',
  },
  notificationsDenied: {
    text: 'Notifications are off, so this phone will not ring for an alert or SOS.',
    remedy: 'openSettings',
  },
  batteryLow: { text: 'Your bracelet’s battery is low. Charge it soon.' },
  dayFull: {
    text: 'Your bracelet has sent too many readings today. Until midnight, only requested ones and alerts are kept.',
  },
  setAside: {
    text: 'Some saved data could not be read or uploaded, and has been set aside. The rest is safe.',
    remedy: 'dismissSetAside',
  },
};

export function WarningBanner({ only }: { only?: Warning }): ReactElement | null {
  const warning = useWarning(only);
  const remedies = useRemedies();
  if (!warning) return null;

  const { text, remedy } = BANNERS[warning];
  return <Notice tone="low" text={text} action={remedy && remedies[remedy]} />;
}
