// The bracelet's side of the protocol. It shares no code with the app's side, which it checks.
import { z } from 'zod';

import type { GenericDevice } from '@/dev/bracelet/device';
import { PACKET_BYTES } from '@/dev/bracelet/link';
import { metricSchema, type MetricValue } from '@/domain/metrics';
import type { Stages } from '@/domain/readings/reading';

const NEWLINE = 0x0a;

const commandSchema = z.discriminatedUnion('cmd', [
  z.object({ cmd: z.literal('time'), ts: z.int(), tz: z.int() }),
  z.object({ cmd: z.literal('history'), since: z.int() }),
  z.object({ cmd: z.literal('measure'), metrics: z.array(metricSchema) }),
]);
export type Command = z.infer<typeof commandSchema>;

export type FrameBody =
  | ({ type: 'reading'; stages?: Stages } & MetricValue)
  | { type: 'battery'; value: number }
  | { type: 'sos' | 'done' };

export interface FrameStamp {
  /** Epoch seconds. */
  ts: number;
  stored?: true;
}

export type Frame = FrameBody & FrameStamp;

export function lineOf(frame: Frame): string {
  return `${JSON.stringify(frame)}\n`;
}

export function sendInPackets(device: GenericDevice, text: string): void {
  const bytes = new TextEncoder().encode(text);
  for (let start = 0; start < bytes.length; start += PACKET_BYTES) {
    device.notify('frames', bytes.slice(start, start + PACKET_BYTES));
  }
}

/** A line that is no command fails the phone's write, so that the mistake is noticed. */
export function onCommand(device: GenericDevice, listener: (command: Command) => void): void {
  const pending: number[] = [];

  function endLine(): void {
    const line = new TextDecoder().decode(Uint8Array.from(pending.splice(0)));
    listener(commandSchema.parse(JSON.parse(line)));
  }

  device.onConnectionChange(() => pending.splice(0));
  device.onWrite(({ characteristic, bytes }) => {
    if (characteristic !== 'commands') throw new Error(`${characteristic} cannot be written`);
    for (const byte of bytes) {
      if (byte === NEWLINE) endLine();
      else pending.push(byte);
    }
  });
}
