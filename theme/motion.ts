import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

export const durationMs = {
  press: 100,
  dialog: 150,
  toggle: 180,
  slide: 300,
  chart: 480,
  ring: 800,
  cardStagger: 60,
} as const;

/** Follows `target` on the UI thread. Reanimated jumps straight there under reduced motion. */
export function useEased(target: number, easeMs: number, start = target): SharedValue<number> {
  const eased = useSharedValue(start);

  useEffect(() => {
    eased.set(withTiming(target, { duration: easeMs, easing: Easing.out(Easing.cubic) }));
  }, [eased, target, easeMs]);

  return eased;
}
