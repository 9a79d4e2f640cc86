import { v4 as uuidV4 } from 'uuid';

import { createSimulatedBracelet, type SimulatedBracelet } from '@/dev/bracelet/bracelet';
import type { SimulatedDevice } from '@/dev/bracelet/device';
import {
  type AppRun,
  createAppRun,
  type EmulatedServer,
  type Installation,
} from '@/dev/phone/appRun';
import type { PhoneParts } from '@/dev/phone/phoneParts';
import { until } from '@/dev/phone/until';
import type { Account } from '@/services/account/account';
import type { Session } from '@/services/account/session';
import { startServices } from '@/services/startServices';

/** The production services on stand-ins and the emulators, for tests and the benchmark. */
export interface SimulatedPhone extends PhoneParts {
  bracelet: SimulatedBracelet;
  disk: Map<string, string>;
  /** The current run of the app. */
  run(): AppRun & { session: Session };
  /** Throws if nobody is signed in. */
  account(): Account;
  signIn(login: { email: string; password: string }): Promise<void>;
  pair(device?: SimulatedDevice): Promise<void>;
  /** Lets frames under way be saved, and uploads if the phone is online. */
  settle(): Promise<void>;
  /** Ends the app at once. Whatever it had not yet written is lost. */
  kill(): Promise<void>;
  /** Starts the app, killing it first if it is running. */
  restart(): Promise<void>;
}

export function createSimulatedPhone(parts: PhoneParts, server: EmulatedServer): SimulatedPhone {
  const bracelet = createSimulatedBracelet(parts.clock);
  const installation: Installation = {
    name: uuidV4(),
    disk: new Map(),
    devices: [bracelet],
    server,
  };
  let isRunning = false;
  let run = launch();

  function launch(): AppRun & { session: Session } {
    const appRun = createAppRun(parts, installation);
    isRunning = true;
    return { ...appRun, session: startServices(appRun.services) };
  }

  function account(): Account {
    const state = run.session.state.getState();
    if (state.status !== 'signedIn') throw new Error(`The session is ${state.status}.`);
    return state.account;
  }

  async function settle(): Promise<void> {
    await parts.clock.advance(0);
    await (parts.network.isOnline() ? account().flush() : account().bracelet.idle());
  }

  async function kill(): Promise<void> {
    if (!isRunning) return;
    isRunning = false;
    void run.services.storage.dieAfterWrites(0);
    void run.session.stop();
    await parts.clock.advance(0);
    await run.closeFirebase();
  }

  return {
    ...parts,
    bracelet,
    disk: installation.disk,
    run: () => run,
    account,
    settle,
    kill,
    async signIn({ email, password }) {
      await run.services.backend.auth.signIn(email, password);
      await until(run.session.state, ({ status }) => status === 'signedIn');
      await until(account().isCaughtUp, Boolean);
      await parts.clock.advance(0);
    },
    async pair(device = bracelet) {
      if (!installation.devices.includes(device)) {
        installation.devices.push(device);
        run.services.radio.add(device);
      }
      await account().bracelet.pair(device);
      await settle();
    },
    async restart() {
      await kill();
      run = launch();
      await parts.clock.advance(0);
    },
  };
}
