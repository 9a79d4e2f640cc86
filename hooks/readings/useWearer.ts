import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Metric } from '@/domain/metrics';
import { paths } from '@/domain/paths';
import { toShownUnit } from '@/domain/readings/format';
import { hasGoneQuiet, type LatestReadings } from '@/domain/readings/latest';
import type { Reading } from '@/domain/readings/reading';
import { thresholdFor, thresholdSchema } from '@/domain/readings/threshold';
import type { Day } from '@/domain/time/day';
import { dayAt } from '@/domain/time/wallClock';
import { useFollowedLink, useFollowing } from '@/hooks/account/useCare';
import { useSettings, useUnits } from '@/hooks/account/useSettings';
import { useAge, useClock } from '@/hooks/useClock';
import { useFeed } from '@/hooks/useFeed';
import { useServices } from '@/hooks/useServices';
import { useAccount, useLogin } from '@/hooks/useSession';

// A `wearerId` is the user's own or that of someone they follow, so one set of screens serves both.

export function useIsOwn(wearerId: string): boolean {
  return useLogin().userId === wearerId;
}

export function useWearerName(wearerId: string): string {
  const { email } = useLogin();
  const own = useSettings(({ user }) => user?.displayName ?? email);
  const published = useFollowing(({ latest }) => latest[wearerId]?.displayName);
  const link = useFollowedLink(wearerId);
  return useIsOwn(wearerId) ? own : (published ?? link?.wearerName ?? '');
}

/** Today where the wearer is. */
export function useToday(wearerId: string): Day {
  const { clock } = useServices();
  const utcOffsetMin = useFollowing(({ latest }) => latest[wearerId]?.utcOffsetMin);
  return useClock((now) => dayAt(now, utcOffsetMin ?? clock.zone(now)));
}

/** Re-renders only when the selected part changes. */
export function useLatest<Part>(
  wearerId: string,
  select: (readings: LatestReadings) => Part,
): Part {
  const own = useStore(
    useAccount().readings.latest,
    useShallow(({ readings }) => select(readings)),
  );
  const followed = useFollowing(
    useShallow(({ latest }) => select(latest[wearerId]?.readings ?? {})),
  );
  return useIsOwn(wearerId) ? own : followed;
}

export function useLatestReading(wearerId: string, metric: Metric): Reading | undefined {
  return useLatest(wearerId, (readings) => readings[metric]);
}

/** Nothing if the latest is from an earlier day, so that it never passes for today's. */
export function useTodaysReading(wearerId: string, metric: Metric): Reading | undefined {
  const reading = useLatestReading(wearerId, metric);
  const today = useToday(wearerId);
  return reading && reading.day >= today ? reading : undefined;
}

export function useLastSynced(wearerId: string): string {
  const age = useAge(useFollowing(({ latest }) => latest[wearerId]?.lastSyncAt));
  return age ? `Last synced ${age}` : 'Not synced yet';
}

/** Goes by this phone's clock, so it also works when the server cannot be reached. */
export function useHasGoneQuiet(wearerId: string): boolean {
  const quietAfter = useFollowing(({ latest }) => latest[wearerId]?.quietAfter);
  return useClock((now) => hasGoneQuiet({ quietAfter }, now));
}

/** The bounds in force for a metric, in the units of its chart. */
export function useLimits(wearerId: string, metric: Metric): number[] {
  const { feeds } = useServices().backend;
  const isOwn = useIsOwn(wearerId);
  const units = useUnits();
  const own = useSettings(({ thresholds }) => thresholds);
  const feed = useMemo(
    () => feeds.collection(thresholdSchema, paths.thresholds(wearerId)),
    [feeds, wearerId],
  );
  const followed = useFeed(isOwn ? undefined : feed).items;

  const saved = isOwn ? own : followed;
  if (!saved) return [];
  const { enabled, low, high } = thresholdFor(wearerId, metric, saved);
  const bounds = enabled ? [low, high].filter((bound) => bound !== undefined) : [];
  return bounds.map((bound) => toShownUnit(metric, bound, units));
}
