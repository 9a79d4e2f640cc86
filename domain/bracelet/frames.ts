import { z } from 'zod';

import { type Metric, metricSchema } from '@/domain/metrics';
import { parseJson } from '@/domain/parseJson';
import { stagesSchema } from '@/domain/readings/reading';

const MAX_LINE_BYTES = 512;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;

// A faulty detail must not cost the frame itself, least of all an SOS.
const timed = z.object({
  /** UTC seconds by the bracelet's clock. */
  ts: z.number().optional().catch(undefined),
  /** Kept while the phone was away, and sent as history. */
  stored: z.boolean().optional().catch(undefined),
});

const readingFrameSchema = timed.extend({
  type: z.literal('reading'),
  metric: metricSchema,
  value: z.number(),
  value2: z.number().optional().catch(undefined),
  stages: stagesSchema.optional().catch(undefined),
});
export type ReadingFrame = z.infer<typeof readingFrameSchema>;

const frameSchema = z.discriminatedUnion('type', [
  readingFrameSchema,
  timed.extend({ type: z.literal('battery'), value: z.number().min(0).max(100) }),
  timed.extend({ type: z.literal(['sos', 'done']) }),
]);
export type BraceletFrame = z.infer<typeof frameSchema>;

const unknownTypeSchema = z.object({
  type: z.string().refine((type) => !['reading', 'battery', 'sos', 'done'].includes(type)),
});

export type Command =
  | { cmd: 'time'; ts: number; tz: number }
  | { cmd: 'history'; since: number }
  | { cmd: 'measure'; metrics: Metric[] };

export function encodeCommand(command: Command): Uint8Array {
  return new TextEncoder().encode(`${JSON.stringify(command)}\n`);
}

/** Takes one connection's packets, which split and join lines anywhere. */
export function createFrameReader(
  onFrame: (frame: BraceletFrame) => void,
  onBadLine: () => void,
): (packet: Uint8Array) => void {
  const decoder = new TextDecoder();
  // One more byte, for the carriage return that may end a line.
  const line = new Uint8Array(MAX_LINE_BYTES + 1);
  let length = 0;

  function readLine(text: string): void {
    if (text.trim() === '') return;
    const json = parseJson(text);
    const frame = frameSchema.safeParse(json);
    if (frame.success) onFrame(frame.data);
    else if (!unknownTypeSchema.safeParse(json).success) onBadLine();
  }

  function endLine(): void {
    const lineLength = line[length - 1] === CARRIAGE_RETURN ? length - 1 : length;
    length = 0;
    if (lineLength > MAX_LINE_BYTES) onBadLine();
    else readLine(decoder.decode(line.subarray(0, lineLength)));
  }

  return (packet) => {
    for (const byte of packet) {
      if (byte === LINE_FEED) endLine();
      else {
        if (length < line.length) line[length] = byte;
        length += 1;
      }
    }
  };
}
