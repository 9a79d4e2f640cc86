import * as fc from 'fast-check';

import type { NetworkProxy } from '@/dev/proxy';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { REQUEST_LIMIT_MS } from '@/services/backend/request';
import {
  aSecondPhone,
  cutShort,
  reopen,
  settleAll,
  signInAgain,
  unsentCount,
} from '@/tests/services/sync/actions';
import { heldOnScreen, heldOnServer } from '@/tests/services/sync/holdings';
import { createRecount, linesOf, type Recount } from '@/tests/services/sync/recount';
import { type Frame, type Move, sequences } from '@/tests/services/sync/sequences';
import { aFaultyRoute } from '@/tests/support/faultyRoute';
import { aWearer, type UserPhone } from '@/tests/support/phones';

// For a deeper search: FAULT_SEQUENCES=300 npm test -- mixedFaults
const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCES ?? 5);
const SEED = Number(process.env.FAULT_SEED ?? 1);

interface Side {
  phone: UserPhone;
  proxy: NetworkProxy;
}
type Act = () => Promise<void>;

async function sendFrames(phone: UserPhone, frames: Frame[]) {
  for (const { metric, value, value2, takenAt } of frames) {
    phone.bracelet.send({ type: 'reading', metric, value, value2, ts: takenAt / SECOND_MS });
  }
  await phone.account().bracelet.idle();
}

/** Notes the action in the recount, and gives what does it on the phone. */
async function prepare(phone: UserPhone, action: Move['action'], recount: Recount): Promise<Act> {
  switch (action.kind) {
    case 'frames':
      action.frames.forEach(recount.save);
      return () => sendFrames(phone, action.frames);
    case 'delete': {
      const { readings } = await heldOnScreen(phone);
      const reading = readings[action.row % readings.length];
      if (reading) recount.remove(reading);
      return async () => reading && phone.account().readings.remove(reading);
    }
    case 'signOut':
      return () => phone.run().session.signOut();
    default:
      return async () => phone.network[action.kind]();
  }
}

async function actDespite(fault: Move['fault'], { phone, proxy }: Side, act: Act) {
  const { readings } = phone.account();

  switch (fault.kind) {
    case 'none':
      return act();
    case 'storageFull':
      phone.run().services.storage.setFull(true);
      await act();
      phone.run().services.storage.setFull(false);
      return phone.clock.advance(10 * SECOND_MS);
    case 'killed': {
      let isDone = false;
      await cutShort(phone, fault.afterWrites, async () => {
        await act();
        isDone = true;
        await readings.flush();
      });
      await reopen(phone);
      // What the app never got to save, the bracelet or the wearer does again.
      return isDone ? undefined : act();
    }
    default: {
      const lost = proxy.nextLoss();
      proxy[fault.kind]();
      await act();
      await Promise.race([lost, readings.flush()]);
      proxy.recover();
      proxy.hangUp();
      return phone.clock.advance(REQUEST_LIMIT_MS);
    }
  }
}

async function play({ action, fault, isAwaited }: Move, side: Side, recount: Recount) {
  const { phone } = side;
  await actDespite(fault, side, await prepare(phone, action, recount));
  if (!(await phone.run().session.account())) await signInAgain(phone);
  if (isAwaited) await phone.account().readings.flush();
}

async function expectRecountEverywhere(phones: UserPhone[], recount: Recount) {
  const expected = recount.lines();
  for (const phone of phones) {
    expect(await unsentCount(phone)).toBe(0);
    expect(linesOf(await heldOnServer(phone))).toEqual(expected);
    expect(linesOf(await heldOnScreen(phone))).toEqual(expected);
    expect([...phone.disk.keys()].filter((key) => key.includes('/setAside/'))).toEqual([]);
  }
}

test(
  'whatever goes wrong on two phones, the server and both screens end up equal to a recount',
  async () => {
    const [firstRoute, secondRoute] = [await aFaultyRoute(), await aFaultyRoute()];

    const property = fc.asyncProperty(sequences, async (moves) => {
      const first = await aWearer({ server: firstRoute.server });
      const second = await aSecondPhone(first, secondRoute.server);
      const sides = {
        first: { phone: first, proxy: firstRoute.proxy },
        second: { phone: second, proxy: secondRoute.proxy },
      };
      const recount = createRecount();
      try {
        for (const move of moves) await play(move, sides[move.on], recount);
        await settleAll(first, second);
        await expectRecountEverywhere([first, second], recount);
      } finally {
        await Promise.all([first.kill(), second.kill()]);
      }
    });

    await fc.assert(property, {
      seed: SEED,
      numRuns: SEQUENCE_COUNT,
      timeout: MINUTE_MS,
      endOnFailure: true,
      unbiased: true,
      includeErrorInReport: true,
    });
  },
  SEQUENCE_COUNT * MINUTE_MS,
);
