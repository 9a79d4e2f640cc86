import { createSimulatedBracelet } from '@/dev/bracelet/bracelet';
import { createStandardDevice, createUnsupportedDevice } from '@/dev/bracelet/otherDevices';
import { createSimulatedRadio } from '@/dev/bracelet/radio';
import { connectToEmulators, cutStreamsWhileOffline } from '@/dev/emulators';
import { createFaults, withOutage, withSmsLoss } from '@/dev/entry/faults';
import type { Host } from '@/dev/entry/host';
import { createDevControls, type DevControls } from '@/dev/panel/controls';
import { createLog } from '@/dev/panel/log';
import { withDevPhoneId } from '@/dev/phoneId';
import { DEV_PROJECT_ID, DEV_SERVER } from '@/dev/project';
import { createFakePushGateway } from '@/dev/standIns/pushGateway';
import { ON_DEMAND_METRICS } from '@/domain/metrics';
import { systemClock } from '@/platform/systemClock';
import { createListenerPushGateway } from '@/services/alerts/listenerPushGateway';
import { type Backend, createBackend } from '@/services/backend/backend';
import { openFirebase } from '@/services/backend/firebaseClients';
import type { BackendServices } from '@/services/backend/request';
import type { Services } from '@/services/ports/services';

const TIME_PER_METRIC_MS = 1200;

function openEmulatedBackend(host: Host, services: BackendServices): Backend {
  const clients = openFirebase({
    appName: DEV_PROJECT_ID,
    options: { projectId: DEV_PROJECT_ID, apiKey: 'any-key' },
    persistence: host.persistence,
    forceLongPolling: false,
  });
  connectToEmulators(clients, { ...DEV_SERVER, host: host.emulatorHost });
  cutStreamsWhileOffline(clients, services.network);
  return createBackend(clients, services);
}

export function createDevServices(host: Host): { services: Services; controls: DevControls } {
  const bracelet = createSimulatedBracelet(systemClock);
  ON_DEMAND_METRICS.forEach((metric, index) =>
    bracelet.setMeasureDelay((index + 1) * TIME_PER_METRIC_MS, [metric]),
  );
  const radio = createSimulatedRadio(systemClock, [
    bracelet,
    createStandardDevice(systemClock),
    createUnsupportedDevice(),
  ]);

  const faults = createFaults(bracelet, radio);
  const log = createLog();
  const ofHost = host.createServices(radio, log);
  const phone = {
    ...ofHost,
    network: withOutage(ofHost.network, faults.offline),
    sms: withSmsLoss(ofHost.sms, faults.smsUnavailable),
    storage: withDevPhoneId(ofHost.storage),
  };
  const backend = openEmulatedBackend(host, phone);
  const push = createFakePushGateway(createListenerPushGateway(backend));
  const services = { ...phone, backend, push };

  return { services, controls: createDevControls({ bracelet, faults, log, services }) };
}
