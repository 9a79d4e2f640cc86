import { fromByteArray, toByteArray } from 'base64-js';
import type { Characteristic as BleCharacteristic, Device } from 'react-native-ble-plx';

import { type Characteristic, CHARACTERISTICS, GATT } from '@/domain/bracelet/gatt';
import { Failure } from '@/domain/failure';
import { type Connection, reportUnlessGone } from '@/platform/radio/connection';
import type { Link } from '@/services/ports/radio';

const SMALLEST_MTU_BYTES = 23;
const WANTED_MTU_BYTES = 247;
const WRITE_HEADER_BYTES = 3;

async function discover(device: Device): Promise<Map<Characteristic, BleCharacteristic>> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  const offered = (await Promise.all(services.map((service) => service.characteristics()))).flat();

  const ours = new Map<Characteristic, BleCharacteristic>();
  for (const name of CHARACTERISTICS) {
    const { service, uuid } = GATT[name];
    const match = offered.find((each) => each.serviceUUID === service && each.uuid === uuid);
    if (match) ours.set(name, match);
  }
  return ours;
}

// Asked apart from connecting, where a device's refusal would fail the whole connection.
function negotiateMtuBytes(device: Device): Promise<number> {
  return device.requestMTU(WANTED_MTU_BYTES).then(
    // Android 14 asks for 517 whatever we want, which is more than a write may carry.
    ({ mtu }) => Math.min(mtu, WANTED_MTU_BYTES),
    () => SMALLEST_MTU_BYTES,
  );
}

async function createLink({ device: connecting, close, closed }: Connection): Promise<Link> {
  const device = await connecting;
  const characteristics = await discover(device);
  const mtuBytes = await negotiateMtuBytes(device);

  function find(name: Characteristic): BleCharacteristic {
    const characteristic = characteristics.get(name);
    if (!characteristic) throw new Error(`The device has no ${name} characteristic.`);
    return characteristic;
  }

  return {
    characteristics: [...characteristics.keys()],
    maxWriteBytes: mtuBytes - WRITE_HEADER_BYTES,
    async read(name) {
      const { value } = await find(name).read();
      return toByteArray(value ?? '');
    },
    async write(name, bytes) {
      const characteristic = find(name);
      const value = fromByteArray(bytes);
      if (characteristic.isWritableWithResponse) await characteristic.writeWithResponse(value);
      else await characteristic.writeWithoutResponse(value);
    },
    subscribe(name, onPacket) {
      const characteristic = find(name);
      // Many devices let their battery level be read, but never announce it.
      if (!characteristic.isNotifiable && !characteristic.isIndicatable) return;
      characteristic.monitor((error, packet) => {
        if (error) {
          // Left open, the link would look connected while it heard nothing, not even an SOS.
          reportUnlessGone(error);
          void close();
        } else if (packet?.value) {
          onPacket(toByteArray(packet.value));
        }
      });
    },
    closed,
    close,
  };
}

/** Rejects, with the connection closed, if it fails or is called off before the link is ready. */
export async function waitForLink(connection: Connection, signal: AbortSignal): Promise<Link> {
  const endedEarly = connection.closed.then(() => {
    throw new Error('The connection ended before it was ready.');
  });
  const callOff = (): void => void connection.close();

  signal.addEventListener('abort', callOff);
  try {
    const link = await Promise.race([createLink(connection), endedEarly]);
    if (signal.aborted) throw new Error('The attempt was called off.');
    return link;
  } catch (error) {
    await connection.close();
    throw new Failure('deviceUnreachable', error);
  } finally {
    signal.removeEventListener('abort', callOff);
  }
}
