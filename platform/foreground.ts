import { AppState } from 'react-native';

import type { Foreground } from '@/services/ports/phone';

// iOS is `inactive` under a permission prompt, a call or Control Centre. That is not in front:
// a countdown would go unseen, and permissions may have changed by the time the app is back.
function isInFront(): boolean {
  return AppState.currentState === 'active';
}

export const appForeground: Foreground = {
  isInFront,
  onChange(listener) {
    let wasInFront = isInFront();
    const subscription = AppState.addEventListener('change', () => {
      if (isInFront() === wasInFront) return;
      wasInFront = isInFront();
      listener(wasInFront);
    });
    return () => subscription.remove();
  },
};
