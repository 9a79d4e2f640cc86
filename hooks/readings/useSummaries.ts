import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { type DaySummary, hasReadings } from '@/domain/readings/daySummary';
import type { DayRange } from '@/domain/time/period';
import { queryKeys } from '@/hooks/queryClient';
import { type Loadable, toLoadable } from '@/hooks/readings/loadable';
import { useStoredSummaries } from '@/hooks/readings/useStored';
import { useIsOwn } from '@/hooks/readings/useWearer';
import { useServices } from '@/hooks/useServices';
import { useAccount } from '@/hooks/useSession';

/** One summary a day, oldest first, at the cost of one document each. */
export function useSummaries(wearerId: string, days: DayRange): Loadable<DaySummary[]> {
  const client = useQueryClient();
  const { queries } = useServices().backend;
  const { readings } = useAccount();
  const isOwn = useIsOwn(wearerId);
  const stored = useStoredSummaries(wearerId, days);

  async function fetchSummaries(): Promise<DaySummary[]> {
    const summaries = await queries.summaries(wearerId, days);
    if (isOwn) {
      await readings.keepSummaries(summaries);
      await client.refetchQueries({ queryKey: queryKeys.storedSummaries(days) });
    }
    return summaries;
  }

  const query = useQuery({
    queryKey: [...queryKeys.wearer(wearerId), 'summaries', days.first, days.last],
    queryFn: fetchSummaries,
    subscribed: useIsFocused(),
  });

  const summaries = isOwn ? stored : (query.data ?? []);
  return toLoadable(summaries, summaries?.some(hasReadings) ?? false, query);
}
