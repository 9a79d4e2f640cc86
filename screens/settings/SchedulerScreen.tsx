import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';

import { ChoicePills } from '@/components/controls/ChoicePills';
import { ToggleRow } from '@/components/controls/ToggleRow';
import { ErrorText } from '@/components/feedback/ErrorText';
import { TimeField } from '@/components/forms/TimeField';
import { METRIC_ICONS } from '@/components/icons/metricIcons';
import { Card } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { ListRow } from '@/components/layout/ListRow';
import { AppText } from '@/components/text/AppText';
import { type Metric, METRIC_FACTS, ON_DEMAND_METRICS } from '@/domain/metrics';
import { INTERVALS_MIN, type Schedule, scheduleFormSchema } from '@/domain/schedule';
import { clockTimeOfMinutes, minutesOfClockTime } from '@/domain/time/wallClock';
import { useSettings, useSettingsChanges } from '@/hooks/account/useSettings';
import { useScheduledRuns } from '@/hooks/useBracelet';
import { FormPage } from '@/screens/forms/FormPage';

const OFF = 0;
const INTERVALS = [
  { value: OFF, label: 'Off' },
  ...INTERVALS_MIN.map((value) => ({ value, label: `${value} min` })),
];

interface PartProps {
  control: Control<Schedule>;
}

export function SchedulerScreen(): ReactElement {
  const { saveSchedule } = useSettingsChanges();
  const schedule = useSettings((settings) => settings.schedule);
  const runs = useScheduledRuns();
  const form = useForm({ resolver: zodResolver(scheduleFormSchema), defaultValues: schedule });

  return (
    <FormPage title="Scheduler" form={form} onSave={saveSchedule} savedText="Schedule saved">
      <Card wash="accent" label="Measure every" icon="timer">
        <IntervalPills control={form.control} />
        <ListRow icon="checkmark-done" title="Last run" detail={runs.last} />
        <ListRow icon="alarm-outline" title="Next run" detail={runs.next} />
        <AppText variant="caption" tone="supporting">
          The phone may run a measurement late. Swiping Wristward closed stops them until you open
          it again.
        </AppText>
      </Card>
      <Card label="What to measure" icon="pulse">
        <MetricToggles control={form.control} />
      </Card>
      <Card label="Quiet hours" icon="moon">
        <Columns>
          <QuietTime control={form.control} name="quietStart" label="From" />
          <QuietTime control={form.control} name="quietEnd" label="Until" />
        </Columns>
        <AppText variant="caption" tone="supporting">
          Scheduled measurements pause, but alerts and SOS still ring. Choose the same time twice
          for no quiet hours.
        </AppText>
      </Card>
    </FormPage>
  );
}

function IntervalPills({ control }: PartProps): ReactElement {
  const enabled = useController({ control, name: 'enabled' }).field;
  const interval = useController({ control, name: 'intervalMin' }).field;

  function choose(minutes: number): void {
    enabled.onChange(minutes !== OFF);
    if (minutes !== OFF) interval.onChange(minutes);
  }

  return (
    <ChoicePills
      label="Interval"
      options={INTERVALS}
      value={enabled.value ? interval.value : OFF}
      onChange={choose}
    />
  );
}

function MetricToggles({ control }: PartProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'metrics' });

  function toggle(toggled: Metric, isOn: boolean): void {
    field.onChange(
      ON_DEMAND_METRICS.filter((metric) =>
        metric === toggled ? isOn : field.value.includes(metric),
      ),
    );
  }

  return (
    <>
      {ON_DEMAND_METRICS.map((metric) => (
        <ToggleRow
          key={metric}
          icon={METRIC_ICONS[metric]}
          title={METRIC_FACTS[metric].label}
          value={field.value.includes(metric)}
          onChange={(isOn) => toggle(metric, isOn)}
        />
      ))}
      <ErrorText text={fieldState.error?.message} />
    </>
  );
}

function QuietTime({
  control,
  name,
  label,
}: PartProps & { name: 'quietStart' | 'quietEnd'; label: string }): ReactElement {
  const { field } = useController({ control, name });
  return (
    <TimeField
      label={label}
      value={minutesOfClockTime(field.value)}
      onChange={(minutes) => field.onChange(clockTimeOfMinutes(minutes))}
    />
  );
}
