import type { Persistence } from 'firebase/auth';

import type { SimulatedRadio } from '@/dev/bracelet/radio';
import type { Log } from '@/dev/panel/log';
import type { Services } from '@/services/ports/services';

/** What the dev entry runs on: a phone or a browser tab. */
export interface Host {
  emulatorHost: string;
  persistence: Persistence;
  showsPanel: boolean;
  createServices(simulatedRadio: SimulatedRadio, log: Log): Omit<Services, 'backend' | 'push'>;
}
