import { sortBy } from 'es-toolkit/array/sortBy';

import type { GenericDevice } from '@/dev/bracelet/device';
import { type Frame, lineOf, sendInPackets } from '@/dev/bracelet/uart';

export interface MemoryControls {
  /** Acts as a simpler bracelet, which never answers `history` and so holds nothing back. */
  ignoreHistory(): void;
  /** The next transfer sends this many whole frames and half of another, then drops the link. */
  dropLinkAfterFrames(count: number): void;
}

/** Decides which frames go out now, and keeps the others for the next history transfer. */
export interface FrameMemory extends MemoryControls {
  sendOrKeep(frame: Frame): void;
  keep(frame: Frame): void;
  transfer(sinceTs: number, nowTs: number): void;
}

function isCounter(frame: Frame): boolean {
  return frame.type === 'reading' && (frame.metric === 'steps' || frame.metric === 'kcal');
}

export function createFrameMemory(device: GenericDevice): FrameMemory {
  const kept: Frame[] = [];
  const heldBack: Frame[] = [];
  let answersHistory = true;
  let isHistorySent = false;
  let framesBeforeDrop = Infinity;

  device.onConnectionChange(() => {
    isHistorySent = false;
    kept.push(...heldBack.splice(0));
  });

  function sendOrKeep(frame: Frame): void {
    if (!device.isConnected()) kept.push(frame);
    // A running total must not overtake the older totals in the history.
    else if (isCounter(frame) && answersHistory && !isHistorySent) heldBack.push(frame);
    else sendInPackets(device, lineOf(frame));
  }

  function breakOffIn(line: string): void {
    framesBeforeDrop = Infinity;
    sendInPackets(device, line.slice(0, line.length / 2));
    device.dropLink();
  }

  return {
    sendOrKeep,
    keep: (frame) => void kept.push(frame),
    transfer(sinceTs, nowTs) {
      if (!answersHistory) return;
      const lines = sortBy(kept, ['ts'])
        .filter(({ ts }) => ts >= sinceTs)
        .map((frame) => lineOf({ ...frame, stored: true }))
        .concat(lineOf({ type: 'done', ts: nowTs }));
      for (const [index, line] of lines.entries()) {
        if (index === framesBeforeDrop) return breakOffIn(line);
        sendInPackets(device, line);
      }
      isHistorySent = true;
      heldBack.splice(0).forEach(sendOrKeep);
    },
    ignoreHistory() {
      answersHistory = false;
    },
    dropLinkAfterFrames(count) {
      framesBeforeDrop = count;
    },
  };
}
