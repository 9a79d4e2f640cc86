import { createStore } from 'zustand/vanilla';

import type { SimulatedBracelet } from '@/dev/bracelet/bracelet';
import type { Faults } from '@/dev/entry/faults';
import { LOGINS } from '@/dev/logins';
import type { Log } from '@/dev/panel/log';
import type { FakePushGateway } from '@/dev/standIns/pushGateway';
import type { Metric } from '@/domain/metrics';
import type { Store } from '@/services/async/store';
import type { Services } from '@/services/ports/services';

export interface DevControls {
  /** Range and withholding are left out, so that the panel's switches stay true. */
  bracelet: Omit<SimulatedBracelet, 'withhold' | 'goOutOfRange' | 'comeIntoRange'>;
  faults: Faults;
  log: Log;
  withheld: Store<Metric[]>;
  withhold(...metrics: Metric[]): void;
  emitPushAlert(): void;
}

export interface ControlsProps {
  controls: DevControls;
}

interface Parts {
  bracelet: SimulatedBracelet;
  faults: Faults;
  log: Log;
  services: Services & { push: FakePushGateway };
}

export function createDevControls({ bracelet, faults, log, services }: Parts): DevControls {
  const { clock, push, randomUuid } = services;
  const withheld = createStore<Metric[]>(() => []);

  return {
    bracelet,
    faults,
    log,
    withheld,
    withhold(...metrics) {
      bracelet.withhold(...metrics);
      withheld.setState(metrics, true);
    },
    emitPushAlert() {
      const userId = push.registeredUserId();
      if (!userId) return log.add('No push alert sent', 'Sign in first.');
      push.emit({
        id: randomUuid(),
        userId,
        aboutUserId: LOGINS.wearer.userId,
        kind: 'goneQuiet',
        text: 'This alert came from the dev panel. The server knows nothing of it.',
        read: false,
        createdAt: clock.now(),
      });
    },
  };
}
