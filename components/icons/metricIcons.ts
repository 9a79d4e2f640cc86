import type { IconName } from '@/components/icons/Icon';
import type { Metric } from '@/domain/metrics';

export const METRIC_ICONS: Record<Metric, IconName> = {
  hr: 'heart',
  rr: 'leaf',
  spo2: 'water',
  uv: 'sunny',
  bp: 'speedometer',
  steps: 'footsteps',
  distance: 'navigate',
  kcal: 'flame',
  sleep: 'moon',
  mood: 'happy',
  fatigue: 'bed',
};
