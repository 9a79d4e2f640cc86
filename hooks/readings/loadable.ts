import { Failure } from '@/domain/failure';

export type Loadable<Data> =
  | { status: 'loading' }
  | { status: 'failed'; reason: string; retry: () => void }
  | {
      status: 'ready';
      data: Data;
      /** Unless `confirmed`, this is what the phone holds, and the server may have more. */
      server: 'confirmed' | 'awaited' | 'unreachable';
      retry: () => void;
    };

interface ServerQuery {
  status: 'pending' | 'success' | 'error';
  error: unknown;
  refetch(): unknown;
}

const SERVER_STATES = { success: 'confirmed', pending: 'awaited', error: 'unreachable' } as const;

/** What the phone holds is shown at once. Only with nothing to show does the user wait. */
export function toLoadable<Data>(
  data: Data | undefined,
  hasContent: boolean,
  query: ServerQuery,
): Loadable<Data> {
  const retry = (): void => void query.refetch();
  if (data === undefined || (!hasContent && query.status === 'pending'))
    return { status: 'loading' };
  if (!hasContent && query.status === 'error') {
    return { status: 'failed', reason: Failure.from(query.error).message, retry };
  }
  return { status: 'ready', data, server: SERVER_STATES[query.status], retry };
}
