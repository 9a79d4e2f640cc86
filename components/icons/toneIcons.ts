import type { IconName } from '@/components/icons/Icon';
import type { MessageTone } from '@/theme/colors';

export const TONE_ICONS: Record<MessageTone, IconName> = {
  accent: 'information-circle',
  normal: 'checkmark-circle',
  low: 'warning',
  high: 'alert-circle',
};
