import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { type NetworkProxy, startProxy } from '@/dev/proxy';

let heard = '';
let proxy: NetworkProxy;

const echo = createServer((socket) =>
  socket.on('data', (bytes) => {
    heard += bytes;
    socket.write(bytes);
  }),
);

beforeEach(async () => {
  heard = '';
  await once(echo.listen(0, '127.0.0.1'), 'listening');
  proxy = await startProxy({ targetPort: (echo.address() as AddressInfo).port, roundTripMs: 4 });
});

afterEach(async () => {
  await proxy.close();
  await once(echo.close(), 'close');
});

function say(words: string): Socket {
  const socket = connect(proxy.port, '127.0.0.1').setEncoding('utf8');
  socket.write(words);
  return socket;
}

async function answerTo(words: string) {
  const [answer] = await once(say(words), 'data');
  return answer;
}

test('a request and its reply pass through', async () => {
  expect(await answerTo('hello')).toBe('hello');
});

test('a request lands although its reply is lost', async () => {
  proxy.loseReplies();

  const socket = say('hello');
  await proxy.nextLoss();
  proxy.hangUp();
  await once(socket.resume(), 'close');

  expect(heard).toBe('hello');
  expect(socket.bytesRead).toBe(0);
});

test('what is said during a silence never arrives', async () => {
  proxy.goSilent();
  say('lost');
  await proxy.nextLoss();

  proxy.recover();
  await answerTo('hello');

  expect(heard).toBe('hello');
});
