import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type MeasuredValue,
  type Measurement,
  MEASUREMENT_LIMIT_SECONDS,
  missingMetrics,
  newMeasurement,
  unansweredMetrics,
} from '@/domain/bracelet/measurement';
import type { Metric } from '@/domain/metrics';
import type { Source } from '@/domain/readings/reading';
import { SECOND_MS } from '@/domain/time/durations';
import { onChangeOf, type Store } from '@/services/async/store';
import { waitUntil } from '@/services/async/timers';
import { CONNECT_LIMIT_MS, type ConnectionState } from '@/services/bracelet/connection';
import type { Clock } from '@/services/ports/clock';

type Requester = Exclude<Source, 'continuous'>;

export interface Measurer {
  measure(
    metrics: Metric[],
    requester: Requester,
    onProgress?: (measurement: Measurement) => void,
  ): Promise<Measurement>;
  /** Offers a live, valid value to the measurements under way. Returns who was waiting for it. */
  answer(value: MeasuredValue): Requester | undefined;
}

interface Pending {
  requester: Requester;
  /** Checked beside the timers, which fire late in a suspended app. */
  deadline: number;
  state: StoreApi<Measurement>;
}

export function createMeasurer(clock: Clock, connection: Store<ConnectionState>): Measurer {
  const underWay = new Set<Pending>();

  // Asked again with each value: a device shows that it speaks frames only by sending one.
  function unsupportedAmong(metrics: Metric[]): Metric[] {
    const measurable = connection.getState().conversation?.measurableMetrics() ?? metrics;
    return metrics.filter((metric) => !measurable.includes(metric));
  }

  function ask({ state, deadline }: Pending): void {
    const { conversation } = connection.getState();
    if (!conversation || clock.now() > deadline) return;
    const measurement = state.getState();
    conversation.requestMeasurement(unansweredMetrics(measurement));
    state.setState({ phase: 'measuring', unsupported: unsupportedAmong(measurement.metrics) });
  }

  async function run(pending: Pending): Promise<Measurement> {
    const { state, deadline } = pending;
    underWay.add(pending);
    const stopAsking = onChangeOf(
      connection,
      ({ conversation }) => conversation,
      () => ask(pending),
    );
    ask(pending);

    const wasAsked = await waitUntil(
      clock,
      CONNECT_LIMIT_MS,
      state,
      ({ phase }) => phase === 'measuring',
    );
    if (wasAsked) {
      const isComplete = (measurement: Measurement): boolean =>
        missingMetrics(measurement).length === 0;
      await waitUntil(clock, deadline - clock.now(), state, isComplete);
    }

    stopAsking();
    underWay.delete(pending);
    state.setState({ phase: wasAsked ? 'finished' : 'unreachable' });
    return state.getState();
  }

  return {
    measure(metrics, requester, onProgress) {
      const state = createStore(() => newMeasurement(metrics));
      const deadline = clock.now() + MEASUREMENT_LIMIT_SECONDS * SECOND_MS;
      state.subscribe((measurement) => onProgress?.(measurement));
      onProgress?.(state.getState());
      return run({ requester, deadline, state });
    },

    answer(value) {
      const waiting = [...underWay].filter(
        ({ state, deadline }) =>
          clock.now() <= deadline && unansweredMetrics(state.getState()).includes(value.metric),
      );
      for (const { state } of waiting) {
        state.setState(({ metrics, values }) => ({
          values: [...values, value],
          unsupported: unsupportedAmong(metrics),
        }));
      }
      const requesters = waiting.map(({ requester }) => requester);
      return requesters.includes('manual') ? 'manual' : requesters[0];
    },
  };
}
