import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { PeriodStepper } from '@/components/controls/PeriodStepper';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { ErrorText } from '@/components/feedback/ErrorText';
import { Loading } from '@/components/feedback/Loading';
import { METRIC_ICONS } from '@/components/icons/metricIcons';
import { Card } from '@/components/layout/Card';
import { ListPage } from '@/components/layout/ListPage';
import { Disclaimer } from '@/components/text/Disclaimer';
import { Stats } from '@/components/text/Stats';
import { REPORT_NAMES, reportOf } from '@/domain/insights/report';
import { METRIC_FACTS } from '@/domain/metrics';
import { formatNumber } from '@/domain/numberText';
import { SPANS } from '@/domain/time/period';
import { usePeriod } from '@/hooks/readings/usePeriod';
import { useShareReport } from '@/hooks/readings/useShareReport';
import { useSummaries } from '@/hooks/readings/useSummaries';
import { useIsOwn, useWearerName } from '@/hooks/readings/useWearer';
import { EmptyPeriod } from '@/screens/readings/EmptyPeriod';
import { Trend } from '@/screens/readings/Trend';
import { Loaded } from '@/screens/status/Loaded';
import { OfflineNotice } from '@/screens/status/OfflineNotice';

const KINDS = SPANS.map((span) => ({ value: span, label: REPORT_NAMES[span] }));

export function ReportPage({
  wearerId,
  header,
}: {
  wearerId: string;
  header: ReactElement;
}): ReactElement {
  const wearerName = useWearerName(wearerId);
  const { period, setSpan, stepper } = usePeriod(wearerId, 'week');
  const loaded = useSummaries(wearerId, period);
  const share = useShareReport();
  // Sharing writes a file, and followed readings stay off a carer's disk.
  const canShare = useIsOwn(wearerId);

  const summaries = loaded.status === 'ready' ? loaded.data : [];
  const server = loaded.status === 'ready' ? loaded.server : undefined;
  const { figures, outOfRange, readingCount } = reportOf(summaries);

  const totals = (
    <>
      <Stats
        items={[
          { label: 'Readings', value: formatNumber(readingCount) },
          { label: 'Out of range', value: formatNumber(outOfRange) },
        ]}
      />
      {server === 'awaited' && <Loading label="Checking for more readings" />}
      {server !== 'awaited' && canShare && (
        <Button
          icon="share-outline"
          label="Share report"
          busy={share.isBusy}
          onPress={() =>
            share.run({ wearerName, period, summaries, mayLackData: server === 'unreachable' })
          }
        />
      )}
      <ErrorText text={share.failure?.message} />
    </>
  );

  return (
    <ListPage
      header={header}
      pinned={
        <SegmentedControl label="Report" options={KINDS} value={period.span} onChange={setSpan} />
      }
      ListHeaderComponent={
        <>
          <OfflineNotice of={[loaded]} />
          <Card wash="accent">
            <PeriodStepper {...stepper} />
            <Loaded from={loaded}>{() => (readingCount > 0 ? totals : <EmptyPeriod />)}</Loaded>
          </Card>
        </>
      }
      data={figures}
      keyExtractor={({ metric }) => metric}
      renderItem={({ item: { metric } }) => (
        <Card
          testID={`report-${metric}`}
          label={METRIC_FACTS[metric].label}
          icon={METRIC_ICONS[metric]}
        >
          <Trend wearerId={wearerId} metric={metric} period={period} summaries={summaries} />
        </Card>
      )}
      ListFooterComponent={<Disclaimer />}
    />
  );
}
