import { isRepeatedPress } from '@/domain/sos/braceletPress';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';
import { anSosEvent, NOON } from '@/tests/support/server/records';

const answered = [anSosEvent('walter', { pressTs: [300] })];

function isRepeat(press: { ts?: number; stored?: boolean }, afterMs: number) {
  return isRepeatedPress({ type: 'sos', stored: false, ...press }, answered, NOON + afterMs);
}

test('a live press with the same ts just under a minute later is a repeat', () => {
  expect(isRepeat({ ts: 300 }, MINUTE_MS - 1)).toBe(true);
});

test('a live press with the same ts a full minute later is a new call for help', () => {
  expect(isRepeat({ ts: 300 }, MINUTE_MS)).toBe(false);
});

test('a live press with another ts is a new call for help, however soon', () => {
  expect(isRepeat({ ts: 301 }, 0)).toBe(false);
});

test('a live press with no ts is never a repeat', () => {
  expect(isRepeat({}, 0)).toBe(false);
});

test('a stored press that was answered is a repeat, however much later', () => {
  expect(isRepeat({ ts: 300, stored: true }, 6 * DAY_MS)).toBe(true);
});

test('a stored press that was never answered is not a repeat', () => {
  expect(isRepeat({ ts: 301, stored: true }, 0)).toBe(false);
});
