import { range } from 'es-toolkit/math/range';
import * as fc from 'fast-check';

import { type Characteristic, CHARACTERISTICS } from '@/domain/bracelet/gatt';
import { decodeStandardPacket } from '@/domain/bracelet/standardPackets';
import { SECOND_MS } from '@/domain/time/durations';
import { bytesRetainedBy } from '@/tests/support/readings/memory';
import { at, LONDON } from '@/tests/support/readings/samples';
import { NOON } from '@/tests/support/server/records';

const PRESSURES = '7900 4f00 5d00';
const OXYGEN_AND_PULSE = '6000 4100';
const AT_NINE = 'ea07 06 0a 09 00 00';
const STORED_AT_NINE = { stored: true, ts: at('09:00') / SECOND_MS };

const BP = { type: 'reading', metric: 'bp', value: 121, value2: 79 };
const SPO2 = { type: 'reading', metric: 'spo2', value: 96 };
const HR = { type: 'reading', metric: 'hr', value: 65 };

function decode(characteristic: Characteristic, hex: string, now = NOON) {
  const packet = Buffer.from(hex.replaceAll(' ', ''), 'hex');
  return decodeStandardPacket(characteristic, packet, now, LONDON);
}

function withBit(bit: number, byteCount: number) {
  const field = Buffer.alloc(byteCount);
  field.writeUIntLE(1 << bit, 0, byteCount);
  return field.toString('hex');
}

test.each([
  ['in 8 bits', '00 41'],
  ['in 16 bits', '01 4100'],
  ['with skin contact', '06 41'],
  ['with beat intervals, which are not breathing', '10 41 b003'],
  ['with reserved flags set', 'e0 41'],
])('a heart rate is read %s', (_how, hex) => {
  expect(decode('heartRate', hex)).toEqual([HR]);
});

test('a heart rate taken off the skin is dropped', () => {
  expect(decode('heartRate', '04 41')).toEqual([]);
});

test('a cuff’s packet gives blood pressure and pulse', () => {
  expect(decode('bloodPressure', `04 ${PRESSURES} 4100`)).toEqual([BP, HR]);
});

test('16.1 over 10.5 kPa is rounded to 121 over 79 mmHg', () => {
  expect(decode('bloodPressure', '01 a1f0 69f0 ff07')).toEqual([BP]);
});

test('a dated packet is a stored frame at that local time', () => {
  expect(decode('bloodPressure', `06 ${PRESSURES} ${AT_NINE} 4100`)).toEqual([
    { ...BP, ...STORED_AT_NINE },
    { ...HR, ...STORED_AT_NINE },
  ]);
});

test.each(['2026-10-25T01:30+01:00', '2026-10-25T01:30Z'])(
  'a packet made at %s, in the hour that the clocks repeat, keeps its time',
  (moment) => {
    const now = Date.parse(moment);

    expect(decode('bloodPressure', `02 ${PRESSURES} ea07 0a 19 01 1e 00`, now)).toMatchObject([
      { ts: now / SECOND_MS },
    ]);
  },
);

test.each([
  ['year', '0000 06 0a'],
  ['month', 'ea07 00 0a'],
  ['day', 'ea07 06 00'],
])('a packet whose %s is zero is live', (_part, date) => {
  expect(decode('bloodPressure', `02 ${PRESSURES} ${date} 09 00 00`)).toEqual([BP]);
});

test('an oximeter’s spot check is dated before its status fields', () => {
  expect(decode('oximeterSpot', `07 ${OXYGEN_AND_PULSE} ${AT_NINE} 0000 000000`)).toEqual([
    { ...SPO2, ...STORED_AT_NINE },
    { ...HR, ...STORED_AT_NINE },
  ]);
});

test('a spot check from an oximeter whose clock is unset is live', () => {
  expect(decode('oximeterSpot', `11 ${OXYGEN_AND_PULSE} ${AT_NINE}`)).toEqual([SPO2, HR]);
});

describe.each([
  ['oximeterSpot', `06 ${OXYGEN_AND_PULSE}`],
  ['oximeterStream', `0f ${OXYGEN_AND_PULSE} ffffffff ffffffff`],
] as const)('%s', (characteristic, start) => {
  const isDropped = (status: string) => decode(characteristic, start + status).length === 0;

  test('only measurement status bits 6 and 10 to 15 drop a packet', () => {
    const dropping = range(16).filter((bit) => isDropped(`${withBit(bit, 2)} 000000`));

    expect(dropping).toEqual([6, 10, 11, 12, 13, 14, 15]);
  });

  test('only sensor status bits 1, 3, 7, 11 and 13 to 15 drop a packet', () => {
    const dropping = range(24).filter((bit) => isDropped(`0000 ${withBit(bit, 3)}`));

    expect(dropping).toEqual([1, 3, 7, 11, 13, 14, 15]);
  });
});

test.each([
  ['cdf3', 97.3],
  ['0910', 90],
  ['ff0f', -1],
])('the SFLOAT bytes %s are worth %d', (hex, value) => {
  expect(decode('oximeterStream', `00 ${hex} 4100`)).toEqual([{ ...SPO2, value }, HR]);
});

test.each(['ff07', '0008', 'fe07', '0208', '0108'])(
  'the SFLOAT bytes %s mean no value, which spares the other metric',
  (hex) => {
    expect(decode('oximeterStream', `00 ${hex} 4100`)).toEqual([HR]);
  },
);

test.each([
  ['heartRate', '01 41'],
  ['bloodPressure', `04 ${PRESSURES} 41`],
  ['oximeterSpot', `04 ${OXYGEN_AND_PULSE} 0000`],
  ['oximeterStream', `05 ${OXYGEN_AND_PULSE} 0000`],
  ['uv', ''],
] as const)('a %s packet too short for its fields is skipped', (characteristic, hex) => {
  expect(decode(characteristic, hex)).toEqual([]);
});

test('a battery level of 100 is read', () => {
  expect(decode('battery', '64')).toEqual([{ type: 'battery', value: 100 }]);
});

test('a battery level of 101 is skipped', () => {
  expect(decode('battery', '65')).toEqual([]);
});

test('arbitrary bytes give at most two frames, and never an error', () => {
  const packets = fc.uint8Array({ maxLength: 24, size: 'max' });

  fc.assert(
    fc.property(fc.constantFrom(...CHARACTERISTICS), packets, (characteristic, packet) => {
      expect(decodeStandardPacket(characteristic, packet, NOON, LONDON).length).toBeLessThan(3);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('arbitrary packets are not held in memory', () => {
  const noise = fc.sample(fc.uint8Array({ minLength: 24 }), { seed: 1, numRuns: 1000 });

  const grownBytes = bytesRetainedBy(() => {
    for (const characteristic of CHARACTERISTICS) {
      for (const bytes of noise) {
        decodeStandardPacket(characteristic, Buffer.alloc(512, bytes), NOON, () => 0);
      }
    }
  });

  expect(grownBytes).toBeLessThan(1_000_000);
});
