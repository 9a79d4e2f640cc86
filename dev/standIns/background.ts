import type { Background } from '@/services/ports/phone';
import type { Services } from '@/services/ports/services';

export interface FakeBackground extends Background {
  /** Resolves, once the task has ended, to whether it ran: no phone runs it offline. */
  runTask(): Promise<boolean>;
}

export function createFakeBackground({
  foreground,
  network,
}: Pick<Services, 'foreground' | 'network'>): FakeBackground {
  let task: (() => Promise<void>) | undefined;
  let isAwake = false;

  return {
    defineTask(defined) {
      task = defined;
    },
    async stayAwake() {
      if (!foreground.isInFront()) throw new Error('ForegroundServiceStartNotAllowedException');
      isAwake = true;
    },
    async allowSleep() {
      isAwake = false;
    },
    isKeptAwake: () => isAwake,
    async runTask() {
      if (!task) throw new Error('The app has defined no background task.');
      if (!network.isOnline()) return false;
      await task();
      return true;
    },
  };
}
