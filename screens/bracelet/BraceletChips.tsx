import type { ReactElement } from 'react';

import { Chip, type ChipProps } from '@/components/feedback/Chip';
import { isBatteryLow } from '@/domain/bracelet/device';
import { useConnectionStatus } from '@/hooks/useBracelet';
import type { ConnectionStatus } from '@/services/bracelet/connection';

const CONNECTION_CHIPS: Record<ConnectionStatus, ChipProps> = {
  connected: { label: 'Connected', icon: 'bluetooth', tone: 'normal' },
  connecting: { label: 'Connecting', icon: 'sync', tone: 'accent' },
  offline: { label: 'Offline', icon: 'unlink', tone: 'low' },
};

export function ConnectionChip(): ReactElement {
  return <Chip {...CONNECTION_CHIPS[useConnectionStatus()]} />;
}

export function BatteryChip({ percent }: { percent: number | undefined }): ReactElement | null {
  if (percent === undefined) return null;
  if (isBatteryLow(percent))
    return <Chip tone="low" icon="battery-dead" label={`Battery low, ${percent} %`} />;
  return <Chip tone="supporting" icon="battery-half" label={`Battery ${percent} %`} />;
}
