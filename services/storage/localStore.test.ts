import { z } from 'zod';

import { createManualClock } from '@/dev/standIns/manualClock';
import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import { createLocalStore } from '@/services/storage/localStore';

function aStore(contents: Record<string, string> = {}) {
  const storage = createMemoryStorage(new Map(Object.entries(contents)));
  const local = createLocalStore({ storage, clock: createManualClock(1000, 'UTC') }, 'walter');
  return {
    storage,
    local,
    openCount: () => local.open('count', z.number(), 0),
    onDisk: () => Object.fromEntries(storage.contents),
  };
}

test('a value takes effect before it is written', async () => {
  const count = await aStore().openCount();

  void count.set(1);

  expect(count.getState()).toBe(1);
});

test('the last of several quick values is the one on disk, with its format', async () => {
  const { openCount, onDisk } = aStore();
  const count = await openCount();

  await Promise.all([count.set(1), count.set(2), count.set(3)]);

  expect(onDisk()).toEqual({ 'walter/count': '{"format":1,"value":3}' });
});

test.each([
  ['cut off', '{"format":1,"va'],
  ['of the wrong shape', '{"format":1,"value":"three"}'],
  ['from a later release', '{"format":99,"value":3}'],
])('a value that is %s is moved aside, and starts over', async (_how, content) => {
  const { openCount, onDisk } = aStore({ 'walter/count': content });

  expect((await openCount()).getState()).toBe(0);
  expect(onDisk()).toEqual({ 'walter/setAside/count/1000': content });
});

test('an unreadable value stays in place while there is no room to move it', async () => {
  const { storage, openCount, onDisk } = aStore({ 'walter/count': '???' });
  storage.setFull(true);

  await openCount();

  expect(onDisk()).toEqual({ 'walter/count': '???' });
});

test('a read that fails is not mistaken for an empty value', async () => {
  const { storage, openCount } = aStore({ 'walter/count': '{"format":1,"value":3}' });
  storage.getItem = () => Promise.reject(new Error('The phone is locked.'));

  await expect(openCount()).rejects.toThrow('The phone is locked.');
});

test('a flush says whether everything is on disk', async () => {
  const { storage, local, openCount } = aStore();
  storage.setFull(true);
  await (await openCount()).set(1);
  expect(await local.flush()).toBe(false);

  storage.setFull(false);

  expect(await local.flush()).toBe(true);
});

test('nothing is written after the store has closed', async () => {
  const { local, openCount, onDisk } = aStore();
  const count = await openCount();
  void count.set(1);

  await local.close();
  await count.set(2);

  expect(onDisk()).toEqual({ 'walter/count': '{"format":1,"value":1}' });
});

const MIXED = {
  'walter/count': 'old',
  'walter/name': 'old',
  'walter/setAside/day': 'unreadable',
  'walter2/count': 'theirs',
};

test('keeping only some values spares what was set aside, and other owners', async () => {
  const { local, onDisk } = aStore(MIXED);

  await local.keepOnly({ count: 1 });

  expect(onDisk()).toEqual({
    'walter/count': '{"format":1,"value":1}',
    'walter/setAside/day': 'unreadable',
    'walter2/count': 'theirs',
  });
});

test('a value to keep stays as it was when there is no room to replace it', async () => {
  const { storage, local, onDisk } = aStore({ 'walter/count': 'old', 'walter/name': 'old' });
  storage.setFull(true);

  await local.keepOnly({ count: 1 });

  expect(onDisk()).toEqual({ 'walter/count': 'old' });
});

test('erasing spares only other owners', async () => {
  const { local, onDisk } = aStore(MIXED);

  await local.erase();

  expect(onDisk()).toEqual({ 'walter2/count': 'theirs' });
});
