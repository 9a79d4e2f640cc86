import { type SosEvent, unresolvedSos } from '@/domain/sos/sosEvent';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/domain/time/durations';
import { anSosEvent, NOON } from '@/tests/support/server/records';

const ZERO = NOON + 10 * SECOND_MS;
const LATER = NOON + 2 * HOUR_MS;
const counting = anSosEvent('walter');

function raised(fields?: Partial<SosEvent>) {
  return anSosEvent('walter', { state: 'sent', raisedAt: ZERO, ...fields });
}

test('a countdown that has not reached zero is not yet a call for help', () => {
  expect(unresolvedSos([counting], ZERO - 1)).toBeUndefined();
});

test('a countdown whose phone fell silent is unresolved from zero', () => {
  expect(unresolvedSos([counting], ZERO)).toBe(counting);
});

test('a raised SOS is unresolved even by a clock that is behind the wearer’s', () => {
  const event = raised();

  expect(unresolvedSos([event], NOON - HOUR_MS)).toBe(event);
});

test('an SOS is still unresolved just under a day after it was raised', () => {
  expect(unresolvedSos([raised()], ZERO + DAY_MS - 1)).toBeDefined();
});

test('an SOS lapses a day after it was raised', () => {
  expect(unresolvedSos([raised()], ZERO + DAY_MS)).toBeUndefined();
});

test('a missed SOS from days ago is unresolved from when the phone heard of it', () => {
  const missed = raised({ state: 'failed', createdAt: NOON - 3 * DAY_MS });

  expect(unresolvedSos([missed], LATER)).toBe(missed);
});

test('saying "I’m OK" after the last SOS resolves those before it too', () => {
  const last = raised({ createdAt: NOON + HOUR_MS, okAt: LATER });

  expect(unresolvedSos([raised(), last], LATER)).toBeUndefined();
});

test('an SOS after an "I’m OK" is unresolved', () => {
  const last = raised({ createdAt: NOON + HOUR_MS });

  expect(unresolvedSos([raised({ okAt: ZERO }), last], LATER)).toBe(last);
});

test('a cancelled countdown does not resolve the SOS before it', () => {
  const event = raised();
  const cancelled = anSosEvent('walter', { state: 'cancelled', createdAt: NOON + HOUR_MS });

  expect(unresolvedSos([event, cancelled], LATER)).toBe(event);
});
