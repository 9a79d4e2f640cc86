import type { ReadingFrame } from '@/domain/bracelet/frames';
import { sampleOf } from '@/domain/bracelet/sample';
import { SECOND_MS } from '@/domain/time/durations';
import { at, june, LONDON, NOON_TS } from '@/tests/support/readings/samples';
import { NOON } from '@/tests/support/server/records';

function receivedAtNoon(fields: Partial<ReadingFrame>) {
  return sampleOf(
    { type: 'reading', metric: 'hr', value: 72, ts: NOON_TS, ...fields },
    NOON,
    LONDON,
  );
}

test.each([
  ['7 days back', at('12:00', june(3))],
  ['2 minutes ahead', at('12:02')],
])('a time exactly %s is believed', (_when, time) => {
  expect(receivedAtNoon({ ts: time / SECOND_MS })?.takenAt).toBe(time);
});

describe.each([
  ['over 7 days back', at('11:59:59', june(3)) / SECOND_MS],
  ['over 2 minutes ahead', at('12:02:01') / SECOND_MS],
  ['missing', undefined],
])('with a time that is %s', (_when, ts) => {
  test('a live frame takes the phone’s time', () => {
    expect(receivedAtNoon({ ts })?.takenAt).toBe(NOON);
  });

  test('a stored frame is dropped', () => {
    expect(receivedAtNoon({ ts, stored: true })).toBeUndefined();
  });
});

test('the bracelet’s own distance is dropped', () => {
  expect(receivedAtNoon({ metric: 'distance', value: 3 })).toBeUndefined();
});

test('a night with an impossible duration keeps its score', () => {
  expect(receivedAtNoon({ metric: 'sleep', value: 82, value2: 65_535 })).toMatchObject({
    value: 82,
    value2: undefined,
  });
});
