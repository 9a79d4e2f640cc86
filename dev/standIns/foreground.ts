import { createFlag } from '@/dev/standIns/flag';
import type { Foreground } from '@/services/ports/phone';

export interface FakeForeground extends Foreground {
  goToBackground(): void;
  comeToFront(): void;
}

export function createFakeForeground(): FakeForeground {
  const inFront = createFlag(true);
  return {
    isInFront: inFront.get,
    onChange: inFront.onChange,
    goToBackground: () => inFront.set(false),
    comeToFront: () => inFront.set(true),
  };
}
