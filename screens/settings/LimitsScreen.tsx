import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { type Control, Controller, useForm } from 'react-hook-form';

import { ToggleRow } from '@/components/controls/ToggleRow';
import { FormField } from '@/components/forms/FormField';
import { METRIC_ICONS } from '@/components/icons/metricIcons';
import { Card } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { AppText } from '@/components/text/AppText';
import { type Metric, METRIC_FACTS } from '@/domain/metrics';
import { unitOf } from '@/domain/readings/format';
import {
  type CheckedLimits,
  limitsFormSchema,
  toTypedLimits,
  type TypedLimits,
  withLimits,
} from '@/domain/readings/limitsForm';
import { useSettings, useSettingsChanges, useUnits } from '@/hooks/account/useSettings';
import { FormPage } from '@/screens/forms/FormPage';
import { Caveat } from '@/screens/readings/Caveat';

const BOUNDS = [
  { bound: 'low', label: 'Low' },
  { bound: 'high', label: 'High' },
] as const;

export function LimitsScreen(): ReactElement {
  const { saveThresholds } = useSettingsChanges();
  const thresholds = useSettings((settings) => settings.thresholds);
  const units = useUnits();
  const form = useForm({
    resolver: zodResolver(limitsFormSchema),
    defaultValues: { limits: thresholds.map((threshold) => toTypedLimits(threshold, units)) },
  });

  function saveChanged({ limits }: { limits: CheckedLimits[] }): void {
    const changed = thresholds.flatMap((threshold, index) => {
      const typed = limits[index];
      return typed && form.getFieldState(`limits.${index}`).isDirty
        ? withLimits(threshold, typed, units)
        : [];
    });
    void saveThresholds(changed);
  }

  return (
    <FormPage title="Limits" form={form} onSave={saveChanged} savedText="Limits saved">
      <AppText tone="supporting">
        You and your carers are told when a reading is below its low limit or above its high one.
        Leave a box empty for no limit.
      </AppText>
      {thresholds.map(({ metric }, index) => (
        <LimitsCard key={metric} control={form.control} metric={metric} index={index} />
      ))}
    </FormPage>
  );
}

interface LimitsCardProps {
  control: Control<{ limits: TypedLimits[] }, unknown, { limits: CheckedLimits[] }>;
  metric: Metric;
  index: number;
}

function LimitsCard({ control, metric, index }: LimitsCardProps): ReactElement {
  const unit = unitOf(metric, useUnits());
  const title = METRIC_FACTS[metric].label;

  return (
    <Card>
      <Controller
        control={control}
        name={`limits.${index}.enabled`}
        render={({ field }) => (
          <ToggleRow
            icon={METRIC_ICONS[metric]}
            title={title}
            detail={field.value ? 'Alerts on' : 'Alerts off'}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Columns>
        {BOUNDS.map(({ bound, label }) => (
          <FormField
            key={bound}
            control={control}
            name={`limits.${index}.${bound}`}
            checkedWith={`limits.${index}.low`}
            label={`${label} (${unit})`}
            accessibilityLabel={`${title} ${bound}`}
            placeholder="No limit"
            keyboardType="decimal-pad"
          />
        ))}
      </Columns>
      {metric === 'bp' && (
        <AppText variant="caption" tone="supporting">
          These limits apply to the top number.
        </AppText>
      )}
      <Caveat metric={metric} />
    </Card>
  );
}
