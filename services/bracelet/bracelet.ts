import type { Measurement } from '@/domain/bracelet/measurement';
import type { Metric } from '@/domain/metrics';
import type { Day } from '@/domain/time/day';
import type { AccountScope } from '@/services/account/accountScope';
import type { Settings } from '@/services/account/settings';
import type { OwnAlerts } from '@/services/alerts/ownAlerts';
import { onChangeOf, type Store } from '@/services/async/store';
import { waitUntil } from '@/services/async/timers';
import { openBatteryWatch } from '@/services/bracelet/battery';
import {
  CONNECT_LIMIT_MS,
  type Connection,
  createConnection,
} from '@/services/bracelet/connection';
import { inspectDevice } from '@/services/bracelet/inspectDevice';
import { type Intake, openIntake } from '@/services/bracelet/intake';
import { createMeasurer } from '@/services/bracelet/measurer';
import type { NearbyDevice } from '@/services/bracelet/scan';
import { openScheduler, type Scheduler } from '@/services/bracelet/scheduler';
import type { Readings } from '@/services/readings/readings';
import { createRecorder } from '@/services/readings/recorder';
import type { Sos } from '@/services/sos/sos';

export interface Bracelet extends Pick<Intake, 'badLineCount' | 'idle'> {
  connection: Connection;
  scheduler: Scheduler;
  fullDay: Store<Day | undefined>;
  pair(device: Pick<NearbyDevice, 'bleId' | 'name'>): Promise<void>;
  measureNow(metrics: Metric[], onProgress?: (measurement: Measurement) => void): void;
  /** Resolves once a bracelet within reach has handed over what it kept. */
  awaitHistory(): Promise<void>;
}

interface Parts {
  settings: Settings;
  readings: Readings;
  ownAlerts: OwnAlerts;
  sos: Sos;
  isCaughtUp: Store<boolean>;
}

export async function openBracelet(
  scope: AccountScope,
  { settings, readings, ownAlerts, sos, isCaughtUp }: Parts,
): Promise<Bracelet> {
  const { clock, radio, foreground, background, reportError } = scope;
  const recorder = createRecorder(scope, settings, readings, ownAlerts);
  // No frame comes before the connection is refreshed, so `measurer` and `scheduler` exist by then.
  const intake = await openIntake(scope, settings, {
    record: recorder.record,
    onSosPress: sos.onBraceletPress,
    onBattery: await openBatteryWatch(scope, settings, readings.announce),
    answerMeasurement: (value) => measurer.answer(value),
    onLiveFrame: () => void scheduler.measureIfDue(),
  });
  const connection = createConnection(scope, bleIdToConnect, intake.createReceiver);
  const measurer = createMeasurer(clock, connection.state);
  const scheduler = await openScheduler(scope, settings, measurer, ownAlerts);

  function bleIdToConnect(): string | undefined {
    return isCaughtUp.getState() ? settings.state.getState().device?.bleId : undefined;
  }

  // Android lets the service start only from the front, and only with Bluetooth permitted.
  function keepAppAwake(): void {
    const radioState = connection.state.getState().radio;
    const isWanted = radioState === 'ready' || radioState === 'off';
    if (!isWanted) background.allowSleep().catch(reportError);
    else if (foreground.isInFront()) background.stayAwake().catch(reportError);
  }

  scope.onClose(
    onChangeOf(settings.state, bleIdToConnect, connection.refresh),
    isCaughtUp.subscribe(connection.refresh),
    onChangeOf(connection.state, (state) => state.radio, keepAppAwake),
    onChangeOf(connection.state, (state) => state.status, scheduler.measureIfDue),
    foreground.onChange(keepAppAwake),
    () => background.allowSleep().catch(reportError),
  );

  return {
    badLineCount: intake.badLineCount,
    idle: intake.idle,
    connection,
    scheduler,
    fullDay: recorder.fullDay,

    async pair(nearby) {
      await connection.release();
      try {
        await settings.saveDevice({
          ...(await inspectDevice(radio, nearby)),
          pairedAt: clock.now(),
        });
      } finally {
        await connection.resume();
      }
    },

    measureNow(metrics, onProgress) {
      // A fresh attempt finds a bracelet sooner than the standing one.
      const isOffline = connection.state.getState().status === 'offline';
      if (isOffline) void connection.release().then(connection.resume);
      void measurer.measure(metrics, 'manual', onProgress);
    },

    async awaitHistory() {
      const { state } = connection;
      await waitUntil(clock, CONNECT_LIMIT_MS, state, ({ status }) => status !== 'connecting');
      if (state.getState().status === 'connected') await intake.historyEnded();
    },
  };
}
