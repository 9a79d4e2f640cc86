import { z } from 'zod';

export const METRICS = [
  'hr',
  'spo2',
  'bp',
  'rr',
  'uv',
  'steps',
  'distance',
  'kcal',
  'sleep',
  'mood',
  'fatigue',
] as const;
export const metricSchema = z.enum(METRICS);
export type Metric = z.infer<typeof metricSchema>;

/** What a bracelet can measure when asked. */
export const ON_DEMAND_METRICS: Metric[] = ['hr', 'rr', 'spo2', 'bp', 'uv'];

/** These have one Reading a day, which a later one replaces. */
const DAILY_METRICS: Metric[] = ['steps', 'distance', 'kcal', 'sleep'];

export interface Range {
  min: number;
  max: number;
}

interface MetricFacts {
  label: string;
  /** The label inside a sentence. */
  noun: string;
  unit: string;
  valid: Range;
}

const SCORE: Range = { min: 0, max: 100 };
const COUNT: Range = { min: 0, max: Number.MAX_SAFE_INTEGER };
const DIASTOLIC: Range = { min: 40, max: 150 };

export const METRIC_FACTS: Record<Metric, MetricFacts> = {
  hr: { label: 'Heart rate', noun: 'heart rate', unit: 'bpm', valid: { min: 30, max: 220 } },
  spo2: { label: 'Blood oxygen', noun: 'blood oxygen', unit: '%', valid: { min: 70, max: 100 } },
  bp: {
    label: 'Blood pressure',
    noun: 'blood pressure',
    unit: 'mmHg',
    valid: { min: 70, max: 250 },
  },
  rr: { label: 'Breathing', noun: 'breathing rate', unit: 'per min', valid: { min: 5, max: 60 } },
  uv: { label: 'UV exposure', noun: 'UV exposure', unit: 'UV index', valid: { min: 0, max: 15 } },
  steps: { label: 'Steps', noun: 'step count', unit: 'steps', valid: COUNT },
  distance: { label: 'Distance', noun: 'distance', unit: 'km', valid: COUNT },
  kcal: { label: 'Calories', noun: 'calorie count', unit: 'kcal', valid: COUNT },
  sleep: { label: 'Sleep', noun: 'sleep score', unit: 'of 100', valid: SCORE },
  mood: { label: 'Mood', noun: 'mood score', unit: 'of 100', valid: SCORE },
  fatigue: { label: 'Fatigue', noun: 'fatigue score', unit: 'of 100', valid: SCORE },
};

export interface MetricValue {
  metric: Metric;
  value: number;
  /** Diastolic pressure, or minutes asleep. */
  value2?: number;
}

export function isDaily(metric: Metric): boolean {
  return DAILY_METRICS.includes(metric);
}

export function isWithin(value: number | undefined, { min, max }: Range): boolean {
  return value !== undefined && value >= min && value <= max;
}

/** Anything else is a sensor error. */
export function isValidValue({ metric, value, value2 }: MetricValue): boolean {
  if (metric === 'bp' && !isWithin(value2, DIASTOLIC)) return false;
  return isWithin(value, METRIC_FACTS[metric].valid);
}
