import { QueryClient } from '@tanstack/react-query';

import type { DayRange } from '@/domain/time/period';

/** Each key is a prefix of the more exact ones. */
export const queryKeys = {
  all: [],
  stored: ['stored'],
  storedDays: ({ first, last }: DayRange): string[] => ['stored', 'days', first, last],
  storedSummaries: ({ first, last }: DayRange): string[] => ['stored', 'summaries', first, last],
  server: ['server'],
  wearer: (wearerId: string): string[] => ['server', wearerId],
};

// The services decide what being offline means, and `useQueryUpkeep` when data is out of date.
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
