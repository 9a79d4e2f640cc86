import type { Haptics } from '@/services/ports/phone';

type Strength = Parameters<Haptics>[0];

export type FakeHaptics = Haptics & { felt: Strength[] };

export function createFakeHaptics(): FakeHaptics {
  const felt: Strength[] = [];
  return Object.assign((strength: Strength) => void felt.push(strength), { felt });
}
