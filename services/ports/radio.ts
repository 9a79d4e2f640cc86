import type { Characteristic } from '@/domain/bracelet/gatt';
import type { Unsubscribe } from '@/services/async/signal';

export type RadioState = 'ready' | 'off' | 'denied' | 'unsupported';

export interface Advertisement {
  bleId: string;
  name: string | undefined;
  rssi: number;
  /** Full, lower-case UUIDs. */
  serviceUuids: string[];
}

export type ScanFailure = 'locationOff' | 'failed';

/** One connection to one device, with its services already discovered. */
export interface Link {
  /** Those of our characteristics that the device has. */
  characteristics: Characteristic[];
  /** The most that one write can carry. */
  maxWriteBytes: number;
  read(characteristic: Characteristic): Promise<Uint8Array>;
  write(characteristic: Characteristic, bytes: Uint8Array): Promise<void>;
  /** Lasts until the link closes. */
  subscribe(characteristic: Characteristic, onPacket: (bytes: Uint8Array) => void): void;
  /** Resolves when the connection ends, whichever side ends it. */
  closed: Promise<void>;
  /** Harmless on a link that has closed. */
  close(): Promise<void>;
}

export interface ConnectOptions {
  /** `briefly` gives up after about 15 s. `untilInRange` waits, even while the app is suspended. */
  wait: 'briefly' | 'untilInRange';
  /** Calls off the attempt, which then rejects. It has no effect on a link already made. */
  signal: AbortSignal;
}

/** On iOS the first call of any kind brings up the permission prompt. */
export interface Radio {
  requestAccess(): Promise<RadioState>;
  state(): Promise<RadioState>;
  /** Says only that `state` may have changed. Android is silent about permissions. */
  onStateChange(listener: () => void): Unsubscribe;
  /** Reports every device nearby, each of them many times. */
  scan(
    onFound: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void,
  ): Unsubscribe;
  /** Rejects if the device cannot be reached. Drops any link that it already has. */
  connect(bleId: string, options: ConnectOptions): Promise<Link>;
}
