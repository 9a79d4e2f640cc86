import { minBy } from 'es-toolkit/array/minBy';

import { ianaZone } from '@/dev/standIns/ianaZone';
import type { Clock } from '@/services/ports/clock';

export interface ManualClock extends Clock {
  /** Fires each timer that falls due, in order, and lets promise chains run between them. */
  advance(ms: number): Promise<void>;
  /** Time passes for a suspended app: its timers fire late, at the next `advance`. */
  jump(ms: number): void;
  moveTo(zoneName: string): void;
}

interface Timer {
  dueAt: number;
  callback: () => void;
}

// A message arrives after every waiting promise chain, without `setTimeout`'s millisecond.
function letPromisesRun(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(undefined);
  });
}

export function createManualClock(startAt: number, zoneName: string): ManualClock {
  const timers = new Set<Timer>();
  let now = startAt;
  let zone = ianaZone(zoneName);

  function firstDueBy(at: number): Timer | undefined {
    const due = [...timers].filter(({ dueAt }) => dueAt <= at);
    return minBy(due, ({ dueAt }) => dueAt);
  }

  return {
    now: () => now,
    zone: (at) => zone(at),
    after(delayMs, callback) {
      const timer = { dueAt: now + Math.ceil(delayMs), callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advance(ms) {
      const until = now + ms;
      await letPromisesRun();
      for (let timer = firstDueBy(until); timer; timer = firstDueBy(until)) {
        timers.delete(timer);
        now = Math.max(now, timer.dueAt);
        timer.callback();
        await letPromisesRun();
      }
      now = Math.max(now, until);
    },
    jump(ms) {
      now += ms;
    },
    moveTo(name) {
      zone = ianaZone(name);
    },
  };
}
