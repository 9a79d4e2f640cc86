import { parseCapture } from '@/dev/replay/capture';
import { replay } from '@/dev/replay/replay';
import { NOON_TS } from '@/tests/support/readings/samples';

function play(...lines: object[]) {
  const capture = lines.map((line) => JSON.stringify({ at: NOON_TS, ...line })).join('\n');
  return replay(parseCapture(capture), 'Europe/London');
}

test('an empty capture leaves the phone empty', async () => {
  expect((await play()).contents).toEqual({ readings: [], alerts: [], sosEvents: [] });
});

test('standard packets at one time are all played', async () => {
  const { contents } = await play(
    { characteristic: '2a37', hex: '0048' },
    { characteristic: '2a76', hex: '03' },
    { characteristic: '2a37', hex: '0082' },
  );

  expect(contents.readings.map(({ value }) => value)).toEqual([72, 3, 130]);
});

test('a time that goes backwards sets the phone’s clock back', async () => {
  const { contents } = await play(
    { characteristic: '2a37', hex: '0048' },
    { characteristic: '2a37', hex: '0050', at: NOON_TS - 3600 },
  );

  expect(contents.readings.map(({ value }) => value)).toEqual([80, 72]);
});

test('a frame that the app skips is traced to its line', async () => {
  const { skippedLines } = await play(
    { frame: { type: 'reading', metric: 'hr', value: 72 } },
    { frame: { type: 'reading', metric: 'HR', value: 72 } },
  );

  expect(skippedLines).toEqual([2]);
});

test('an SOS on the last line runs to its end, which without contacts is a failure', async () => {
  const { contents } = await play({ frame: { type: 'sos', ts: NOON_TS } });

  expect(contents.sosEvents).toMatchObject([{ cause: 'bracelet', state: 'failed' }]);
});
