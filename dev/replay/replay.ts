import { sortBy, uniq } from 'es-toolkit/array';
import { v4 as uuidV4 } from 'uuid';

import { createGenericDevice, type GenericDevice } from '@/dev/bracelet/device';
import { createAppRun } from '@/dev/phone/appRun';
import { createPhoneParts } from '@/dev/phone/phoneParts';
import { DEV_SERVER } from '@/dev/project';
import type { CapturedPacket } from '@/dev/replay/capture';
import type { Alert } from '@/domain/alerts/alert';
import { METRICS } from '@/domain/metrics';
import type { Reading } from '@/domain/reading';
import { readingsOnScreen } from '@/domain/readings/readingsOnScreen';
import { defaultSchedule } from '@/domain/schedule';
import type { SosEvent } from '@/domain/sos/sosEvent';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';
import { type Account, openAccount } from '@/services/account/account';
import { stopAll, type Unsubscribe } from '@/services/async/signal';
import { createLocalStore } from '@/services/storage/localStore';

const WEARER = { userId: 'wearer', email: 'wearer@example.com', phoneId: 'replay' };
const PAIRED_FOR_MS = 30 * DAY_MS;

/** Each list is oldest first. */
export interface PhoneContents {
  readings: Reading[];
  alerts: Alert[];
  sosEvents: SosEvent[];
}

async function contentsOf({ readings, inbox, sos }: Account): Promise<PhoneContents> {
  const days = await readings.storedDays(readings.daysWithReadings());
  return {
    readings: sortBy(
      METRICS.flatMap((metric) => readingsOnScreen(days, metric, undefined)),
      ['takenAt'],
    ),
    alerts: sortBy(inbox.state.getState().own, ['createdAt']),
    sosEvents: sortBy(Object.values(sos.events.getState().items), ['createdAt']),
  };
}

function deliver(
  { characteristic, bytes }: CapturedPacket,
  device: GenericDevice,
  account: Account,
): void {
  device.notify(characteristic, bytes);
  // UV is never notified. A packet of it is the answer to a read, so a measurement was under way.
  if (characteristic === 'uv') account.bracelet.measureNow(['uv']);
}

/** What the phone holds a minute after the last packet. It stays offline, so it needs no server. */
export async function replay(packets: CapturedPacket[], zoneName: string): Promise<PhoneContents> {
  const startAt = packets[0]?.at ?? Date.now();
  const characteristics = uniq(packets.map(({ characteristic }) => characteristic));
  const device = createGenericDevice({
    bleId: 'captured',
    name: 'Captured device',
    characteristics,
  });
  const phone = createPhoneParts(startAt, zoneName);
  phone.network.goOffline();

  const disk = new Map([['replay/caughtUp', JSON.stringify({ format: 1, value: true })]]);
  const { services, closeFirebase } = createAppRun(phone, {
    name: uuidV4(),
    disk,
    devices: [device],
    server: DEV_SERVER,
  });
  const stops: Unsubscribe[] = [];
  const account = await openAccount({
    ...services,
    ...WEARER,
    local: createLocalStore(services, 'replay'),
    onClose: (...more) => void stops.push(...more),
  });
  await account.settings.saveSchedule({ ...defaultSchedule(WEARER.userId), enabled: false });
  await account.settings.saveDevice({
    bleId: device.bleId,
    name: 'Captured device',
    firmware: 'unknown',
    pairedAt: startAt - PAIRED_FOR_MS,
  });

  for (const packet of packets) {
    const waitMs = packet.at - phone.clock.now();
    await phone.clock.advance(Math.max(waitMs, 0));
    if (waitMs < 0) phone.clock.jump(waitMs);
    deliver(packet, device, account);
  }
  await phone.clock.advance(MINUTE_MS);

  const contents = await contentsOf(account);
  stopAll(...stops)();
  await closeFirebase();
  if (phone.reportedErrors.length > 0) throw phone.reportedErrors[0];
  return contents;
}
