import { useStore } from 'zustand';

import type { Units } from '@/domain/account/user';
import { useAccount } from '@/hooks/useSession';
import type { Settings, SettingsState } from '@/services/account/settings';
import type { Queue } from '@/services/sync/queue';

export function useSettings<Part>(select: (settings: SettingsState) => Part): Part {
  return useStore(useAccount().settings.state, select);
}

export function useUnits(): Units {
  return useSettings(({ preferences }) => preferences.units);
}

/** Each change takes effect at once, online or not, and cannot fail. */
export function useSettingsChanges(): Omit<Settings, keyof Queue | 'state'> {
  return useAccount().settings;
}

export function useIsCaughtUp(): boolean {
  return useStore(useAccount().isCaughtUp);
}
