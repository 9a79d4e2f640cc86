import type { ReactElement } from 'react';

import { Loading } from '@/components/feedback/Loading';
import { Card } from '@/components/layout/Card';
import { ListRow, type ListRowProps } from '@/components/layout/ListRow';
import { AppText } from '@/components/text/AppText';
import { HEART_CHECK_EXPLAINER } from '@/data/explainers';
import { type HeartCheck, heartCheck, heartCheckDays } from '@/domain/insights/heartCheck';
import { useSummaries } from '@/hooks/readings/useSummaries';
import { useToday } from '@/hooks/readings/useWearer';

const TRENDS: Record<HeartCheck['trend'], ListRowProps> = {
  stable: {
    title: 'Stable',
    detail: 'Resting heart rate is much the same as the week before.',
    icon: 'checkmark-circle',
    tone: 'normal',
  },
  rising: {
    title: 'Rising',
    detail: 'Resting heart rate is higher than the week before.',
    icon: 'trending-up',
    tone: 'low',
  },
  falling: {
    title: 'Falling',
    detail: 'Resting heart rate is lower than the week before.',
    icon: 'trending-down',
    tone: 'accent',
  },
  notEnoughData: {
    title: 'Not enough data',
    detail: 'It needs 3 days of readings in each of two weeks.',
    icon: 'hourglass-outline',
    tone: 'quiet',
  },
};

function averagesOf(check: HeartCheck | undefined): string[] {
  if (!check || check.trend === 'notEnoughData') return [];
  const { recentBpm, earlierBpm, changePercent } = check;
  const direction = changePercent < 0 ? 'down' : 'up';
  return [
    `Last 7 days: ${recentBpm.toFixed(1)} bpm. The 7 days before: ${earlierBpm.toFixed(1)} bpm. That is ${direction} ${Math.abs(changePercent).toFixed(1)} %.`,
  ];
}

export function HeartCheckCard({ wearerId }: { wearerId: string }): ReactElement {
  const today = useToday(wearerId);
  const summaries = useSummaries(wearerId, heartCheckDays(today));
  const isReady = summaries.status === 'ready';
  const check = isReady ? heartCheck(summaries.data, today) : undefined;
  const paragraphs = [...averagesOf(check), ...HEART_CHECK_EXPLAINER];

  return (
    <Card label="Heart Check" icon="pulse" explainer={{ title: 'Heart Check', paragraphs }}>
      {summaries.status === 'loading' && <Loading label="Loading readings" />}
      {summaries.status === 'failed' && (
        <ListRow
          icon="cloud-offline"
          tone="quiet"
          title="Could not load this"
          detail="Tap to try again."
          onPress={summaries.retry}
        />
      )}
      {check && <ListRow variant="headline" {...TRENDS[check.trend]} />}
      {isReady && summaries.server === 'unreachable' && (
        <AppText variant="caption" tone="supporting">
          Worked out offline, so some days may be missing.
        </AppText>
      )}
    </Card>
  );
}
