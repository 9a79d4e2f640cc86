import type { FrameToSend } from '@/dev/bracelet/bracelet';
import type { SimulatedPhone } from '@/dev/phone/simulatedPhone';
import type { Measurement } from '@/domain/bracelet/measurement';
import { type Metric, ON_DEMAND_METRICS } from '@/domain/metrics';
import { readingsOnScreen } from '@/domain/readings/readingsOnScreen';
import { SECOND_MS } from '@/domain/time/durations';
import { clockTimeAt } from '@/domain/time/wallClock';
import { aWearer, phoneOf } from '@/tests/support/phones';
import { admin } from '@/tests/support/server/admin';

/** Signed in, with no bracelet and every setting at its default. */
export async function aNewUser() {
  return phoneOf(await admin.createAccount());
}

/** Paired at noon, on the default schedule. */
export async function aScheduledWearer() {
  const wearer = await aNewUser();
  await wearer.pair();
  return wearer;
}

/** At noon, with these frames received and uploaded. */
export async function aWearerWith(...frames: FrameToSend[]) {
  const wearer = await aWearer();
  frames.forEach(wearer.bracelet.send);
  await wearer.settle();
  return wearer;
}

export function readingFrame(metric: Metric, value: number, takenAt: number) {
  return { type: 'reading', metric, value, ts: takenAt / SECOND_MS } as const;
}

/** Moves the clock on to `time`, when the bracelet sends a live reading. */
export async function sendAt(phone: SimulatedPhone, time: number, metric: Metric, value: number) {
  phone.clock.jump(time - phone.clock.now());
  phone.bracelet.sendReading(metric, value);
  await phone.settle();
}

/** The phone's own readings of a metric, oldest first. */
export async function onPhone(phone: SimulatedPhone, metric: Metric) {
  await phone.clock.advance(0);
  const { readings } = phone.account();
  const days = await readings.storedDays(readings.daysWithReadings());
  return readingsOnScreen(days, metric).reverse();
}

/** Starts Measure Now, and gives a way to see how far it has come. */
export async function measureNow(phone: SimulatedPhone) {
  const progress: Measurement[] = [];
  phone.account().bracelet.measureNow(ON_DEMAND_METRICS, (step) => progress.push(step));
  await phone.clock.advance(0);
  return () => progress.at(-1);
}

/** The clock times at which the bracelet was asked to measure. */
export function requestTimes({ bracelet, clock }: SimulatedPhone) {
  return bracelet.commands
    .filter(({ cmd }) => cmd === 'measure')
    .map(({ receivedAt }) => clockTimeAt(receivedAt, clock.zone(receivedAt)));
}
