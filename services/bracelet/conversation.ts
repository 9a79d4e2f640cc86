import {
  type BraceletFrame,
  type Command,
  createFrameReader,
  encodeCommand,
} from '@/domain/bracelet/frames';
import type { Characteristic } from '@/domain/bracelet/gatt';
import { decodeStandardPacket, STANDARD } from '@/domain/bracelet/standardPackets';
import { type Metric, ON_DEMAND_METRICS } from '@/domain/metrics';
import { SECOND_MS } from '@/domain/time/durations';
import { createSerial } from '@/services/async/serial';
import type { Clock } from '@/services/ports/clock';
import type { Link } from '@/services/ports/radio';

/** Where one connection's frames go. */
export interface Receiver {
  historySince: number;
  onFrame(frame: BraceletFrame, options: { isStreamed: boolean }): void;
  onBadLine(): void;
}

export interface Conversation {
  measurableMetrics(): Metric[];
  /** Values arrive as frames, and some may never come. */
  requestMeasurement(metrics: Metric[]): void;
}

/** Speaks frames over the UART, or the standard services to a device that sends none. */
export function startConversation(link: Link, clock: Clock, receiver: Receiver): Conversation {
  const has = (characteristic: Characteristic): boolean =>
    link.characteristics.includes(characteristic);
  const standardMetrics = link.characteristics.flatMap((name) => STANDARD[name]?.metrics ?? []);
  const inTurn = createSerial();
  let speaksFrames = false;

  function onUartFrame(frame: BraceletFrame): void {
    speaksFrames = true;
    receiver.onFrame(frame, { isStreamed: false });
  }

  function onStandardPacket(characteristic: Characteristic, packet: Uint8Array): void {
    if (speaksFrames && characteristic !== 'battery') return;
    const isStreamed = STANDARD[characteristic]?.delivery === 'stream';
    for (const frame of decodeStandardPacket(characteristic, packet, clock.now(), clock.zone)) {
      receiver.onFrame(frame, { isStreamed });
    }
  }

  async function read(characteristic: Characteristic): Promise<void> {
    if (has(characteristic)) onStandardPacket(characteristic, await link.read(characteristic));
  }

  async function send(command: Command): Promise<void> {
    if (!has('commands')) return;
    const bytes = encodeCommand(command);
    for (let start = 0; start < bytes.length; start += link.maxWriteBytes) {
      await link.write('commands', bytes.subarray(start, start + link.maxWriteBytes));
    }
  }

  // A device may refuse any one request and still work. If the link has gone,
  // the next connection asks again.
  function ask(...requests: (() => Promise<void>)[]): void {
    void Promise.allSettled(requests.map(inTurn));
  }

  if (has('frames')) link.subscribe('frames', createFrameReader(onUartFrame, receiver.onBadLine));
  for (const characteristic of link.characteristics) {
    const delivery = STANDARD[characteristic]?.delivery;
    if (delivery !== 'stream' && delivery !== 'notify') continue;
    link.subscribe(characteristic, (packet) => onStandardPacket(characteristic, packet));
  }

  const now = clock.now();
  ask(
    () => send({ cmd: 'time', ts: Math.floor(now / SECOND_MS), tz: clock.zone(now) }),
    () => send({ cmd: 'history', since: Math.ceil(receiver.historySince / SECOND_MS) }),
    () => read('battery'),
  );

  return {
    measurableMetrics: () =>
      speaksFrames || standardMetrics.length === 0 ? ON_DEMAND_METRICS : standardMetrics,
    requestMeasurement(metrics) {
      ask(() => send({ cmd: 'measure', metrics }));
      if (metrics.includes('uv')) ask(() => read('uv'));
    },
  };
}
