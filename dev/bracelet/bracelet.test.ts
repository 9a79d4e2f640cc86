import { chunk } from 'es-toolkit/array/chunk';

import { createSimulatedBracelet, type SimulatedBracelet } from '@/dev/bracelet/bracelet';
import { openLink } from '@/dev/bracelet/link';
import { createManualClock } from '@/dev/standIns/manualClock';

const TS = 1781089200;

function setUp() {
  const clock = createManualClock(TS * 1000, 'Europe/London');
  return { clock, bracelet: createSimulatedBracelet(clock) };
}

function connectPhone(bracelet: SimulatedBracelet) {
  const link = openLink(bracelet);
  const packets: Uint8Array[] = [];
  link.subscribe('frames', (packet) => packets.push(packet));
  return {
    packets,
    frames() {
      const wholeLines = Buffer.concat(packets).toString().split('\n').slice(0, -1);
      return wholeLines.map((line) => JSON.parse(line));
    },
    async command(command: object) {
      for (const bytes of chunk([...Buffer.from(`${JSON.stringify(command)}\n`)], 20)) {
        await link.write('commands', Uint8Array.from(bytes));
      }
    },
  };
}

test('a frame arrives in packets of at most 20 bytes', () => {
  const { bracelet } = setUp();
  const phone = connectPhone(bracelet);

  bracelet.sendReading('hr', 72);

  expect(phone.packets.map((packet) => packet.length)).toEqual([20, 20, 20]);
});

test('a measurement is answered after the set delay', async () => {
  const { clock, bracelet } = setUp();
  const phone = connectPhone(bracelet);
  bracelet.setMeasureDelay(5000);

  await phone.command({ cmd: 'measure', metrics: ['hr'] });
  await clock.advance(60_000);

  expect(phone.frames()).toEqual([{ type: 'reading', metric: 'hr', value: 72, ts: TS + 5 }]);
});

test('a withheld metric is left unanswered', async () => {
  const { bracelet } = setUp();
  const phone = connectPhone(bracelet);
  bracelet.withhold('hr');

  await phone.command({ cmd: 'measure', metrics: ['hr', 'spo2'] });

  expect(phone.frames()).toMatchObject([{ metric: 'spo2' }]);
});

test('history gives the frames kept since the time asked for, and then done', async () => {
  const { bracelet } = setUp();
  bracelet.send({ type: 'sos', ts: TS - 120 });
  bracelet.send({ type: 'sos', ts: TS - 60 });
  const phone = connectPhone(bracelet);

  await phone.command({ cmd: 'history', since: TS - 60 });

  expect(phone.frames()).toEqual([
    { type: 'sos', ts: TS - 60, stored: true },
    { type: 'done', ts: TS },
  ]);
});

test('live steps wait until the history is sent', async () => {
  const { bracelet } = setUp();
  const phone = connectPhone(bracelet);

  bracelet.sendReading('steps', 400);
  await phone.command({ cmd: 'history', since: TS });

  expect(phone.frames()).toMatchObject([{ type: 'done' }, { metric: 'steps' }]);
});

test('a transfer that breaks off never says done', async () => {
  const { bracelet } = setUp();
  bracelet.sendReading('hr', 70);
  bracelet.sendReading('rr', 15);
  bracelet.dropLinkAfterFrames(1);
  const phone = connectPhone(bracelet);

  await phone.command({ cmd: 'history', since: TS });

  expect(phone.frames()).toMatchObject([{ metric: 'hr' }]);
});
