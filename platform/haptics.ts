import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { reportError } from '@/platform/reportError';
import type { Haptics } from '@/services/ports/phone';

const STYLES = {
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
  heavy: ImpactFeedbackStyle.Heavy,
};

export const haptics: Haptics = (strength) => {
  impactAsync(STYLES[strength]).catch(reportError);
};
