import type { BraceletFrame } from '@/domain/bracelet/frames';
import type { Characteristic } from '@/domain/bracelet/gatt';
import { hasBit, PacketReader } from '@/domain/bracelet/packetReader';
import type { Metric } from '@/domain/metrics';
import { SECOND_MS } from '@/domain/time/durations';
import { momentOfWallClock, type Zone } from '@/domain/time/wallClock';

const MMHG_PER_KPA = 7.50062;
// The status bits with which an oximeter doubts its own values. Others appear on good ones.
const DOUBTFUL_MEASUREMENT_BITS = [6, 10, 11, 12, 13, 14, 15];
const DOUBTFUL_SENSOR_BITS = [1, 3, 7, 11, 13, 14, 15];

/** Turns a device's local date and time into a moment. */
type ToMoment = (wallClock: number) => number;
type Details = Pick<BraceletFrame, 'ts' | 'stored'> & { value2?: number };

function reading(metric: Metric, value: number | undefined, details?: Details): BraceletFrame[] {
  return value === undefined ? [] : [{ type: 'reading', metric, value, ...details }];
}

/** A dated packet comes from the device's memory. An undated one is live. */
function dated(wallClock: number | undefined, toMoment: ToMoment): Details {
  if (wallClock === undefined) return {};
  return { ts: toMoment(wallClock) / SECOND_MS, stored: true };
}

function heartRate(packet: PacketReader): BraceletFrame[] {
  const [isWide, isOnSkin, sensesSkin] = packet.flags();
  const bpm = isWide ? packet.uint16() : packet.uint8();
  return sensesSkin && !isOnSkin ? [] : reading('hr', bpm);
}

function bloodPressure(packet: PacketReader, toMoment: ToMoment): BraceletFrame[] {
  const [isKpa, hasDate, hasPulse] = packet.flags();
  const [systolic, diastolic] = [packet.sfloat(), packet.sfloat()].map((pressure) =>
    isKpa && pressure !== undefined ? Math.round(pressure * MMHG_PER_KPA) : pressure,
  );
  packet.skip(2); // Mean arterial pressure.
  const when = dated(hasDate ? packet.dateTime() : undefined, toMoment);
  const pulse = hasPulse ? packet.sfloat() : undefined;
  return [
    ...reading('bp', systolic, { ...when, value2: diastolic }),
    ...reading('hr', pulse, when),
  ];
}

function isDoubtful(packet: PacketReader, hasStatus?: boolean, hasSensorStatus?: boolean): boolean {
  const measurement = hasStatus ? packet.uint16() : 0;
  const sensor = hasSensorStatus ? packet.uint24() : 0;
  return (
    DOUBTFUL_MEASUREMENT_BITS.some((bit) => hasBit(measurement, bit)) ||
    DOUBTFUL_SENSOR_BITS.some((bit) => hasBit(sensor, bit))
  );
}

function oximeterSpot(packet: PacketReader, toMoment: ToMoment): BraceletFrame[] {
  const [hasDate, hasStatus, hasSensorStatus, , isClockUnset] = packet.flags();
  const [spo2, pulse] = [packet.sfloat(), packet.sfloat()];
  const wallClock = hasDate ? packet.dateTime() : undefined;
  if (isDoubtful(packet, hasStatus, hasSensorStatus)) return [];
  const when = dated(isClockUnset ? undefined : wallClock, toMoment);
  return [...reading('spo2', spo2, when), ...reading('hr', pulse, when)];
}

function oximeterStream(packet: PacketReader): BraceletFrame[] {
  const [hasFastPair, hasSlowPair, hasStatus, hasSensorStatus] = packet.flags();
  const [spo2, pulse] = [packet.sfloat(), packet.sfloat()];
  // The same pair again, averaged over a shorter and a longer time.
  if (hasFastPair) packet.skip(4);
  if (hasSlowPair) packet.skip(4);
  if (isDoubtful(packet, hasStatus, hasSensorStatus)) return [];
  return [...reading('spo2', spo2), ...reading('hr', pulse)];
}

function uv(packet: PacketReader): BraceletFrame[] {
  return reading('uv', packet.uint8());
}

function battery(packet: PacketReader): BraceletFrame[] {
  const value = packet.uint8();
  return value <= 100 ? [{ type: 'battery', value }] : [];
}

interface StandardCharacteristic {
  decode(packet: PacketReader, toMoment: ToMoment): BraceletFrame[];
  metrics: Metric[];
  /** A `stream` sends about once a second, a `notify` when it has something, a `read` never. */
  delivery: 'stream' | 'notify' | 'read';
}

export const STANDARD: Partial<Record<Characteristic, StandardCharacteristic>> = {
  heartRate: { decode: heartRate, metrics: ['hr'], delivery: 'stream' },
  bloodPressure: { decode: bloodPressure, metrics: ['bp', 'hr'], delivery: 'notify' },
  oximeterSpot: { decode: oximeterSpot, metrics: ['spo2', 'hr'], delivery: 'notify' },
  oximeterStream: { decode: oximeterStream, metrics: ['spo2', 'hr'], delivery: 'stream' },
  uv: { decode: uv, metrics: ['uv'], delivery: 'read' },
  battery: { decode: battery, metrics: [], delivery: 'notify' },
};

/** A packet that is too short for the fields it announces gives no frames. */
export function decodeStandardPacket(
  characteristic: Characteristic,
  packet: Uint8Array,
  now: number,
  zone: Zone,
): BraceletFrame[] {
  const toMoment: ToMoment = (wallClock) => momentOfWallClock(wallClock, zone, now);
  try {
    return STANDARD[characteristic]?.decode(new PacketReader(packet), toMoment) ?? [];
  } catch (error) {
    if (error instanceof RangeError) return [];
    throw error;
  }
}
