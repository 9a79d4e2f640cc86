import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { DaySummary } from '@/domain/readings/daySummary';
import type { StoredDay } from '@/domain/readings/storedDay';
import { type DayRange, daysIn } from '@/domain/time/period';
import { queryKeys } from '@/hooks/queryClient';
import { useIsOwn } from '@/hooks/readings/useWearer';
import { useAccount } from '@/hooks/useSession';

const NOTHING: never[] = [];

/** What this phone holds, which is nothing at all of someone the user follows. */
function useStored<Item>(
  wearerId: string,
  queryKey: string[],
  queryFn: () => Promise<Item[]>,
): Item[] | undefined {
  const isOwn = useIsOwn(wearerId);
  const subscribed = useIsFocused() && isOwn;
  const { data } = useQuery({ queryKey, queryFn, subscribed, throwOnError: true });
  return isOwn ? data : NOTHING;
}

export function useStoredDays(wearerId: string, days: DayRange): StoredDay[] | undefined {
  const { readings } = useAccount();
  return useStored(wearerId, queryKeys.storedDays(days), () => readings.storedDays(daysIn(days)));
}

export function useStoredSummaries(wearerId: string, days: DayRange): DaySummary[] | undefined {
  const { readings } = useAccount();
  return useStored(wearerId, queryKeys.storedSummaries(days), () =>
    readings.summaries(daysIn(days)),
  );
}
