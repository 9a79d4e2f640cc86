import type { Backend } from '@/services/backend/backend';
import type { Clock } from '@/services/ports/clock';
import type { Notifier, PushGateway } from '@/services/ports/notifier';
import type {
  Background,
  Foreground,
  Haptics,
  Linking,
  Network,
  ShareTextFile,
  SmsComposer,
  Storage,
} from '@/services/ports/phone';
import type { Radio } from '@/services/ports/radio';

/** Everything outside the app. An entry point hands in all of it; nothing has a default. */
export interface Services {
  backend: Backend;
  background: Background;
  clock: Clock;
  foreground: Foreground;
  haptics: Haptics;
  linking: Linking;
  network: Network;
  notifier: Notifier;
  push: PushGateway;
  radio: Radio;
  randomUuid: () => string;
  /** For faults that no screen can explain. */
  reportError: (error: unknown) => void;
  shareTextFile: ShareTextFile;
  sms: SmsComposer;
  storage: Storage;
}
