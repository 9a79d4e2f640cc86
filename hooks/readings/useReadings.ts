import { useIsFocused } from '@react-navigation/native';
import { type InfiniteData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Metric } from '@/domain/metrics';
import type { Reading } from '@/domain/readings/reading';
import {
  type Fetched,
  holdsAllReadings,
  readingsOnScreen,
} from '@/domain/readings/readingsOnScreen';
import type { Period } from '@/domain/time/period';
import { queryKeys } from '@/hooks/queryClient';
import { fetchDay } from '@/hooks/readings/fetchDay';
import { type Loadable, toLoadable } from '@/hooks/readings/loadable';
import { useStoredDays } from '@/hooks/readings/useStored';
import { useIsOwn } from '@/hooks/readings/useWearer';
import { type Action, useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useAccount } from '@/hooks/useSession';

const ROWS_PER_PAGE = 50;

interface PagedReadings {
  /** Newest first. */
  readings: Loadable<Reading[]>;
  loadMore(): void;
  isLoadingMore: boolean;
}

export function useReadings(wearerId: string, metric: Metric, period: Period): PagedReadings {
  const client = useQueryClient();
  const { backend, clock } = useServices();
  const stored = useStoredDays(wearerId, period);
  const isOwn = useIsOwn(wearerId);
  const needsServer = useMemo(
    () => !isOwn || (stored?.some((day) => !holdsAllReadings(day, metric)) ?? false),
    [isOwn, stored, metric],
  );
  const queryKey = [...queryKeys.wearer(wearerId), metric, period.first, period.last];
  // A day's chart needs every reading, so a day comes as one page.
  const isPaged = period.span !== 'day';

  async function fetchPage({ pageParam: after }: { pageParam?: Reading }): Promise<Fetched> {
    const at = clock.now();
    if (isPaged) {
      const page = { metric, days: period, count: ROWS_PER_PAGE, after };
      return { at, readings: await backend.queries.readings(wearerId, page) };
    }
    const held = client.getQueryData<InfiniteData<Fetched>>(queryKey)?.pages[0]?.readings ?? [];
    const subject = { wearerId, metric, day: period.first };
    return { at, readings: await fetchDay(backend.queries, subject, held) };
  }

  const query = useInfiniteQuery({
    queryKey,
    queryFn: fetchPage,
    initialPageParam: undefined,
    getNextPageParam: (page) => (isPaged ? page.readings[ROWS_PER_PAGE - 1] : undefined),
    enabled: needsServer,
    subscribed: useIsFocused(),
  });

  const pages = needsServer ? query.data?.pages : undefined;
  const readings = useMemo(() => {
    const fetched = pages?.[0] && {
      at: pages[0].at,
      readings: pages.flatMap((page) => page.readings),
    };
    return stored && readingsOnScreen(stored, metric, fetched);
  }, [stored, metric, pages]);

  const { error, refetch, hasNextPage, isFetching, fetchNextPage } = query;
  const status = needsServer ? query.status : 'success';
  return {
    readings: toLoadable(readings, Boolean(readings?.length), { status, error, refetch }),
    loadMore: () => hasNextPage && !isFetching && void fetchNextPage(),
    isLoadingMore: query.isFetchingNextPage,
  };
}

export function useDeleteReading(): Action<Reading> {
  return useAction(useAccount().readings.remove);
}
