import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Card } from '@/components/layout/Card';
import { type Remedy, useRemedies } from '@/hooks/useWarnings';
import type { ScanObstacle } from '@/services/bracelet/scan';

const EXPLANATIONS: Record<ScanObstacle, { title: string; text: string; remedy?: Remedy }> = {
  denied: {
    title: 'Bluetooth permission is needed',
    text: 'Wristward uses Bluetooth to find your bracelet and receive its readings. Allow it in Settings, where it may be called Nearby devices or Location.',
    remedy: 'openSettings',
  },
  off: {
    title: 'Bluetooth is off',
    text: 'Turn it on, and the search starts by itself.',
    remedy: 'openBluetoothSettings',
  },
  locationOff: {
    title: 'Location is off',
    text: 'This phone looks for Bluetooth devices only while Location is on. Wristward never reads where you are.',
  },
  unsupported: {
    title: 'This phone cannot pair',
    text: 'It lacks the kind of Bluetooth that bracelets use. You can still follow someone.',
  },
  failed: { title: 'The search did not start', text: 'Wait a moment, then try again.' },
};

interface ScanObstacleCardProps {
  obstacle: ScanObstacle;
  onRetry: () => void;
}

export function ScanObstacleCard({ obstacle, onRetry }: ScanObstacleCardProps): ReactElement {
  const remedies = useRemedies();
  const { title, text, remedy } = EXPLANATIONS[obstacle];

  return (
    <Card wash="low">
      <EmptyState icon="bluetooth" tone="low" title={title} text={text}>
        {remedy ? <Button {...remedies[remedy]} /> : <Button label="Retry" onPress={onRetry} />}
      </EmptyState>
    </Card>
  );
}
