import { type Device, MAX_DEVICE_TEXT_LENGTH } from '@/domain/bracelet/device';
import { isSupportedDevice } from '@/domain/bracelet/gatt';
import { Failure } from '@/domain/failure';
import type { NearbyDevice } from '@/services/bracelet/scan';
import type { Link, Radio } from '@/services/ports/radio';

/** Devices pad their texts with zero bytes. */
function tidy(text: string | undefined): string | undefined {
  return text?.replaceAll('\0', '').trim().slice(0, MAX_DEVICE_TEXT_LENGTH) || undefined;
}

async function readFirmware(link: Link): Promise<string | undefined> {
  if (!link.characteristics.includes('firmware')) return undefined;
  return new TextDecoder().decode(await link.read('firmware'));
}

/** Connects just long enough to learn whether the device is supported, and its firmware. */
export async function inspectDevice(
  radio: Radio,
  { bleId, name }: Pick<NearbyDevice, 'bleId' | 'name'>,
): Promise<Pick<Device, 'bleId' | 'name' | 'firmware'>> {
  const { signal } = new AbortController();
  const link = await radio.connect(bleId, { wait: 'briefly', signal }).catch((error: unknown) => {
    throw new Failure('deviceUnreachable', error);
  });
  // A device that keeps its firmware to itself still measures.
  const firmware = await readFirmware(link).catch(() => undefined);
  await link.close();

  if (!isSupportedDevice(link.characteristics)) throw new Failure('deviceUnsupported');
  return { bleId, name: tidy(name) ?? 'Bracelet', firmware: tidy(firmware) ?? 'unknown' };
}
