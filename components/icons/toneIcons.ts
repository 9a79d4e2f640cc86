import type { IconName } from '@/components/icons/Icon';

/** Information, success, warning and failure. */
export type MessageTone = 'accent' | 'normal' | 'low' | 'high';

export const TONE_ICONS: Record<MessageTone, IconName> = {
  accent: 'information-circle',
  normal: 'checkmark-circle',
  low: 'warning',
  high: 'alert-circle',
};
