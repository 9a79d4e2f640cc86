import { range } from 'es-toolkit/math/range';

import { DAY_MS, HOUR_MS, SECOND_MS } from '@/domain/time/durations';
import { aWearer, onServer, type UserPhone } from '@/tests/support/phones';
import { at, june, NOON_TS } from '@/tests/support/readings/samples';
import { measureNow, onPhone, readingFrame, sendAt } from '@/tests/support/readings/wearer';

async function reconnectAfter({ bracelet, clock }: UserPhone, awayMs: number) {
  bracelet.goOutOfRange();
  clock.jump(awayMs);
  bracelet.comeIntoRange();
  await clock.advance(0);
}

function lastAskedSince({ bracelet }: UserPhone) {
  const requests = bracelet.commands.filter((command) => command.cmd === 'history');
  return requests.map(({ since }) => since * SECOND_MS).at(-1);
}

test('each connection sets the bracelet’s clock, then asks for its history', async () => {
  const wearer = await aWearer();

  await reconnectAfter(wearer, HOUR_MS);

  expect(wearer.bracelet.commands).toMatchObject([
    { cmd: 'time', ts: NOON_TS, tz: 60 },
    { cmd: 'history', since: NOON_TS },
    { cmd: 'time', ts: NOON_TS + 3600, tz: 60 },
    { cmd: 'history', since: NOON_TS },
  ]);
});

test('history is asked from the end of the last transfer, also after a restart', async () => {
  const wearer = await aWearer();
  await reconnectAfter(wearer, HOUR_MS);
  wearer.clock.jump(HOUR_MS);

  await wearer.restart();

  expect(lastAskedSince(wearer)).toBe(at('13:00'));
});

test('history is asked at most seven days back', async () => {
  const wearer = await aWearer();

  await reconnectAfter(wearer, 10 * DAY_MS);

  expect(lastAskedSince(wearer)).toBe(at('12:00', june(13)));
});

test('an interrupted transfer loses and repeats nothing', async () => {
  const wearer = await aWearer();
  wearer.bracelet.keep(readingFrame('steps', 900, at('12:10')));
  wearer.bracelet.keep(readingFrame('hr', 61, at('12:20')));
  wearer.bracelet.keep(readingFrame('steps', 50, at('12:30')));
  wearer.bracelet.keep(readingFrame('hr', 62, at('12:40')));
  wearer.bracelet.keep(readingFrame('steps', 100, at('12:50')));
  wearer.bracelet.dropLinkAfterFrames(3);

  await reconnectAfter(wearer, HOUR_MS);
  await wearer.settle();

  expect(await onServer(wearer, 'days')).toMatchObject([
    { tallies: { hr: { values: { 61: 1, 62: 1 } } }, daily: { steps: { value: 1000 } } },
  ]);
});

test('half a line from a lost connection does not spoil the next one’s first frame', async () => {
  const wearer = await aWearer();
  wearer.bracelet.keep(readingFrame('hr', 61, at('12:20')));
  wearer.bracelet.dropLinkAfterFrames(0);

  await reconnectAfter(wearer, HOUR_MS);

  expect(await onPhone(wearer, 'hr')).toHaveLength(1);
});

test('history that could not be written to storage is asked for again', async () => {
  const wearer = await aWearer();
  wearer.bracelet.keep(readingFrame('hr', 61, at('12:20')));
  wearer.run().services.storage.setFull(true);
  await reconnectAfter(wearer, HOUR_MS);

  await reconnectAfter(wearer, HOUR_MS);

  expect(lastAskedSince(wearer)).toBe(at('12:00'));
});

test('a bracelet that ignores the history command still has its steps counted', async () => {
  const wearer = await aWearer();
  wearer.bracelet.ignoreHistory();
  await reconnectAfter(wearer, HOUR_MS);

  wearer.bracelet.sendReading('steps', 500);

  expect(await onPhone(wearer, 'steps')).toMatchObject([{ value: 500 }]);
});

describe('once a day holds 6,000 readings', () => {
  async function aFloodedWearer() {
    const wearer = await aWearer();
    wearer.network.goOffline();
    for (const second of range(6001)) {
      wearer.bracelet.send(readingFrame('rr', 15, at('09:00') + second * SECOND_MS));
    }
    await wearer.settle();
    return wearer;
  }

  test('the next is dropped, and the wearer is told', async () => {
    const wearer = await aFloodedWearer();

    expect(await onPhone(wearer, 'rr')).toHaveLength(6000);
    expect(wearer.account().warnings.state.getState()).toEqual(['dayFull']);
  });

  test('only those that were requested or raise an Alert are kept', async () => {
    const wearer = await aFloodedWearer();

    await measureNow(wearer);
    await sendAt(wearer, at('12:01'), 'hr', 80);
    await sendAt(wearer, at('12:02'), 'hr', 130);
    await sendAt(wearer, at('12:03'), 'hr', 131);

    expect(await onPhone(wearer, 'hr')).toMatchObject([{ source: 'manual' }, { value: 130 }]);
  });
});
