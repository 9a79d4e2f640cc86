import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { useAccount } from '@/hooks/useSession';
import type { Warning } from '@/services/account/warnings';

/** The gravest warning that holds, or just `only` if that one does. */
export function useWarning(only?: Warning): Warning | undefined {
  return useStore(useAccount().warnings.state, (all) =>
    all.find((warning) => !only || warning === only),
  );
}

export type Remedy = 'openSettings' | 'openBluetoothSettings' | 'dismissSetAside';

/** The button for each remedy. */
export function useRemedies(): Record<Remedy, { label: string; onPress: () => void }> {
  const { linking, reportError } = useServices();
  const { warnings } = useAccount();
  return {
    openSettings: {
      label: 'Open Settings',
      onPress: () => linking.openSettings().catch(reportError),
    },
    openBluetoothSettings: {
      label: 'Turn on Bluetooth',
      onPress: () => linking.openBluetoothSettings().catch(reportError),
    },
    dismissSetAside: { label: 'OK', onPress: warnings.dismissSetAside },
  };
}

/** The phone shows its prompt only until the user has answered. */
export function useAskForNotifications(): void {
  const { reportError } = useServices();
  const { warnings } = useAccount();
  useEffect(() => void warnings.askForNotifications().catch(reportError), [warnings, reportError]);
}
