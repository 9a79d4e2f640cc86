import { z } from 'zod';

import { type Characteristic, CHARACTERISTICS, GATT } from '@/domain/bracelet/gatt';
import { parseJson } from '@/domain/parseJson';
import { SECOND_MS } from '@/domain/time/durations';

// The year 2286. Anything larger is almost surely milliseconds.
const LATEST_SECOND = 1e10;

interface Packet {
  at: number;
  characteristic: Characteristic;
  bytes: Uint8Array;
}

export interface CapturedPacket extends Packet {
  lineNumber: number;
}

const CHARACTERISTIC_NAMES = new Map<string, Characteristic>([
  ['uart', 'frames'],
  [GATT.frames.uuid, 'frames'],
  ...CHARACTERISTICS.filter((name) => GATT[name].uuid.startsWith('0000')).flatMap(
    (name): [string, Characteristic][] => [
      [GATT[name].uuid.slice(4, 8), name],
      [GATT[name].uuid, name],
    ],
  ),
]);

const AT_MESSAGE = '"at" must be the phone’s time in epoch seconds';
const at = z
  .number(AT_MESSAGE)
  .min(0, AT_MESSAGE)
  .max(LATEST_SECOND, AT_MESSAGE)
  .transform((seconds) => Math.round(seconds * SECOND_MS));

const frameLineSchema = z
  .object({
    at,
    frame: z.looseObject({}, '"frame" must be an object'),
    hex: z.never('it has both "frame" and "hex"').optional(),
  })
  .transform(({ at, frame }): Packet => ({
    at,
    characteristic: 'frames',
    bytes: Buffer.from(`${JSON.stringify(frame)}\n`),
  }));

const packetLineSchema = z
  .object({
    at,
    hex: z
      .string('it needs either "frame" or "hex"')
      .overwrite((typed) => typed.replace(/0x|[\s:,-]/gi, ''))
      .regex(/^([0-9a-f]{2})*$/i, '"hex" must be pairs of hexadecimal digits'),
    characteristic: z
      .string('"hex" needs a "characteristic"')
      .transform((typed) => CHARACTERISTIC_NAMES.get(typed.trim().toLowerCase().replace(/^0x/, '')))
      .pipe(
        z.enum(CHARACTERISTICS, '"characteristic" must be uart, or a standard one such as 2a37'),
      ),
  })
  .transform(({ hex, ...packet }): Packet => ({
    ...packet,
    bytes: Buffer.from(hex, 'hex'),
  }));

function parseLine(line: string, lineNumber: number): CapturedPacket {
  const fields = z.looseObject({}).safeParse(parseJson(line)).data;
  if (!fields) throw new Error(`Line ${lineNumber}: it is not a JSON object.`);

  const parsed = ('frame' in fields ? frameLineSchema : packetLineSchema).safeParse(fields);
  if (!parsed.success) throw new Error(`Line ${lineNumber}: ${parsed.error.issues[0]?.message}.`);
  return { ...parsed.data, lineNumber };
}

/** Throws at the first line that cannot be read, naming it and the cause. */
export function parseCapture(text: string): CapturedPacket[] {
  return text
    .split(/\r\n|\r|\n/)
    .flatMap((line, index) => (line.trim() === '' ? [] : parseLine(line.trim(), index + 1)));
}
