import type { Zone } from '@/domain/time/wallClock';
import type { Unsubscribe } from '@/services/async/signal';

export interface Clock {
  /** Whole milliseconds since the epoch, like every stored time. */
  now(): number;
  zone: Zone;
  /** May fire late, or not at all while the phone has the app suspended. */
  after(delayMs: number, callback: () => void): Unsubscribe;
}
