import { figuresByDay, figuresOf } from '@/domain/insights/figures';
import { periodAround } from '@/domain/time/period';
import { aWearer, onServer, type UserPhone } from '@/tests/support/phones';
import { at, june } from '@/tests/support/readings/samples';
import { measureNow, onPhone, readingFrame, sendAt } from '@/tests/support/readings/wearer';

function thisWeek({ run, user }: UserPhone) {
  return run().services.backend.queries.summaries(user.id, periodAround(june(10), 'week'));
}

test('a "no value" code is neither stored nor alerted', async () => {
  const wearer = await aWearer({ startAt: at('11:00') });

  await sendAt(wearer, at('11:58'), 'hr', 70);
  await sendAt(wearer, at('11:59'), 'hr', 255);
  await sendAt(wearer, at('12:00'), 'hr', 74);

  expect(figuresOf(await thisWeek(wearer), 'hr')).toMatchObject({ count: 2, mean: { value: 72 } });
  expect(await onServer(wearer, 'alerts')).toEqual([]);
});

test('a counter that restarts keeps the steps and distance counted before', async () => {
  const wearer = await aWearer({ startAt: at('08:00') });

  await sendAt(wearer, at('09:00'), 'steps', 4000);
  await sendAt(wearer, at('10:00'), 'steps', 0);
  await sendAt(wearer, at('11:00'), 'steps', 400);

  expect(await thisWeek(wearer)).toMatchObject([
    { daily: { steps: { value: 4400 }, distance: { value: 3.3 } } },
  ]);
});

test('yesterday’s count, sent again after midnight, adds nothing to today', async () => {
  const wearer = await aWearer({ startAt: at('23:00', june(9)) });

  await sendAt(wearer, at('23:50', june(9)), 'steps', 8000);
  await sendAt(wearer, at('00:05'), 'steps', 8000);
  await sendAt(wearer, at('00:06'), 'steps', 0);
  await sendAt(wearer, at('08:00'), 'steps', 400);

  expect(await onPhone(wearer, 'steps')).toMatchObject([
    { day: june(9), value: 8000 },
    { day: june(10), value: 400 },
  ]);
});

test('a day off the wrist does not lower the weekly mean', async () => {
  const wearer = await aWearer({ startAt: at('08:00', june(8)) });

  await sendAt(wearer, at('20:00', june(8)), 'steps', 6000);
  await sendAt(wearer, at('12:00'), 'steps', 4000);

  expect(figuresOf(await thisWeek(wearer), 'steps')).toMatchObject({
    count: 2,
    mean: { value: 5000 },
  });
});

test('days are cut at the wearer’s midnight, not at UTC’s', async () => {
  const wearer = await aWearer({ startAt: at('23:00', june(9)) });

  await sendAt(wearer, at('23:30', june(9)), 'hr', 60);
  await sendAt(wearer, at('00:30'), 'hr', 80);

  expect(figuresByDay(await thisWeek(wearer), 'hr')).toMatchObject([
    { day: june(9), mean: { value: 60 } },
    { day: june(10), mean: { value: 80 } },
  ]);
});

test('the night that the clocks change keeps its length, on the day of waking', async () => {
  const wearer = await aWearer({ startAt: at('07:00', '2026-03-29') });

  wearer.bracelet.sendReading('sleep', 82, 420);

  expect(await onPhone(wearer, 'sleep')).toMatchObject([{ day: '2026-03-29', value2: 420 }]);
});

test('a trip to Los Angeles and back changes no day’s steps', async () => {
  const wearer = await aWearer({ startAt: at('12:00', june(9)) });
  await sendAt(wearer, at('20:00', june(9)), 'steps', 7000);
  await sendAt(wearer, at('06:00'), 'steps', 500);

  wearer.clock.moveTo('America/Los_Angeles');
  await sendAt(wearer, at('06:10'), 'steps', 500);
  wearer.clock.moveTo('Europe/London');
  await sendAt(wearer, at('06:20'), 'steps', 500);

  expect(figuresByDay(await thisWeek(wearer), 'steps')).toMatchObject([
    { day: june(9), mean: { value: 7000 } },
    { day: june(10), mean: { value: 500 } },
  ]);
});

describe('readings that are sent again', () => {
  async function sendBoth(wearer: UserPhone) {
    wearer.bracelet.send(readingFrame('hr', 70, at('11:50')));
    wearer.bracelet.send(readingFrame('hr', 80, at('11:55')));
    await wearer.settle();
  }

  async function valuesHeld(wearer: UserPhone) {
    return {
      phone: (await onPhone(wearer, 'hr')).map(({ value }) => value),
      server: (await onServer(wearer, 'readings')).flatMap(({ value }) => value ?? []).sort(),
    };
  }

  test('are stored once', async () => {
    const wearer = await aWearer();

    await sendBoth(wearer);
    await sendBoth(wearer);

    expect(await valuesHeld(wearer)).toEqual({ phone: [70, 80], server: [70, 80] });
  });

  test('stay deleted', async () => {
    const wearer = await aWearer();
    await sendBoth(wearer);
    const [, eighty] = await onPhone(wearer, 'hr');
    await wearer.account().readings.remove(eighty!);
    await wearer.settle();

    await sendBoth(wearer);

    expect(await valuesHeld(wearer)).toEqual({ phone: [70], server: [70] });
  });
});

test('a measurement from a bracelet whose clock was reset is saved and alerted now', async () => {
  const wearer = await aWearer();
  wearer.bracelet.withhold('hr');
  await measureNow(wearer);

  wearer.bracelet.send({ type: 'reading', metric: 'hr', value: 130, ts: 300 });
  await wearer.settle();

  expect(await onPhone(wearer, 'hr')).toMatchObject([{ takenAt: at('12:00'), status: 'high' }]);
  expect(await onServer(wearer, 'alerts')).toHaveLength(1);
});

test('history dated 2000 is neither stored nor alerted', async () => {
  const wearer = await aWearer();

  wearer.bracelet.send({ type: 'reading', metric: 'hr', value: 130, ts: 946684860, stored: true });
  await sendAt(wearer, at('12:00'), 'hr', 72);

  expect(await onServer(wearer, 'readings')).toMatchObject([{ value: 72 }]);
  expect(await onServer(wearer, 'alerts')).toEqual([]);
});
