const SFLOAT_NO_VALUE = [0x07ff, 0x0800, 0x07fe, 0x0802, 0x0801];

export function hasBit(bits: number, bit: number): boolean {
  return (bits & (1 << bit)) !== 0;
}

/** Reads the Bluetooth SIG's little-endian fields in order. Past the end it throws a RangeError. */
export class PacketReader {
  private readonly view: DataView;
  private position = 0;

  constructor(packet: Uint8Array) {
    this.view = new DataView(packet.buffer, packet.byteOffset, packet.byteLength);
  }

  /** Returns where the skipped bytes began. */
  skip(byteCount: number): number {
    const start = this.position;
    this.position += byteCount;
    if (this.position > this.view.byteLength) throw new RangeError('The packet is too short.');
    return start;
  }

  uint8(): number {
    return this.view.getUint8(this.skip(1));
  }

  /** One byte's bits, lowest first. */
  flags(): boolean[] {
    const bits = this.uint8();
    return Array.from({ length: 8 }, (_, bit) => hasBit(bits, bit));
  }

  uint16(): number {
    return this.view.getUint16(this.skip(2), true);
  }

  uint24(): number {
    return this.uint16() + (this.uint8() << 16);
  }

  /** IEEE 11073: a signed 4-bit power of ten above a signed 12-bit mantissa. */
  sfloat(): number | undefined {
    const bits = this.uint16();
    if (SFLOAT_NO_VALUE.includes(bits)) return undefined;
    const exponent = (bits << 16) >> 28;
    const mantissa = (bits << 20) >> 20;
    // Multiplying would turn 97.3 into 97.30000000000001.
    return Number(`${mantissa}e${exponent}`);
  }

  /** The device's local date and time, as if it were UTC. Nothing if it does not know the date. */
  dateTime(): number | undefined {
    const [year, month, day] = [this.uint16(), this.uint8(), this.uint8()];
    const wallClock = Date.UTC(year, month - 1, day, this.uint8(), this.uint8(), this.uint8());
    return year === 0 || month === 0 || day === 0 ? undefined : wallClock;
  }
}
