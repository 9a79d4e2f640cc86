import { type NetworkProxy, startProxy } from '@/dev/proxy';
import { TEST_SERVER } from '@/tests/support/phones';

const proxies: NetworkProxy[] = [];

afterAll(() => Promise.all(proxies.map((proxy) => proxy.close())));

/** A phone that is given `server` reaches one of the emulators through `proxy`. */
export async function aFaultyRoute(port: 'authPort' | 'firestorePort' = 'firestorePort') {
  const proxy = await startProxy({ targetPort: TEST_SERVER[port], roundTripMs: 0 });
  proxies.push(proxy);
  return { proxy, server: { ...TEST_SERVER, [port]: proxy.port } };
}
