import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { createSignal } from '@/services/async/signal';

const LOOPBACK = '127.0.0.1';

export interface ProxyOptions {
  targetPort: number;
  roundTripMs: number;
}

/** A slow or failing network in front of a local server. */
export interface NetworkProxy {
  port: number;
  /** Requests still land, but nothing comes back. */
  loseReplies(): void;
  /** Nothing passes either way, and neither end is told. */
  goSilent(): void;
  nextLoss(): Promise<void>;
  /** Traffic passes again, except on connections that have lost some: those stay silent. */
  recover(): void;
  /** Ends the connections that have lost traffic, so that both ends notice. */
  hangUp(): void;
  close(): Promise<void>;
}

type Direction = 'requests' | 'replies';

export async function startProxy({ targetPort, roundTripMs }: ProxyOptions): Promise<NetworkProxy> {
  const sockets = new Set<Socket>();
  const broken = new Set<Socket>();
  const losses = createSignal();
  let lost: Direction[] = [];

  // Node runs timers of equal length in the order they were set.
  function afterTravelling(arrive: () => void): void {
    if (roundTripMs > 0) setTimeout(arrive, roundTripMs / 2);
    else arrive();
  }

  function forward(direction: Direction, from: Socket, to: Socket): void {
    sockets.add(from);
    from.on('data', (bytes) => {
      if (lost.includes(direction)) broken.add(from);
      if (broken.has(from)) losses.emit();
      else afterTravelling(() => to.writable && to.write(bytes));
    });
    from.on('error', () => to.destroy());
    from.on('close', () => {
      sockets.delete(from);
      broken.delete(from);
      afterTravelling(() => to.end());
    });
  }

  const listener = createServer({ noDelay: true }, (client) => {
    const server = connect({ host: LOOPBACK, port: targetPort, noDelay: true });
    forward('requests', client, server);
    forward('replies', server, client);
  });
  await once(listener.listen(0, LOOPBACK), 'listening');

  return {
    port: (listener.address() as AddressInfo).port,
    loseReplies: () => void (lost = ['replies']),
    goSilent: () => void (lost = ['requests', 'replies']),
    nextLoss: () => new Promise((resolve) => losses.on(resolve)),
    recover: () => void (lost = []),
    hangUp: () => broken.forEach((socket) => socket.destroy()),
    async close() {
      sockets.forEach((socket) => socket.destroy());
      await once(listener.close(), 'close');
    },
  };
}
