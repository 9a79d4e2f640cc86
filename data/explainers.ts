import type { Metric } from '@/domain/metrics';

export const HEART_CHECK_EXPLAINER = [
  'Heart Check compares your resting heart rate over the last 7 days with the 7 days before. A change of up to 5 % counts as stable.',
  'A day’s resting rate is the average of its lowest quarter of readings. Each of the two weeks needs readings on at least 3 days.',
];

export const METRIC_EXPLAINERS: Record<Metric, string[]> = {
  hr: ['Heartbeats per minute. It rises with effort, heat and worry, and falls with rest.'],
  spo2: [
    'How much oxygen the blood is carrying. Cold hands or a loose bracelet can make it read too low.',
  ],
  bp: [
    'The top number is the pressure during a heartbeat, and the bottom one between beats. Limits apply to the top number.',
    'It is an estimate, not a diagnosis. Never change medicine because of it without asking a doctor.',
  ],
  rr: ['Breaths per minute. It is most reliable when measured sitting still and not talking.'],
  uv: ['How strong the sun was at the wrist. From 3 upwards, skin needs protecting.'],
  steps: ['Steps since midnight. Each day keeps one total.'],
  distance: ['Steps multiplied by the length of a stride, which is set under Profile in Settings.'],
  kcal: ['The bracelet’s estimate of the energy burned since midnight. Each day keeps one total.'],
  sleep: ['The bracelet’s score for a night, from 0 to 100. A night counts for the day of waking.'],
  mood: ['The bracelet’s estimate of mood, from 0 to 100. Higher is brighter.'],
  fatigue: ['The bracelet’s estimate of tiredness, from 0 to 100. Higher is more tired.'],
};
