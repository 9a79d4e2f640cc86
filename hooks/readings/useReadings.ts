import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Metric } from '@/domain/metrics';
import type { Reading } from '@/domain/reading';
import {
  type Fetched,
  holdsAllReadings,
  readingsOnScreen,
} from '@/domain/readings/readingsOnScreen';
import type { Period } from '@/domain/time/period';
import { queryKeys } from '@/hooks/queryClient';
import { type Loadable, toLoadable } from '@/hooks/readings/loadable';
import { useStoredDays } from '@/hooks/readings/useStoredDays';
import { useIsOwn } from '@/hooks/readings/useWearer';
import { type Action, useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useAccount } from '@/hooks/useSession';

const ROWS_PER_PAGE = 50;
// A day's chart needs every reading, so a day comes as one page.
const WHOLE_DAY = 10_000;

interface PagedReadings {
  /** Newest first. */
  readings: Loadable<Reading[]>;
  loadMore(): void;
  isLoadingMore: boolean;
}

export function useReadings(wearerId: string, metric: Metric, period: Period): PagedReadings {
  const { backend, clock } = useServices();
  const stored = useStoredDays(wearerId, period);
  const isOwn = useIsOwn(wearerId);
  const needsServer = useMemo(
    () => !isOwn || (stored?.some((day) => !holdsAllReadings(day, metric)) ?? false),
    [isOwn, stored, metric],
  );
  const count = period.span === 'day' ? WHOLE_DAY : ROWS_PER_PAGE;

  async function fetchPage({ pageParam: after }: { pageParam?: Reading }): Promise<Fetched> {
    const at = clock.now();
    return {
      at,
      readings: await backend.queries.readings(wearerId, { metric, days: period, count, after }),
    };
  }

  const query = useInfiniteQuery({
    queryKey: [...queryKeys.wearer(wearerId), metric, period.first, period.last],
    queryFn: fetchPage,
    initialPageParam: undefined,
    getNextPageParam: (page) => page.readings[count - 1],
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
