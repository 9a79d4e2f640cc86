import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { v4 as uuidV4 } from 'uuid';

import type { SimulatedDevice } from '@/dev/bracelet/device';
import { createSimulatedRadio, type SimulatedRadio } from '@/dev/bracelet/radio';
import {
  connectToEmulators,
  cutStreamsWhileOffline,
  type EmulatorAddresses,
} from '@/dev/emulators';
import { createFakeBackground, type FakeBackground } from '@/dev/standIns/background';
import { createMemoryStorage, type MemoryStorage } from '@/dev/standIns/memoryStorage';
import { createFakePushGateway, type FakePushGateway } from '@/dev/standIns/pushGateway';
import { createListenerPushGateway } from '@/services/alerts/listenerPushGateway';
import { createBackend } from '@/services/backend/backend';
import { type FirebaseClients, openFirebase } from '@/services/backend/firebaseClients';
import type { Services } from '@/services/ports/services';

export interface EmulatedServer extends EmulatorAddresses {
  projectId: string;
}

interface PerRunServices extends Pick<Services, 'backend' | 'randomUuid'> {
  background: FakeBackground;
  push: FakePushGateway;
  radio: SimulatedRadio;
  storage: MemoryStorage;
}

/** What lasts only as long as one run of the app's process. */
export interface AppRun {
  id: string;
  services: Services & PerRunServices;
  clients: FirebaseClients;
  closeFirebase(): Promise<void>;
}

export interface Installation {
  /** Firebase keeps its in-memory login under this name, which makes it the phone's keychain. */
  name: string;
  disk: Map<string, string>;
  devices: SimulatedDevice[];
  server: EmulatedServer;
}

export function createAppRun(
  phone: Omit<Services, keyof PerRunServices>,
  { name, disk, devices, server }: Installation,
): AppRun {
  const clients = openFirebase({
    appName: name,
    options: { projectId: server.projectId, apiKey: 'any-key' },
    persistence: inMemoryPersistence,
    forceLongPolling: false,
  });
  connectToEmulators(clients, server);
  const stopCuttingStreams = cutStreamsWhileOffline(clients, phone.network);
  const backend = createBackend(clients, phone);
  let isClosed = false;

  return {
    id: uuidV4(),
    clients,
    services: {
      ...phone,
      backend,
      background: createFakeBackground(phone),
      push: createFakePushGateway(createListenerPushGateway(backend)),
      radio: createSimulatedRadio(phone.clock, devices),
      randomUuid: () => uuidV4(),
      // A real process would not be there to see its Firebase app deleted.
      reportError: (error) => !isClosed && phone.reportError(error),
      storage: createMemoryStorage(disk),
    },
    async closeFirebase() {
      isClosed = true;
      stopCuttingStreams();
      await terminate(clients.live);
      await deleteApp(clients.live.app);
    },
  };
}
