import { once } from 'es-toolkit/function/once';
import { BleErrorCode, type BleManager, ScanMode } from 'react-native-ble-plx';

import { reportError } from '@/platform/reportError';
import type { Unsubscribe } from '@/services/async/signal';
import type { Advertisement, ScanFailure } from '@/services/ports/radio';

// Several devices do not advertise their services.
const ANY_SERVICE: string[] = [];
const SCAN_OPTIONS = { scanMode: ScanMode.LowLatency, allowDuplicates: true };
const RSSI_UNAVAILABLE = 127;

export function startScan(
  manager: BleManager,
  onFound: (advertisement: Advertisement) => void,
  onFailure: (failure: ScanFailure) => void,
): Unsubscribe {
  manager
    .startDeviceScan(ANY_SERVICE, SCAN_OPTIONS, (error, device) => {
      if (error) {
        const isLocationOff = error.errorCode === BleErrorCode.LocationServicesDisabled;
        onFailure(isLocationOff ? 'locationOff' : 'failed');
      } else if (device && device.rssi !== null && device.rssi !== RSSI_UNAVAILABLE) {
        onFound({
          bleId: device.id,
          name: device.localName ?? device.name ?? undefined,
          rssi: device.rssi,
          serviceUuids: device.serviceUUIDs ?? [],
        });
      }
    })
    .catch(() => onFailure('failed'));

  // The phone has one scan, so stopping twice could end a newer one.
  return once(() => {
    manager.stopDeviceScan().catch(reportError);
  });
}
