import type { ReactNode } from 'react';

import { LoadFailed } from '@/components/feedback/LoadFailed';
import { Loading } from '@/components/feedback/Loading';
import { Notice } from '@/components/feedback/Notice';
import type { Loadable } from '@/hooks/readings/loadable';

interface LoadedProps<Data> {
  from: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** A card's content once its data has come, and a spinner or Retry until then. */
export function Loaded<Data>({ from, children }: LoadedProps<Data>): ReactNode {
  if (from.status === 'loading') return <Loading label="Loading readings" />;
  if (from.status === 'failed') return <LoadFailed reason={from.reason} onRetry={from.retry} />;
  return children(from.data);
}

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
