import { createGenericDevice } from '@/dev/bracelet/device';
import { createStandardDevice } from '@/dev/bracelet/otherDevices';
import { lineOf, sendInPackets } from '@/dev/bracelet/uart';
import type { Characteristic } from '@/domain/bracelet/gatt';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { aWearer } from '@/tests/support/phones';
import { at } from '@/tests/support/readings/samples';
import { aNewUser, measureNow, onPhone, readingFrame } from '@/tests/support/readings/wearer';

async function pairedWith(...characteristics: Characteristic[]) {
  const wearer = await aNewUser();
  const device = createGenericDevice({ bleId: 'device', name: 'Device', characteristics });
  await wearer.pair(device);
  return { wearer, device };
}

test('only the first valid live reading of a requested metric is manual', async () => {
  const wearer = await aWearer();
  wearer.bracelet.withhold('hr', 'uv');
  await measureNow(wearer);

  wearer.bracelet.send({ ...readingFrame('hr', 60, at('11:00')), stored: true });
  wearer.bracelet.send(readingFrame('hr', 0, at('12:00:01')));
  wearer.bracelet.send(readingFrame('hr', 70, at('12:00:02')));
  wearer.bracelet.send(readingFrame('hr', 71, at('12:00:03')));

  expect(await onPhone(wearer, 'hr')).toMatchObject([
    { value: 60, source: 'continuous' },
    { value: 70, source: 'manual' },
    { value: 71, source: 'continuous' },
  ]);
});

test('an answer that takes over a minute is still saved, as continuous', async () => {
  const wearer = await aWearer();
  wearer.bracelet.setMeasureDelay(61 * SECOND_MS);
  await measureNow(wearer);

  await wearer.clock.advance(61 * SECOND_MS);

  expect(await onPhone(wearer, 'hr')).toMatchObject([{ source: 'continuous' }]);
});

test('after a dropped link, a measurement asks again for just what is missing', async () => {
  const wearer = await aWearer();
  wearer.bracelet.withhold('bp');
  await measureNow(wearer);

  wearer.bracelet.dropLink();
  await wearer.clock.advance(0);

  expect(wearer.bracelet.commands.at(-1)).toMatchObject({ cmd: 'measure', metrics: ['bp'] });
});

test('a measurement with the bracelet out of range ends as unreachable', async () => {
  const wearer = await aWearer();
  wearer.bracelet.goOutOfRange();
  await wearer.clock.advance(MINUTE_MS);
  const measurement = await measureNow(wearer);

  await wearer.clock.advance(MINUTE_MS);

  expect(measurement()?.phase).toBe('unreachable');
});

describe('a standard device', () => {
  test('that streams each second gives one reading of each status a minute', async () => {
    const wearer = await aNewUser();
    const strap = createStandardDevice(wearer.clock);
    await wearer.pair(strap);

    await wearer.clock.advance(30 * SECOND_MS);
    strap.setVitals(130, 98);
    await wearer.clock.advance(MINUTE_MS);

    expect(await onPhone(wearer, 'hr')).toMatchObject([
      { takenAt: at('12:00:01'), status: 'normal' },
      { takenAt: at('12:00:31'), status: 'high' },
      { takenAt: at('12:01:00'), status: 'high' },
    ]);
  });

  test('answers Measure Now with its next value, even in a minute that has one', async () => {
    const wearer = await aNewUser();
    await wearer.pair(createStandardDevice(wearer.clock));
    await wearer.clock.advance(5 * SECOND_MS);

    await measureNow(wearer);
    await wearer.clock.advance(5 * SECOND_MS);

    expect(await onPhone(wearer, 'spo2')).toMatchObject([
      { takenAt: at('12:00:01'), source: 'continuous' },
      { takenAt: at('12:00:06'), source: 'manual' },
    ]);
  });

  test('has its UV index read on each measurement', async () => {
    const { wearer, device } = await pairedWith('uv');
    device.setValue('uv', Uint8Array.of(6));

    await measureNow(wearer);

    expect(await onPhone(wearer, 'uv')).toMatchObject([{ value: 6, source: 'manual' }]);
  });

  test('keeps a valid pulse that comes beside an invalid blood oxygen', async () => {
    const { wearer, device } = await pairedWith('oximeterSpot');

    device.notify('oximeterSpot', Uint8Array.of(0, 68, 0, 75, 0));

    expect(await onPhone(wearer, 'spo2')).toEqual([]);
    expect(await onPhone(wearer, 'hr')).toMatchObject([{ value: 75 }]);
  });

  test('whose UART is silent is heard through its standard services', async () => {
    const { wearer, device } = await pairedWith('commands', 'frames', 'heartRate');

    device.notify('heartRate', Uint8Array.of(0, 75));

    expect(await onPhone(wearer, 'hr')).toMatchObject([{ value: 75 }]);
  });

  test('that also sends frames is heard through those alone', async () => {
    const { wearer, device } = await pairedWith('commands', 'frames', 'heartRate');

    sendInPackets(device, lineOf(readingFrame('hr', 70, at('11:59'))));
    device.notify('heartRate', Uint8Array.of(0, 75));

    expect(await onPhone(wearer, 'hr')).toMatchObject([{ value: 70 }]);
  });
});
