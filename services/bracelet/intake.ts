import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { BraceletFrame, ReadingFrame } from '@/domain/bracelet/frames';
import type { MeasuredValue } from '@/domain/bracelet/measurement';
import { believableTime, HISTORY_REACH_MS, sampleOf } from '@/domain/bracelet/sample';
import { createStreamThinner } from '@/domain/bracelet/streamThinner';
import type { Sample } from '@/domain/readings/filing';
import type { Source } from '@/domain/readings/reading';
import { statusOf, thresholdFor } from '@/domain/readings/threshold';
import { MINUTE_MS } from '@/domain/time/durations';
import type { AccountScope } from '@/services/account/accountScope';
import type { Settings } from '@/services/account/settings';
import type { Store } from '@/services/async/store';
import { waitUntil } from '@/services/async/timers';
import type { Receiver } from '@/services/bracelet/conversation';

const HISTORY_LIMIT_MS = MINUTE_MS;

/** Who deals with each kind of frame. */
export interface Destinations {
  answerMeasurement(value: MeasuredValue): Source | undefined;
  record(sample: Sample): Promise<void>;
  onSosPress(frame: BraceletFrame): void;
  onBattery(percent: number): void;
  onLiveFrame(): void;
}

export interface Intake {
  /** Since the app started. */
  badLineCount: Store<number>;
  createReceiver(): Receiver;
  /** Resolves once every reading received so far has been dealt with. */
  idle(): Promise<void>;
  /** Resolves once the newest connection has brought its history, or is taken to have none. */
  historyEnded(): Promise<unknown>;
}

export async function openIntake(
  { userId, clock, local, reportError }: AccountScope,
  settings: Settings,
  destinations: Destinations,
): Promise<Intake> {
  const historyThrough = await local.open('historyThrough', z.number(), 0);
  const badLineCount = createStore(() => 0);
  const thinStream = createStreamThinner();
  let lastSave: Promise<void> | undefined;
  let saving = Promise.resolve();
  let failedSaves = 0;
  let history: Promise<unknown> = Promise.resolve();

  function save(sample: Sample): void {
    const saved = destinations.record(sample);
    // Samples saved together share one promise, and its failure must count once.
    if (saved === lastSave) return;
    lastSave = saved;
    saving = saved.catch((error: unknown) => {
      failedSaves += 1;
      reportError(error);
    });
  }

  function takeReading(frame: ReadingFrame, isStreamed: boolean): void {
    const sample = sampleOf(frame, clock.now(), clock.zone);
    if (!sample) return;
    const threshold = thresholdFor(userId, sample.metric, settings.state.getState().thresholds);
    const value = { ...sample, status: statusOf(sample.value, threshold) };

    const requester = frame.stored ? undefined : destinations.answerMeasurement(value);
    const keptAt = isStreamed ? thinStream(value) : sample.takenAt;
    // A requested value is saved even if the stream would drop it.
    if (keptAt === undefined && !requester) return;
    save({ ...sample, takenAt: keptAt ?? sample.takenAt, source: requester ?? sample.source });
  }

  // Until the history is safely on disk, the next connection has to ask for it again.
  async function finishHistory(done: BraceletFrame, failedSavesBefore: number): Promise<void> {
    const now = clock.now();
    const through = believableTime(done, now);
    await saving;
    const isSafe = (await local.flush()) && failedSaves === failedSavesBefore;
    if (through !== undefined && isSafe) await historyThrough.set(Math.min(through, now));
  }

  function createReceiver(): Receiver {
    const failedSavesBefore = failedSaves;
    const pairedAt = settings.state.getState().device?.pairedAt ?? 0;
    const isHistoryDone = createStore(() => false);
    history = waitUntil(clock, HISTORY_LIMIT_MS, isHistoryDone, Boolean);
    return {
      historySince: Math.max(historyThrough.getState(), pairedAt, clock.now() - HISTORY_REACH_MS),
      onBadLine: () => badLineCount.setState((count) => count + 1),
      onFrame(frame, { isStreamed }) {
        if (frame.type === 'reading') takeReading(frame, isStreamed);
        if (frame.type === 'sos') destinations.onSosPress(frame);
        if (frame.type === 'done') {
          finishHistory(frame, failedSavesBefore).catch(reportError);
          isHistoryDone.setState(true);
        }
        if (frame.stored) return;
        if (frame.type === 'battery') destinations.onBattery(Math.round(frame.value));
        destinations.onLiveFrame();
      },
    };
  }

  return { badLineCount, createReceiver, idle: () => saving, historyEnded: () => history };
}
