import type { Clock } from '@/services/ports/clock';

export const systemClock: Clock = {
  now: () => Date.now(),
  // Negating would give -0 in UTC, which Firestore stores as a float.
  zone: (at) => 0 - new Date(at).getTimezoneOffset(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
