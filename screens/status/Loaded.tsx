import type { ReactNode } from 'react';

import { LoadFailed } from '@/components/feedback/LoadFailed';
import { Loading } from '@/components/feedback/Loading';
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
