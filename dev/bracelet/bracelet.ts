import { createGenericDevice, type GenericDevice } from '@/dev/bracelet/device';
import { createFrameMemory, type MemoryControls } from '@/dev/bracelet/frameMemory';
import { createSensors, type SensorControls } from '@/dev/bracelet/sensors';
import { type Command, type FrameBody, type FrameStamp, onCommand } from '@/dev/bracelet/uart';
import type { Metric } from '@/domain/metrics';
import { SECOND_MS } from '@/domain/time/durations';
import type { Clock } from '@/services/ports/clock';

export const BRACELET = {
  bleId: 'simulated-bracelet',
  name: 'Wristward Band',
  firmware: '2.4.1',
  batteryPercent: 81,
};

/** Without a `ts`, a frame is stamped with the present time. */
export type FrameToSend = FrameBody & Partial<FrameStamp>;
export type ReceivedCommand = Command & { receivedAt: number };

export interface SimulatedBracelet extends GenericDevice, SensorControls, MemoryControls {
  commands: ReceivedCommand[];
  /** Sends a frame if the phone is connected, and otherwise keeps it for `history`. */
  send(frame: FrameToSend): void;
  sendReading(metric: Metric, value: number, value2?: number): void;
  /** Also changes what the battery service reads. */
  sendBattery(percent: number): void;
  pressSos(): void;
  /** Keeps a frame for `history` without sending it. */
  keep(frame: FrameToSend): void;
}

export function createSimulatedBracelet(clock: Clock): SimulatedBracelet {
  const device = createGenericDevice({
    bleId: BRACELET.bleId,
    name: BRACELET.name,
    rssi: -52,
    characteristics: ['commands', 'frames', 'battery', 'firmware'],
  });
  const commands: ReceivedCommand[] = [];
  const memory = createFrameMemory(device);
  const { measure, ...sensorControls } = createSensors(clock, (value) =>
    send({ type: 'reading', ...value }),
  );

  function nowTs(): number {
    return Math.floor(clock.now() / SECOND_MS);
  }

  function send(frame: FrameToSend): void {
    memory.sendOrKeep({ ...frame, ts: frame.ts ?? nowTs() });
  }

  device.setValue('firmware', new TextEncoder().encode(BRACELET.firmware));
  device.setValue('battery', Uint8Array.of(BRACELET.batteryPercent));
  onCommand(device, (command) => {
    commands.push({ ...command, receivedAt: clock.now() });
    if (command.cmd === 'measure') command.metrics.forEach(measure);
    if (command.cmd === 'history') memory.transfer(command.since, nowTs());
  });

  return {
    ...device,
    ...sensorControls,
    ignoreHistory: memory.ignoreHistory,
    dropLinkAfterFrames: memory.dropLinkAfterFrames,
    commands,
    send,
    sendReading: (metric, value, value2) => send({ type: 'reading', metric, value, value2 }),
    sendBattery(percent) {
      device.setValue('battery', Uint8Array.of(percent));
      send({ type: 'battery', value: percent });
    },
    pressSos: () => send({ type: 'sos' }),
    keep: (frame) => memory.keep({ ...frame, ts: frame.ts ?? nowTs() }),
  };
}
