import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';

export function CutOffNotice(): ReactElement {
  return (
    <Notice
      tone="low"
      icon="cloud-offline-outline"
      text="Wristward cannot be reached, so this may be out of date. It updates by itself when the connection returns."
    />
  );
}
