import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { type Measurement, newMeasurement } from '@/domain/bracelet/measurement';
import { ON_DEMAND_METRICS } from '@/domain/metrics';
import { describeMoment } from '@/domain/time/wallClock';
import { type Action, useAction } from '@/hooks/useAction';
import { useClock } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import { useAccount } from '@/hooks/useSession';
import type { ConnectionStatus } from '@/services/bracelet/connection';
import { createScan, type NearbyDevice, type ScanState } from '@/services/bracelet/scan';

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useAccount().bracelet.connection.state, ({ status }) => status);
}

export function useBadLineCount(): number {
  return useStore(useAccount().bracelet.badLineCount);
}

/** Scans for as long as the screen is open, up to 30 s at a time. */
export function useScan(): ScanState & { restart(): void } {
  const services = useServices();
  const [scan] = useState(() => createScan(services));
  useEffect(() => {
    scan.start();
    return scan.stop;
  }, [scan]);
  return { ...useStore(scan.state), restart: scan.start };
}

export function usePair(): Action<NearbyDevice> {
  return useAction(useAccount().bracelet.pair);
}

/** Starts when the screen opens. Values that come after it closes are still saved. */
export function useMeasureNow(): { measurement: Measurement; measureAgain(): void } {
  const { bracelet } = useAccount();
  const [attempt, setAttempt] = useState(0);
  const [measurement, setMeasurement] = useState(newMeasurement(ON_DEMAND_METRICS));

  useEffect(() => bracelet.measureNow(ON_DEMAND_METRICS, setMeasurement), [bracelet, attempt]);
  return { measurement, measureAgain: () => setAttempt(attempt + 1) };
}

export function useScheduledRuns(): { last: string; next: string } {
  const { zone } = useServices().clock;
  const { scheduler } = useAccount().bracelet;
  const lastAt = useStore(scheduler.lastRunAt);

  const next = useClock((now) => {
    const at = scheduler.nextRunAt(now);
    if (at === undefined) return 'Not scheduled';
    return at === now ? 'Due now' : describeMoment(at, zone(at));
  });
  return { last: lastAt === null ? 'None yet' : describeMoment(lastAt, zone(lastAt)), next };
}
