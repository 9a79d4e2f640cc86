import { type ReactElement, useState } from 'react';
import { z } from 'zod';

import type { ControlsProps } from '@/dev/panel/controls';
import { Key, Note, NumberBox, Section } from '@/dev/panel/parts';
import { type Metric, METRIC_FACTS, METRICS } from '@/domain/metrics';
import { typedNumberSchema } from '@/domain/typedNumber';

const SECOND_VALUES: Partial<Record<Metric, string>> = { bp: 'Diastolic', sleep: 'Minutes asleep' };

// Values outside the valid range are let through, to stand for sensor errors.
const valuesSchema = z.tuple([
  typedNumberSchema.pipe(z.number('Enter a value.')),
  typedNumberSchema,
]);

export function AnyValue({ controls }: ControlsProps): ReactElement {
  const [metric, setMetric] = useState<Metric>('hr');
  const [first, setFirst] = useState('');
  const [second, setSecond] = useState('');
  const [error, setError] = useState<string>();
  const secondLabel = SECOND_VALUES[metric];

  function send(): void {
    const values = valuesSchema.safeParse([first, secondLabel ? second : '']);
    setError(values.error?.issues[0]?.message);
    if (values.success) controls.bracelet.sendReading(metric, ...values.data);
  }

  return (
    <>
      <Section title="Choose any metric">
        {METRICS.map((each) => (
          <Key
            key={each}
            label={METRIC_FACTS[each].label}
            isOn={each === metric}
            onPress={() => setMetric(each)}
          />
        ))}
      </Section>
      <Section title={`Send any ${METRIC_FACTS[metric].noun}`}>
        <NumberBox label="Value" value={first} onChangeText={setFirst} />
        {secondLabel ? (
          <NumberBox label={secondLabel} value={second} onChangeText={setSecond} />
        ) : null}
        <Key label="Send" onPress={send} />
        {error ? <Note>{error}</Note> : null}
      </Section>
    </>
  );
}
