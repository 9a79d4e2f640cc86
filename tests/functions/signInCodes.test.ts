import { parseSignInLink } from '@/domain/account/credentials';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';
import { mailCode, spendCode } from '@/functions/src/accounts/signInCodes';
import { outcomeOf, repeat } from '@/tests/functions/attempts';
import { admin, clock, server } from '@/tests/functions/testServer';
import { freshEmail } from '@/tests/support/server/logins';
import {
  acceptMailTo,
  newestCode,
  newestSignInLink,
  refuseMailTo,
} from '@/tests/support/server/mailbox';

let email: string;
let code: string;

const request = () => outcomeOf(mailCode(server, email));
const enter = (entered: string) => outcomeOf(spendCode(server, { email, code: entered }));
const guess = () => enter(code === '00000000' ? '11111111' : '00000000');

beforeEach(async () => {
  email = freshEmail();
  await request();
  code = await newestCode(email);
});

test('the mail’s link opens the app with the address and code', async () => {
  expect(parseSignInLink(await newestSignInLink(email))).toEqual({ email, code });
});

test('neither the code nor the address is stored', async () => {
  expect(await admin.pathsMentioning(code, email)).toEqual([]);
});

test('a code works once, even when entered twice at the same moment', async () => {
  const outcomes = await Promise.all([enter(code), enter(code)]);

  expect(outcomes.sort()).toEqual(['codeUsed', 'done']);
});

test('a code does not work for another address', async () => {
  email = freshEmail();

  expect(await enter(code)).toBe('codeWrong');
});

test('a code works until just before 10 minutes', async () => {
  clock.now += 10 * MINUTE_MS - 1;

  expect(await enter(code)).toBe('done');
});

test('a code expires at 10 minutes', async () => {
  clock.now += 10 * MINUTE_MS;

  expect(await enter(code)).toBe('codeExpired');
});

test('the right code works on the fifth try', async () => {
  await repeat(4, guess);

  expect(await enter(code)).toBe('done');
});

test('the right code is refused after five wrong tries', async () => {
  await repeat(5, guess);

  expect(await enter(code)).toBe('tooManyTries');
});

test('a new code ends the one before', async () => {
  await request();

  expect(await enter(code)).toBe('codeWrong');
});

test('an address gets 10 codes in a day and no more', async () => {
  await repeat(8, request);

  expect([await request(), await request()]).toEqual(['done', 'tooManyCodes']);
});

test('an address gets codes again a day later', async () => {
  await repeat(9, request);
  clock.now += DAY_MS;

  expect(await request()).toBe('done');
});

describe('when the mail server is down', () => {
  beforeEach(() => refuseMailTo(email));

  test('the request says so', async () => {
    expect(await request()).toBe('mailDown');
  });

  test('the previous code still works', async () => {
    await request();

    expect(await enter(code)).toBe('done');
  });

  test('the day’s codes are not used up', async () => {
    await repeat(9, request);
    await acceptMailTo(email);

    expect(await request()).toBe('done');
  });
});
