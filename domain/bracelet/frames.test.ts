import { noop } from 'es-toolkit/function/noop';
import { range } from 'es-toolkit/math/range';
import * as fc from 'fast-check';

import { type BraceletFrame, createFrameReader } from '@/domain/bracelet/frames';
import { bytesRetainedBy } from '@/tests/support/readings/memory';

const HEART_RATE = { type: 'reading', metric: 'hr', value: 72, ts: 1717400000 };
const LINE = JSON.stringify(HEART_RATE);

function read(...packets: (string | Uint8Array)[]) {
  const result = { frames: [] as BraceletFrame[], badLines: 0 };
  const take = createFrameReader(
    (frame) => result.frames.push(frame),
    () => (result.badLines += 1),
  );
  for (const packet of packets) take(Buffer.from(packet));
  return result;
}

test('a frame waits for the end of its line', () => {
  expect(read(LINE).frames).toEqual([]);
});

test.each([
  ['a carriage return at the end', `${LINE}\r\n`],
  ['a blank line', `\r\n${LINE}\n`],
  ['an unknown type', `{"type":"firmwareUpdate"}\n${LINE}\n`],
  ['an unknown field', `${JSON.stringify({ ...HEART_RATE, quality: 3 })}\n`],
])('%s is ignored', (_what, text) => {
  expect(read(text)).toEqual({ frames: [HEART_RATE], badLines: 0 });
});

test.each([
  ['is cut short', LINE.slice(0, 30)],
  ['is not an object', 'null'],
  ['has text for a value', LINE.replace('72', '"72"')],
  ['has a stray carriage return in a number', LINE.replace('72', '7\r2')],
  ['gives a battery over 100', '{"type":"battery","value":101}'],
  ['is 513 bytes long', LINE.padEnd(513)],
  ['is too long only in bytes', JSON.stringify({ ...HEART_RATE, note: 'é'.repeat(250) })],
])('a line that %s is counted and skipped', (_what, line) => {
  expect(read(`${line}\n${LINE}\n`)).toEqual({ frames: [HEART_RATE], badLines: 1 });
});

test.each(['\n', '\r\n'])('a line of exactly 512 bytes before %j is read', (ending) => {
  expect(read(LINE.padEnd(512) + ending).frames).toEqual([HEART_RATE]);
});

test('an SOS with a faulty time is still an SOS', () => {
  expect(read('{"type":"sos","ts":"soon"}\n').frames).toEqual([{ type: 'sos' }]);
});

test('any split of a byte stream gives the same frames', () => {
  const texts = [LINE, `${LINE}\n`, '{"type":"sos","note":"é€"}\r\n', '\n', '\r', ' '.repeat(453)];
  const pieces = fc.oneof(
    fc.constantFrom(...texts.map((text) => Buffer.from(text))),
    fc.uint8Array(),
  );

  fc.assert(
    fc.property(fc.array(pieces, { minLength: 10 }), fc.array(fc.nat()), (parts, offsets) => {
      const stream = Buffer.concat(parts);
      const cuts = offsets.map((offset) => offset % (stream.length + 1)).sort((a, b) => a - b);
      const packets = [0, ...cuts].map((start, index) => stream.subarray(start, cuts[index]));

      expect(read(...packets)).toEqual(read(stream));
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('after arbitrary bytes, the next line is read as usual', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 2000, size: 'max' }), (noise) => {
      expect(read(noise, `\n${LINE}\n`).frames).toEqual([HEART_RATE]);
    }),
    { seed: 1 },
  );
});

test('bytes that never end a line are not held in memory', () => {
  const take = createFrameReader(noop, noop);
  const noise = fc.sample(fc.uint8Array({ min: 0x20, minLength: 20, maxLength: 20 }), {
    seed: 1,
    numRuns: 100,
  });

  const grownBytes = bytesRetainedBy(() => range(4000).forEach(() => noise.forEach(take)));

  expect(grownBytes).toBeLessThan(1_000_000);
});
