import type { Unsubscribe } from '@/services/async/signal';

/** AsyncStorage's own shape. `setItem` rejects when storage is full. */
export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Network {
  /** What the phone believes. The server may be out of reach all the same. */
  isOnline(): boolean;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface Foreground {
  isInFront(): boolean;
  onChange(listener: (isInFront: boolean) => void): Unsubscribe;
}

export interface Background {
  /** Set once, at launch. The phone runs the task when it sees fit, and never offline. */
  defineTask(task: () => Promise<void>): void;
  /** Asks the phone to leave the app running for its bracelet. Call only while in front. */
  stayAwake(): Promise<void>;
  allowSleep(): Promise<void>;
  /** False if the phone is going to end the app once the task returns. */
  isKeptAwake(): boolean;
}

export interface SmsComposer {
  isAvailable(): Promise<boolean>;
  /** Call only while in front. On Android it settles when the user comes back, if ever. */
  open(phones: string[], message: string): Promise<void>;
}

export interface Linking {
  openSettings(): Promise<void>;
  /** As near to the Bluetooth switch as the phone lets an app go. */
  openBluetoothSettings(): Promise<void>;
  /** Rejects if the phone cannot call. */
  call(phone: string): Promise<void>;
  /** Also reports the link that launched the app. */
  onUrl(listener: (url: string) => void): Unsubscribe;
}

export type Haptics = (strength: 'light' | 'medium' | 'heavy') => void;

export type ShareTextFile = (fileName: string, text: string) => Promise<void>;
