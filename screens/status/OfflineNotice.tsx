import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import type { Loadable } from '@/hooks/readings/loadable';

export function OfflineNotice({ of }: { of: Loadable<unknown>[] }): ReactNode {
  const partial = of
    .filter((each) => each.status === 'ready')
    .filter(({ server }) => server === 'unreachable');
  if (partial.length === 0) return null;
  return (
    <Notice
      icon="cloud-offline-outline"
      text="You seem to be offline, so some readings may be missing here."
      action={{ label: 'Retry', onPress: () => partial.forEach(({ retry }) => retry()) }}
    />
  );
}
