import { partition } from 'es-toolkit/array/partition';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Loading } from '@/components/feedback/Loading';
import { LoadingCard } from '@/components/feedback/LoadingCard';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { usePair } from '@/hooks/useBracelet';
import type { NearbyDevice } from '@/services/bracelet/scan';

const SIGNALS = { strong: 'Strong signal', fair: 'Fair signal', weak: 'Weak signal' };

interface NearbyDevicesProps {
  devices: NearbyDevice[];
  isScanning: boolean;
  onRetry: () => void;
  onPaired: () => void;
}

export function NearbyDevices({
  devices,
  isScanning,
  onRetry,
  onPaired,
}: NearbyDevicesProps): ReactElement {
  const pair = usePair();
  const [areOthersShown, setAreOthersShown] = useState(false);
  const [bracelets, others] = partition(devices, (device) => device.isBracelet);

  function rowOf(device: NearbyDevice): ReactElement {
    return (
      <ListRow
        key={device.bleId}
        icon={device.isBracelet ? 'watch-outline' : 'bluetooth'}
        title={device.name ?? 'Unnamed bracelet'}
        detail={SIGNALS[device.signal]}
        onPress={() => pair.run(device, onPaired)}
      />
    );
  }

  if (pair.isBusy) {
    return <LoadingCard label="Connecting" />;
  }

  return (
    <>
      {pair.failure && <Notice tone="high" text={pair.failure.message} />}
      <Card wash="accent" label="Nearby bracelets" icon="bluetooth">
        {bracelets.map(rowOf)}
        {isScanning && <Loading label="Looking for bracelets" />}
        {!isScanning && bracelets.length > 0 && (
          <Button variant="plain" label="Search again" onPress={onRetry} />
        )}
        {!isScanning && bracelets.length === 0 && (
          <EmptyState
            icon="watch-outline"
            title="No bracelet found"
            text="Check that it is charged, and not connected to another phone."
          >
            <Button label="Retry" onPress={onRetry} />
          </EmptyState>
        )}
        {others.length > 0 && !areOthersShown && (
          <Button
            variant="plain"
            label="Show other devices"
            onPress={() => setAreOthersShown(true)}
          />
        )}
      </Card>
      {areOthersShown && others.length > 0 && (
        <Card label="Other devices">{others.map(rowOf)}</Card>
      )}
    </>
  );
}
