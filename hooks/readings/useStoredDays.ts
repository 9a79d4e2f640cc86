import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { StoredDay } from '@/domain/readings/storedDay';
import { type DayRange, daysIn } from '@/domain/time/period';
import { queryKeys } from '@/hooks/queryClient';
import { useIsOwn } from '@/hooks/readings/useWearer';
import { useAccount } from '@/hooks/useSession';

const NO_DAYS: StoredDay[] = [];

/** What this phone holds of the days: none at all of someone the user follows. */
export function useStoredDays(wearerId: string, days: DayRange): StoredDay[] | undefined {
  const { readings } = useAccount();
  const isOwn = useIsOwn(wearerId);
  const { data } = useQuery({
    queryKey: queryKeys.storedDays(days),
    queryFn: () => readings.storedDays(daysIn(days)),
    subscribed: useIsFocused() && isOwn,
    throwOnError: true,
  });
  return isOwn ? data : NO_DAYS;
}
