import type { ReactElement } from 'react';

import { RangeBars } from '@/components/charts/RangeBars';
import { Stack } from '@/components/layout/Stack';
import { AppText } from '@/components/text/AppText';
import { figuresByDay } from '@/domain/insights/figures';
import { heartCheckDays } from '@/domain/insights/heartCheck';
import { daysEndingOn, daysIn } from '@/domain/time/period';
import { useSummaries } from '@/hooks/readings/useSummaries';
import { useHasGoneQuiet, useToday } from '@/hooks/readings/useWearer';
import { useIsCramped } from '@/theme/layout';

/** Each day's lowest to highest heart rate, where there is room for it beside the latest. */
export function HeartRateWeek({ wearerId }: { wearerId: string }): ReactElement | null {
  const today = useToday(wearerId);
  // Heart Check asks for the same days, so they are fetched once.
  const summaries = useSummaries(wearerId, heartCheckDays(today));
  const isOld = useHasGoneQuiet(wearerId);
  const isCramped = useIsCramped();
  if (isCramped || summaries.status !== 'ready') return null;

  const days = daysIn(daysEndingOn(today, 7));
  const points = figuresByDay(summaries.data, 'hr')
    .filter(({ day }) => days.includes(day))
    .map(({ day, mean, min, max }) => ({
      x: days.indexOf(day),
      y: mean.value,
      min: min.value,
      max: max.value,
    }));
  if (points.length < 2) return null;

  return (
    <Stack>
      <RangeBars points={points} slotCount={days.length} tone={isOld ? 'quiet' : 'accent'} />
      <AppText centered variant="caption" tone="supporting">
        Past week
      </AppText>
    </Stack>
  );
}
