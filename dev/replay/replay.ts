import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { v4 as uuidV4 } from 'uuid';

import { createGenericDevice, type GenericDevice } from '@/dev/bracelet/device';
import { createAppRun } from '@/dev/phone/appRun';
import { createPhoneParts } from '@/dev/phone/phoneParts';
import { DEV_SERVER } from '@/dev/project';
import type { CapturedPacket } from '@/dev/replay/capture';
import type { ManualClock } from '@/dev/standIns/manualClock';
import type { Alert } from '@/domain/alerts/alert';
import { METRICS } from '@/domain/metrics';
import type { Reading } from '@/domain/readings/reading';
import { readingsOnScreen } from '@/domain/readings/readingsOnScreen';
import { defaultSchedule } from '@/domain/schedule';
import type { SosEvent } from '@/domain/sos/sosEvent';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';
import { type Account, openAccount } from '@/services/account/account';
import { CAUGHT_UP } from '@/services/account/caughtUp';
import { stopAll, type Unsubscribe } from '@/services/async/signal';
import { createLocalStore, serialise } from '@/services/storage/localStore';

const WEARER = { userId: 'wearer', email: 'wearer@example.com', phoneId: 'replay' };
const PAIRED_FOR_MS = 30 * DAY_MS;

/** Each list is oldest first. */
interface PhoneContents {
  readings: Reading[];
  alerts: Alert[];
  sosEvents: SosEvent[];
}

export interface Replayed {
  contents: PhoneContents;
  /** The capture's lines that ended a frame which the app could not read. */
  skippedLines: number[];
}

async function contentsOf({ readings, inbox, sos }: Account): Promise<PhoneContents> {
  const days = await readings.storedDays(readings.daysWithReadings());
  return {
    readings: sortBy(
      METRICS.flatMap((metric) => readingsOnScreen(days, metric)),
      ['takenAt'],
    ),
    alerts: sortBy(inbox.state.getState().own, ['createdAt']),
    sosEvents: sortBy(Object.values(sos.events.getState().items), ['createdAt']),
  };
}

/** Resolves to the skipped lines. */
async function play(
  packets: CapturedPacket[],
  device: GenericDevice,
  clock: ManualClock,
  { bracelet }: Account,
): Promise<number[]> {
  const skippedLines: number[] = [];
  await clock.advance(0);
  for (const { at, characteristic, bytes, lineNumber } of packets) {
    // Packets at one time come as a burst, and are saved together as on a phone.
    const waitMs = at - clock.now();
    if (waitMs > 0) await clock.advance(waitMs);
    if (waitMs < 0) {
      // The phone's clock was set back. Earlier packets are saved first.
      await clock.advance(0);
      clock.jump(waitMs);
    }

    const badLinesBefore = bracelet.badLineCount.getState();
    device.notify(characteristic, bytes);
    if (bracelet.badLineCount.getState() > badLinesBefore) skippedLines.push(lineNumber);

    // UV is never notified. A packet of it answers a read, so a measurement was under way.
    if (characteristic === 'uv') {
      bracelet.measureNow(['uv']);
      await clock.advance(0);
    }
  }
  return skippedLines;
}

/** What the phone holds a minute after the last packet. It stays offline, so it needs no server. */
export async function replay(packets: CapturedPacket[], zoneName: string): Promise<Replayed> {
  const startAt = packets[0]?.at ?? Date.now();
  const characteristics = uniq(packets.map(({ characteristic }) => characteristic));
  const device = createGenericDevice({
    bleId: 'captured',
    name: 'Captured device',
    characteristics,
  });
  const phone = createPhoneParts(startAt, zoneName);
  phone.network.goOffline();

  const disk = new Map([[`replay/${CAUGHT_UP}`, serialise(true)]]);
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

  const skippedLines = await play(packets, device, phone.clock, account);
  await phone.clock.advance(MINUTE_MS);

  const contents = await contentsOf(account);
  stopAll(...stops)();
  await closeFirebase();
  if (phone.reportedErrors.length > 0) throw phone.reportedErrors[0];
  return { contents, skippedLines };
}
