import { sumBy } from 'es-toolkit/math/sumBy';

import type { Units } from '@/domain/account/user';
import { type Figures, figuresByDay, figuresOf } from '@/domain/insights/figures';
import { isDaily, METRIC_FACTS, METRICS } from '@/domain/metrics';
import { countOf } from '@/domain/numberText';
import type { DaySummary } from '@/domain/readings/daySummary';
import { BP_CAVEAT, DISCLAIMER, formatValue, formatWithUnit } from '@/domain/readings/format';
import { formatDay } from '@/domain/time/day';
import { describePeriod, type Period, type Span } from '@/domain/time/period';

export const REPORT_NAMES: Record<Span, string> = {
  day: 'Daily',
  week: 'Weekly',
  month: 'Monthly',
};

export interface Report {
  /** Only the metrics that have readings. */
  figures: Figures[];
  outOfRange: number;
  readingCount: number;
}

export function reportOf(summaries: DaySummary[]): Report {
  const figures = METRICS.flatMap((metric) => figuresOf(summaries, metric) ?? []);
  return {
    figures,
    outOfRange: sumBy(figures, ({ outOfRange }) => outOfRange),
    readingCount: sumBy(figures, ({ count }) => count),
  };
}

function figureLines(
  { metric, mean, min, max, count, outOfRange }: Figures,
  units: Units,
): string[] {
  const { label } = METRIC_FACTS[metric];
  return [
    metric === 'bp' ? `${label} (${BP_CAVEAT})` : label,
    `  Average: ${formatWithUnit(mean, units)} over ${countOf(count, isDaily(metric) ? 'day' : 'reading')}`,
    `  Lowest: ${formatValue(min, units)}, highest: ${formatValue(max, units)}`,
    `  Outside the wearer’s limits: ${outOfRange}`,
  ];
}

export interface ReportContents {
  wearerName: string;
  period: Period;
  summaries: DaySummary[];
  /** Whether it was made from what the phone held, without the server. */
  mayLackData: boolean;
}

/** The report as plain text for a doctor. */
export function reportText(
  { wearerName, period, summaries, mayLackData }: ReportContents,
  units: Units,
): string {
  const { figures, outOfRange, readingCount } = reportOf(summaries);
  const heading = [
    `Wristward ${REPORT_NAMES[period.span].toLowerCase()} report for ${wearerName}`,
    describePeriod(period),
    `${countOf(readingCount, 'reading')} from a wrist-worn bracelet, ${outOfRange} out of range.`,
    ...(mayLackData ? ['Made while offline, so some readings may be missing.'] : []),
  ];

  const sections = figures.map((ofMetric) => {
    const days = period.span === 'day' ? [] : figuresByDay(summaries, ofMetric.metric);
    const dayLines = days.map(({ day, mean, min, max, count }) => {
      const range = count > 1 ? ` (${formatValue(min, units)} to ${formatValue(max, units)})` : '';
      return `    ${formatDay(day, 'EEE d MMM')}: ${formatValue(mean, units)}${range}`;
    });
    return [
      ...figureLines(ofMetric, units),
      ...(days.length > 0 ? ['  By day:', ...dayLines] : []),
    ];
  });

  return [heading, ...sections, [DISCLAIMER]].map((lines) => `${lines.join('\n')}\n`).join('\n');
}
