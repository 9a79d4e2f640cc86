import { createContext } from 'react';

import { useProvided } from '@/hooks/useServices';
import type { Haptics } from '@/services/ports/phone';

/** Apart from the other services, because it is the only one that shared controls use. */
export const HapticsContext = createContext<Haptics | undefined>(undefined);

export function useHaptics(): Haptics {
  return useProvided(HapticsContext);
}
