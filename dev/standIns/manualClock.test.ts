import { createManualClock } from '@/dev/standIns/manualClock';
import { pause } from '@/services/async/timers';

test('one advance runs a chain of waits, each at its own time', async () => {
  const clock = createManualClock(0, 'UTC');
  const endedAt = pause(clock, 100)
    .then(() => pause(clock, 200))
    .then(clock.now);

  await clock.advance(1000);

  await expect(endedAt).resolves.toBe(300);
});

test('a timer that a jump passed over fires late', async () => {
  const clock = createManualClock(0, 'UTC');
  const firedAt = pause(clock, 100).then(clock.now);

  clock.jump(5000);
  await clock.advance(0);

  await expect(firedAt).resolves.toBe(5000);
});

test.each([
  ['Europe/London', '2026-03-29T00:59:59Z', 0],
  ['Europe/London', '2026-03-29T01:00:00Z', 60],
  ['America/St_Johns', '2026-01-15T12:00:00Z', -210],
])('%s at %s is %i minutes east of UTC', (zoneName, moment, offsetMin) => {
  expect(createManualClock(0, zoneName).zone(Date.parse(moment))).toBe(offsetMin);
});
