import { format } from 'date-fns/format';
import { xor } from 'es-toolkit/array/xor';
import { type ReactElement, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { FAULT_LABELS, FAULTS } from '@/dev/entry/faults';
import type { ControlsProps } from '@/dev/panel/controls';
import { Key, Note, Section } from '@/dev/panel/parts';
import type { Flag } from '@/dev/standIns/flag';
import { METRIC_FACTS, ON_DEMAND_METRICS } from '@/domain/metrics';

export function QuickSends({ controls: { bracelet, emitPushAlert } }: ControlsProps): ReactElement {
  return (
    <Section title="Send">
      <Key label="Heart rate 130" onPress={() => bracelet.sendReading('hr', 130)} />
      <Key label="Heart rate 72" onPress={() => bracelet.sendReading('hr', 72)} />
      <Key label="Bracelet SOS" onPress={bracelet.pressSos} />
      <Key label="Battery 15 %" onPress={() => bracelet.sendBattery(15)} />
      <Key label="Battery 100 %" onPress={() => bracelet.sendBattery(100)} />
      <Key label="Push alert" onPress={emitPushAlert} />
    </Section>
  );
}

export function FaultSwitches({ controls }: ControlsProps): ReactElement {
  return (
    <Section title="Faults">
      {FAULTS.map((fault) => (
        <FaultSwitch key={fault} label={FAULT_LABELS[fault]} flag={controls.faults[fault]} />
      ))}
    </Section>
  );
}

function FaultSwitch({ label, flag }: { label: string; flag: Flag }): ReactElement {
  const isOn = useSyncExternalStore(flag.onChange, flag.get);
  return <Key label={label} isOn={isOn} onPress={() => flag.set(!isOn)} />;
}

export function Withholding({ controls }: ControlsProps): ReactElement {
  const withheld = useStore(controls.withheld);
  return (
    <Section title="Withhold when asked to measure">
      {ON_DEMAND_METRICS.map((metric) => (
        <Key
          key={metric}
          label={METRIC_FACTS[metric].label}
          isOn={withheld.includes(metric)}
          onPress={() => controls.withhold(...xor(withheld, [metric]))}
        />
      ))}
    </Section>
  );
}

export function LogEntries({ controls }: ControlsProps): ReactElement {
  const entries = useStore(controls.log.entries);
  return (
    <Section title="Log">
      {entries.length === 0 && (
        <Note>In a browser, notifications, texts, calls and shared files show up here.</Note>
      )}
      {entries.map(({ id, at, title, text }) => (
        <Note key={id}>{`${format(at, 'HH:mm:ss')} · ${title}\n${text}`}</Note>
      ))}
    </Section>
  );
}
