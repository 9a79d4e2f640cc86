import { type ReactElement, useState } from 'react';

import { PeriodStepper } from '@/components/controls/PeriodStepper';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Loading } from '@/components/feedback/Loading';
import { Card } from '@/components/layout/Card';
import { PushedHeader } from '@/components/layout/Header';
import { ListPage } from '@/components/layout/ListPage';
import { Disclaimer } from '@/components/text/Disclaimer';
import { isDaily, METRIC_FACTS } from '@/domain/metrics';
import type { Reading } from '@/domain/readings/reading';
import { usePeriod } from '@/hooks/readings/usePeriod';
import { useReadings } from '@/hooks/readings/useReadings';
import { useSummaries } from '@/hooks/readings/useSummaries';
import { useIsOwn, useWearerName } from '@/hooks/readings/useWearer';
import type { ScreenProps } from '@/navigation/routes';
import { DeleteReadingDialog } from '@/screens/readings/DeleteReadingDialog';
import { MetricCard } from '@/screens/readings/MetricCard';
import { ReadingRow } from '@/screens/readings/ReadingRow';
import { Trend } from '@/screens/readings/Trend';
import { Loaded } from '@/screens/status/Loaded';
import { OfflineNotice } from '@/screens/status/OfflineNotice';

const SPAN_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
] as const;

export function MetricDetailScreen({
  navigation,
  route,
}: ScreenProps<'MetricDetail'>): ReactElement {
  const { wearerId, metric, day } = route.params;
  const isOwn = useIsOwn(wearerId);
  const wearerName = useWearerName(wearerId);
  const { period, setSpan, stepper } = usePeriod(wearerId, isDaily(metric) ? 'week' : 'day', day);
  const summaries = useSummaries(wearerId, period);
  const { readings, loadMore, isLoadingMore } = useReadings(wearerId, metric, period);
  const [toDelete, setToDelete] = useState<Reading>();
  // A day's chart is drawn from the rows, and shows their progress itself.
  const areRowsPending =
    summaries.status === 'ready' && readings.status !== 'ready' && period.span !== 'day';

  return (
    <>
      <ListPage
        header={
          <PushedHeader
            title={METRIC_FACTS[metric].label}
            subtitle={isOwn ? undefined : wearerName}
            onBack={navigation.goBack}
          />
        }
        pinned={
          <SegmentedControl
            label="Range"
            options={SPAN_OPTIONS}
            value={period.span}
            onChange={setSpan}
          />
        }
        ListHeaderComponent={
          <>
            <MetricCard size="hero" wearerId={wearerId} metric={metric} />
            <OfflineNotice of={[summaries, readings]} />
            <Card>
              <PeriodStepper {...stepper} />
              <Loaded from={summaries}>
                {(days) => (
                  <Trend wearerId={wearerId} metric={metric} period={period} summaries={days} />
                )}
              </Loaded>
            </Card>
          </>
        }
        data={readings.status === 'ready' ? readings.data : []}
        renderItem={({ item }) => (
          <ReadingRow reading={item} onDelete={isOwn ? setToDelete : undefined} />
        )}
        onEndReached={loadMore}
        ListFooterComponent={
          <>
            {(areRowsPending || isLoadingMore) && (
              <Card>
                <Loaded from={readings}>{() => <Loading label="Loading more" />}</Loaded>
              </Card>
            )}
            <Disclaimer />
          </>
        }
      />
      {toDelete && (
        <DeleteReadingDialog reading={toDelete} onClose={() => setToDelete(undefined)} />
      )}
    </>
  );
}
