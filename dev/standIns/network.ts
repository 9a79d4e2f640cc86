import { createFlag } from '@/dev/standIns/flag';
import type { Network } from '@/services/ports/phone';

export interface FakeNetwork extends Network {
  goOffline(): void;
  goOnline(): void;
}

export function createFakeNetwork(): FakeNetwork {
  const online = createFlag(true);
  return {
    isOnline: online.get,
    onChange: online.onChange,
    goOffline: () => online.set(false),
    goOnline: () => online.set(true),
  };
}
