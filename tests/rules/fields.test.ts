import { filterAsync } from 'es-toolkit/array/filterAsync';

import { INTERVALS_MIN } from '@/domain/schedule';
import { canCreate } from '@/tests/rules/ownerWrites';
import { someone } from '@/tests/rules/project';
import type { SampleName } from '@/tests/rules/samples';
import { NOON } from '@/tests/support/server/records';

/** Besides the sample's own value, which is always taken. Undefined leaves the field out. */
interface Values {
  taken: unknown[];
  refused: unknown[];
}

const oneOf = (...taken: unknown[]): Values => ({ taken, refused: ['other', undefined] });
const text = (max: number): Values => ({
  taken: ['é'.repeat(max)],
  refused: ['x'.repeat(max + 1), ['x'], undefined],
});
const between = (min: number, max: number): Values => ({
  taken: [min, max],
  refused: [min - 0.1, max + 0.1, String(min), undefined],
});
const optional = ({ taken, refused }: Values): Values => ({
  taken: [...taken, undefined],
  refused: refused.filter((value) => value !== undefined),
});

const fixed = oneOf();
const flag = oneOf(true, false);
const time = { taken: [0, Date.parse('2099-01-01')], refused: [NOON + 0.5, -1, 1e15, undefined] };
const day = { taken: ['2026-12-31'], refused: ['10 June', undefined] };
const clockTime = { taken: ['00:00', '23:59'], refused: ['24:00', '7:00'] };
// Negating a zero offset gives -0, which the SDK sends as a fraction.
const utcOffset = { taken: [-720, -0, 840], refused: [-1081, 1081, undefined] };
const stages = { deep: 90, light: 240, rem: 90, awake: 0 };

const FIELDS: Record<Exclude<SampleName, 'receipt'>, Record<string, Values>> = {
  profile: {
    id: fixed,
    email: fixed,
    displayName: text(60),
    createdAt: time,
    units: oneOf('km', 'miles'),
    strideM: between(0.2, 2),
    sosTemplate: text(300),
    followsOnly: flag,
    emailOutOfRange: flag,
  },
  latest: {
    userId: fixed,
    revision: oneOf(2),
    readings: { taken: [{}], refused: [{ glucose: {} }, undefined] },
    displayName: text(60),
    battery: optional(between(0, 100)),
    lastSyncAt: time,
    utcOffsetMin: utcOffset,
    quietAfter: optional(time),
  },
  device: {
    id: fixed,
    userId: fixed,
    bleId: text(100),
    name: text(100),
    firmware: text(100),
    pairedAt: time,
    lastSyncAt: optional(time),
    battery: optional(between(0, 100)),
  },
  schedule: {
    userId: fixed,
    intervalMin: { taken: INTERVALS_MIN, refused: [45] },
    metrics: { taken: [[]], refused: [['glucose'], 'hr'] },
    quietStart: clockTime,
    quietEnd: clockTime,
    enabled: flag,
  },
  contact: {
    id: fixed,
    userId: fixed,
    name: text(60),
    phone: { taken: ['+442079460123'], refused: ['02079460123', '+44 20 7946 0123'] },
  },
  threshold: {
    userId: fixed,
    metric: fixed,
    low: { taken: [30, 109.5, undefined], refused: [29, 110] },
    high: { taken: [220, undefined], refused: [221, 49] },
    enabled: flag,
    triggersSos: flag,
  },
  reading: {
    id: fixed,
    userId: fixed,
    metric: fixed,
    value2: optional(oneOf(420)),
    unit: text(20),
    source: oneOf('manual', 'scheduled', 'continuous'),
    status: oneOf('normal', 'low', 'high'),
    takenAt: time,
    day,
    utcOffsetMin: utcOffset,
    syncedAt: optional(oneOf(NOON)),
    countingSince: optional(oneOf(NOON)),
    rawCount: { taken: [0], refused: [-1] },
    stages: {
      taken: [stages],
      refused: [...Object.keys(stages), 'dreaming'].map((stage) => ({ ...stages, [stage]: -1 })),
    },
  },
  summary: {
    day: fixed,
    revision: oneOf(2),
    tallies: { taken: [undefined], refused: [{ steps: {} }] },
    daily: { taken: [{ steps: {} }, undefined], refused: [{ hr: {} }] },
  },
  scheduleAlert: {
    id: fixed,
    userId: fixed,
    aboutUserId: fixed,
    kind: { taken: [], refused: ['goneQuiet'] },
    text: text(500),
    read: flag,
    createdAt: time,
  },
  sosAlert: { kind: { taken: [], refused: ['sosUpdate'] }, sosEventId: text(128) },
  rangeAlert: {
    kind: fixed,
    readingId: text(128),
    value: between(30, 220),
    status: { taken: ['low'], refused: ['normal'] },
  },
  sosEvent: {
    id: fixed,
    userId: fixed,
    phoneId: text(128),
    cause: oneOf('manual', 'bracelet', 'threshold'),
    readingId: optional(text(128)),
    createdAt: time,
    utcOffsetMin: utcOffset,
    state: oneOf('countdown', 'cancelled', 'sent', 'failed'),
    deadline: time,
    raisedAt: optional(time),
    okAt: optional(time),
    pressTs: oneOf([1781089200]),
  },
};

describe.each(Object.entries(FIELDS))('a %s', (sampleName, fields) => {
  const name = sampleName as SampleName;

  test('is taken as the app writes it', async () => {
    expect(await canCreate(name, {})).toBe(true);
  });

  test('is refused with a field that is not its own, such as a plan', async () => {
    expect(await canCreate(name, { plan: 'premium' })).toBe(false);
  });

  test('is refused in another format', async () => {
    expect(await canCreate(name, { format: 2 })).toBe(false);
  });

  test.each(Object.entries(fields))('takes only a valid %s', async (field, { taken, refused }) => {
    const isTaken = (value: unknown) => canCreate(name, { [field]: value });

    expect(await filterAsync([...taken, ...refused], isTaken)).toStrictEqual(taken);
  });
});

test('an address too long for a name can still stand in for one', async () => {
  const email = `${'w'.repeat(60)}@example.com`;

  expect(await canCreate('latest', { displayName: email }, { wearer: someone({ email }) })).toBe(
    true,
  );
});

test('a wearer cannot have a second schedule', async () => {
  expect(await canCreate('schedule', {}, { id: 'second' })).toBe(false);
});

test.each([
  ['uv', true],
  ['glucose', false],
])('limits are filed only under a known metric (%s: %s)', async (metric, isTaken) => {
  expect(
    await canCreate('threshold', { metric, low: undefined, high: undefined }, { id: metric }),
  ).toBe(isTaken);
});

test.each([
  ['2026-06-11', true],
  ['today', false],
])('a summary is filed only under a date (%s: %s)', async (id, isTaken) => {
  expect(await canCreate('summary', { day: id }, { id })).toBe(isTaken);
});
