import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

import { drift, noise } from '@/dev/seed/noise';
import type { MetricValue } from '@/domain/metrics';
import type { Reading } from '@/domain/readings/reading';

/** A value, at so many minutes after midnight on the wearer's clock. */
export interface DayValue extends MetricValue, Pick<Reading, 'source' | 'stages'> {
  minute: number;
}

export const LAST_MINUTE = 24 * 60 - 1;

const WAKING_MINUTE = 6 * 60 + 45;
const BEDTIME_MINUTE = 22 * 60 + 30;
const SCHEDULED_MINUTES = range(7 * 60, 22 * 60, 60);
const NIGHT_MINUTES = [0, 1, 2, 3, 4, 5, 6, 22, 23].map((hour) => hour * 60);
const WELLBEING_MINUTES = [8 * 60, 14 * 60, 20 * 60];
const WALKS = [
  { middleMinute: 10 * 60 + 15, lengthMin: 60 },
  { middleMinute: 16 * 60 + 10, lengthMin: 40 },
];

/** Rises from 0 to 1 at `middle`, and falls back. */
function hump(minute: number, middle: number, lengthMin: number): number {
  return Math.max(0, 1 - ((2 * (minute - middle)) / lengthMin) ** 2);
}

function progress(minute: number, from: number, lengthMin: number): number {
  return clamp((minute - from) / lengthMin, 0, 1);
}

function effort(minute: number): number {
  return Math.max(...WALKS.map((walk) => hump(minute, walk.middleMinute, walk.lengthMin)));
}

function heartRate(daysAgo: number, minute: number): DayValue {
  const wakefulness =
    progress(minute, WAKING_MINUTE - 20, 40) - progress(minute, BEDTIME_MINUTE - 60, 90);
  const asleep = 59 + 2 * drift('resting', daysAgo / 6);
  const wander = 3 * drift(`hr/${daysAgo}`, minute / 25) + 1.5 * noise('hr', daysAgo, minute);
  const value = Math.round(asleep + 12 * wakefulness + 26 * effort(minute) + wander);
  const source = SCHEDULED_MINUTES.includes(minute) ? 'scheduled' : 'continuous';
  return { metric: 'hr', value, minute, source };
}

function otherVitals(daysAgo: number, minute: number): DayValue[] {
  const around = (name: string, usual: number, spread: number): number =>
    Math.round(usual + spread * (drift(name, daysAgo / 4) + noise(name, daysAgo, minute)));
  const sunshine = hump(minute, 13 * 60, 10 * 60) * (3.5 + 2 * noise('sky', daysAgo));
  const values: MetricValue[] = [
    { metric: 'rr', value: around('rr', 15 + 5 * effort(minute), 1.3) },
    { metric: 'spo2', value: around('spo2', 96.5, 1.1) },
    { metric: 'bp', value: around('top', 125, 5), value2: around('bottom', 78, 3) },
    { metric: 'uv', value: Math.round(sunshine) },
  ];
  return values.map((value) => ({ ...value, minute, source: 'scheduled' }));
}

/** From -1 after a bad night to 1 after a good one. */
function rest(daysAgo: number): number {
  return noise('rest', daysAgo);
}

function sleep(daysAgo: number): DayValue {
  const stages = {
    deep: Math.round(78 + 22 * rest(daysAgo)),
    light: Math.round(255 + 25 * noise('light', daysAgo)),
    rem: Math.round(84 + 16 * rest(daysAgo)),
    awake: Math.round(32 - 18 * rest(daysAgo)),
  };
  return {
    metric: 'sleep',
    value: Math.round(76 + 13 * rest(daysAgo)),
    value2: stages.deep + stages.light + stages.rem,
    stages,
    minute: WAKING_MINUTE,
    source: 'continuous',
  };
}

function wellbeing(daysAgo: number, minute: number): DayValue[] {
  const tiring = 30 * progress(minute, WAKING_MINUTE, BEDTIME_MINUTE - WAKING_MINUTE);
  const mood = 70 + 9 * rest(daysAgo) + 7 * noise('mood', daysAgo, minute);
  return [
    { metric: 'mood', value: Math.round(mood), minute, source: 'continuous' },
    {
      metric: 'fatigue',
      value: Math.round(24 - 12 * rest(daysAgo) + tiring),
      minute,
      source: 'continuous',
    },
  ];
}

function totals(daysAgo: number, minute: number): DayValue[] {
  const byBedtime = 5600 + 1200 * drift('steps', daysAgo / 5) + 1500 * noise('walks', daysAgo);
  const steps = Math.round(byBedtime * progress(minute, WAKING_MINUTE, 13 * 60));
  const values: MetricValue[] = [
    { metric: 'steps', value: steps },
    { metric: 'kcal', value: Math.round(steps * 0.048) },
  ];
  return values.map((value) => ({ ...value, minute, source: 'continuous' }));
}

/** An uneventful day up to `lastMinute`. Heart rate is hourly, but today's is by the minute. */
export function ordinaryDay(daysAgo: number, lastMinute: number): DayValue[] {
  const heartRateMinutes =
    daysAgo === 0 ? range(lastMinute + 1) : [...NIGHT_MINUTES, ...SCHEDULED_MINUTES];
  return [
    ...heartRateMinutes.map((minute) => heartRate(daysAgo, minute)),
    ...SCHEDULED_MINUTES.flatMap((minute) => otherVitals(daysAgo, minute)),
    ...WELLBEING_MINUTES.flatMap((minute) => wellbeing(daysAgo, minute)),
    ...totals(daysAgo, lastMinute),
    sleep(daysAgo),
  ].filter(({ minute }) => minute <= lastMinute);
}
