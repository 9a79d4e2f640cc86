import { createFakeForeground, type FakeForeground } from '@/dev/standIns/foreground';
import { createFakeHaptics, type FakeHaptics } from '@/dev/standIns/haptics';
import { createFakeLinking, type FakeLinking } from '@/dev/standIns/linking';
import { createManualClock, type ManualClock } from '@/dev/standIns/manualClock';
import { createFakeNetwork, type FakeNetwork } from '@/dev/standIns/network';
import { createFakeNotifier, type FakeNotifier } from '@/dev/standIns/notifier';
import { createFakeSharing, type FakeSharing } from '@/dev/standIns/sharing';
import { createFakeSmsComposer, type FakeSmsComposer } from '@/dev/standIns/smsComposer';

/** The stand-ins that outlast a restart of the app. */
export interface PhoneParts extends Pick<FakeSharing, 'shareTextFile'> {
  clock: ManualClock;
  foreground: FakeForeground;
  haptics: FakeHaptics;
  linking: FakeLinking;
  network: FakeNetwork;
  notifier: FakeNotifier;
  sharing: FakeSharing;
  sms: FakeSmsComposer;
  reportedErrors: unknown[];
  reportError(error: unknown): void;
}

export function createPhoneParts(startAt: number, zoneName: string): PhoneParts {
  const foreground = createFakeForeground();
  const sharing = createFakeSharing();
  const reportedErrors: unknown[] = [];

  return {
    clock: createManualClock(startAt, zoneName),
    foreground,
    haptics: createFakeHaptics(),
    linking: createFakeLinking(),
    network: createFakeNetwork(),
    notifier: createFakeNotifier(),
    sharing,
    shareTextFile: sharing.shareTextFile,
    sms: createFakeSmsComposer(foreground),
    reportedErrors,
    reportError: (error) => void reportedErrors.push(error),
  };
}
