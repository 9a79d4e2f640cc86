import { SECOND_MS } from '@/domain/time/durations';
import { usePasswordEnded } from '@/stores/passwordEnded';
import { aFaultyRoute } from '@/tests/support/faultyRoute';
import { aPhone, aWearer, phoneOf } from '@/tests/support/phones';
import { admin } from '@/tests/support/server/admin';
import { freshEmail } from '@/tests/support/server/logins';
import { newestCode, newestSignInLink, waitForMail } from '@/tests/support/server/mailbox';
import { showApp, type ShownApp } from '@/tests/support/showApp';

async function signIn(app: ShownApp, { email, password }: { email: string; password: string }) {
  await app.type('Email', email);
  await app.type('Password', password);
  await app.press('Sign in');
}

async function signUpAsClara(app: ShownApp, email: string) {
  await app.press('Create an account');
  await app.type('Your name', ' Clara ');
  await app.type('Email', email);
  await app.type('Password', 'correct horse');
  await app.press('Create account');
}

async function askForCode(app: ShownApp, email: string) {
  await app.type('Email', email);
  await app.press('Email me a code instead');
  await app.press('Send code');
  await app.findByLabelText('Code');
}

async function enterCode(app: ShownApp, code: string) {
  await app.type('Code', code);
  await app.press('Continue');
}

describe('with a password', () => {
  test('signing up keeps the name and the clean address, and leads to Pair Device', async () => {
    const phone = aPhone();
    const app = showApp(phone);
    const email = freshEmail();

    await signUpAsClara(app, ` ${email.toUpperCase()} `);

    expect(await app.findByText('Pair Device')).toBeOnTheScreen();
    expect(phone.account().settings.state.getState().user).toMatchObject({
      displayName: 'Clara',
      email,
    });
  });

  test('signing in to an account with a bracelet leads to the Dashboard', async () => {
    const { user } = await aWearer();
    const app = showApp(aPhone());

    await signIn(app, user);

    expect(await app.findByText('Hello, Walter')).toBeOnTheScreen();
  });

  test('a wrong password is refused in plain words', async () => {
    const { email } = await admin.createAccount();
    const app = showApp(aPhone());

    await signIn(app, { email, password: 'wrong horse' });

    expect(await app.findByText('Wrong email or password.')).toBeOnTheScreen();
  });

  test('with no network, signing in says that Wristward cannot be reached', async () => {
    const phone = aPhone();
    phone.network.goOffline();
    const app = showApp(phone);

    await signIn(app, await admin.createAccount());

    expect(await app.findByText(/Wristward cannot be reached/)).toBeOnTheScreen();
  });

  test('a silent server times out after 15 s, and Retry then signs in', async () => {
    const { proxy, server } = await aFaultyRoute('authPort');
    const phone = aPhone({ server });
    const app = showApp(phone);
    proxy.goSilent();
    await Promise.all([proxy.nextLoss(), signIn(app, await admin.createAccount())]);
    await app.findByRole('button', { name: 'Sign in', busy: true });

    await phone.clock.advance(15 * SECOND_MS);
    await app.findByText(/taking too long/);
    proxy.recover();
    await app.press('Retry');

    expect(await app.findByText('Pair Device')).toBeOnTheScreen();
  });
});

describe('with an emailed code', () => {
  afterEach(() => usePasswordEnded.setState(false));

  test('a new account is asked its name before Pair Device', async () => {
    const phone = aPhone();
    const app = showApp(phone);
    const email = freshEmail();
    await askForCode(app, email);

    await enterCode(app, await newestCode(email));
    await app.type('Your name', 'Clara');
    await app.press('Continue');

    expect(await app.findByText('Pair Device')).toBeOnTheScreen();
    expect(phone.account().settings.state.getState().user?.displayName).toBe('Clara');
  });

  test('a wrong code is refused in plain words', async () => {
    const app = showApp(aPhone());
    const email = freshEmail();
    await askForCode(app, email);
    const code = await newestCode(email);

    await enterCode(app, code.replace(/\d/, code.startsWith('1') ? '2' : '1'));

    expect(await app.findByText(/That code is not right/)).toBeOnTheScreen();
  });

  test('the mail’s link signs in', async () => {
    const { email } = await admin.createAccount();
    const phone = aPhone();
    const app = showApp(phone);
    await askForCode(app, email);
    await app.press('Back');

    phone.linking.deliverUrl(await newestSignInLink(email));
    await app.findByText('Sign-in link');
    await app.press('Continue');

    expect(await app.findByText('Pair Device')).toBeOnTheScreen();
    expect(app.queryByText('Sign-in link')).toBeNull();
  });

  test('someone else’s link cannot move a signed-in wearer to their account', async () => {
    const phone = await phoneOf(await admin.createAccount());
    const app = showApp(phone);
    const email = freshEmail();
    await phone.run().services.backend.call('requestCode', { email });

    phone.linking.deliverUrl(await newestSignInLink(email));

    expect(await app.findByText(/Sign out first/)).toBeOnTheScreen();
    expect(app.queryByText('Continue')).toBeNull();
  });

  test('an account whose address was never proven is told that its password has ended', async () => {
    const { email } = await admin.createAccount({ isProven: false });
    const app = showApp(aPhone());
    await askForCode(app, email);

    await enterCode(app, await newestCode(email));

    expect(await app.findByText('Your old password has ended')).toBeOnTheScreen();
  });
});

test('a carer invited in capitals signs up, proves her address and can accept at once', async () => {
  const email = freshEmail();
  const wearerApp = showApp(await aWearer());
  await wearerApp.press('WeCare', 'tab');
  await wearerApp.press('My carers', 'radio');
  await wearerApp.type('Their email', ` ${email.toUpperCase()} `);
  await wearerApp.press('Send invitation');
  await wearerApp.findByText('Pending');
  await waitForMail(email, /invited you/);

  const carerApp = showApp(aPhone());
  await signUpAsClara(carerApp, email);
  await carerApp.press('I only follow someone');
  await carerApp.press('Confirm my email');
  await carerApp.press('Send code');
  await enterCode(carerApp, await newestCode(email));
  await carerApp.press('Accept');

  expect(await carerApp.findByRole('button', { name: 'Walter' })).toBeOnTheScreen();
  expect(await wearerApp.findByText('Accepted')).toBeOnTheScreen();
});
