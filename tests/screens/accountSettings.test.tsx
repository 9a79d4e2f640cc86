import { range } from 'es-toolkit/math/range';

import { ANN, BOB, callForHelp } from '@/tests/support/family';
import { aWearer, onServer, reconnect, type UserPhone } from '@/tests/support/phones';
import { eventually } from '@/tests/support/server/eventually';
import { idTokenByPassword, loginExists } from '@/tests/support/server/logins';
import { showApp, type ShownApp } from '@/tests/support/showApp';

let wearer: UserPhone;
let app: ShownApp;

beforeEach(async () => {
  wearer = await aWearer();
  app = showApp(wearer);
  await app.press('Settings');
});

describe('in SOS Setup, with no network', () => {
  beforeEach(async () => {
    wearer.network.goOffline();
    await app.press('SOS Setup');
  });

  async function addAnn(typedPhone: string) {
    await app.press('Add a contact');
    await app.type('Name', 'Ann');
    await app.type('Phone number', typedPhone);
    await app.press('Save contact');
  }

  async function contactsAfterReconnecting() {
    await reconnect(wearer);
    return onServer(wearer, 'sosContacts');
  }

  test('a number typed with its trunk zero is stored as E.164', async () => {
    await addAnn('+44 (0)20 7946 0123');

    expect(await app.findByText('+44 20 7946 0123')).toBeOnTheScreen();
    expect(await contactsAfterReconnecting()).toMatchObject([ANN]);
  });

  test('a number without a country code is refused with that reason', async () => {
    await addAnn('020 7946 0123');

    expect(await app.findByText(/Start with \+ and the country code/)).toBeOnTheScreen();
  });

  test('a contact’s number can be changed', async () => {
    await wearer.account().settings.saveContact(ANN);

    await app.press('Ann');
    await app.type('Phone number', '+1 (202) 555-0142');
    await app.press('Save contact');
    await app.findByText('Contact saved');

    expect(await contactsAfterReconnecting()).toMatchObject([
      { name: 'Ann', phone: '+12025550142' },
    ]);
  });

  test('a contact can be deleted', async () => {
    await wearer.account().settings.saveContact(ANN);
    await wearer.account().settings.saveContact(BOB);

    await app.press('Ann');
    await app.press('Delete contact');
    await app.press('Delete');

    expect(await contactsAfterReconnecting()).toMatchObject([BOB]);
  });

  test('a fifth contact is the last that can be added', async () => {
    for (const nth of range(4)) {
      await wearer.account().settings.saveContact({ name: 'Bob', phone: `+1202555014${nth}` });
    }

    await addAnn(ANN.phone);

    await app.findByText('+44 20 7946 0123');
    expect(app.queryByText('Add a contact')).toBeNull();
  });

  test('the preview of a new message is what the SOS then sends', async () => {
    const filled = 'Come! 12:00 on 10 Jun (UTC+01:00), no recent reading';
    await wearer.account().settings.saveContact(ANN);

    await app.type('Message', 'Come! {time}, {value}');
    await app.findByText(filled);
    await app.press('Save');
    await app.findByText('Message saved');
    await callForHelp(wearer);

    expect(wearer.sms.opened).toMatchObject([{ message: filled }]);
  });

  test('the toggle lets an out-of-range reading start the countdown', async () => {
    await app.press('SOS for out-of-range readings', 'switch');

    wearer.bracelet.sendReading('spo2', 85);

    expect(await app.findByText(/A reading was outside your limits/)).toBeOnTheScreen();
  });
});

test('distance follows the profile’s units and stride', async () => {
  await app.press('Profile');
  await app.press('Miles', 'radio');
  await app.type('Stride in metres', '0,8');
  await app.press('Save');
  await app.findByText('Profile saved');

  wearer.bracelet.sendReading('steps', 10_000);
  await app.press('Back');
  await app.findByText('Limits');
  await app.press('Back');

  expect(await app.findByLabelText(/^Distance: 4\.97 miles/)).toBeOnTheScreen();
});

test('a new password takes the old one’s place', async () => {
  await app.press('Password');

  await app.type('New password', 'battery staple');
  await app.press('Save password');
  await app.findByText('Password saved');

  await expect(idTokenByPassword(wearer.user)).rejects.toThrow('INVALID_PASSWORD');
  expect(await idTokenByPassword({ ...wearer.user, password: 'battery staple' })).toBeTruthy();
});

test('unpairing lets go of the bracelet and removes its record', async () => {
  await app.press('Unpair');

  await app.press('Unpair bracelet');
  await wearer.settle();

  expect(wearer.bracelet.isConnected()).toBe(false);
  expect(await onServer(wearer, 'devices')).toEqual([]);
});

test('signing out offline first warns of how much is unsent', async () => {
  wearer.network.goOffline();
  wearer.bracelet.sendReading('hr', 72);
  wearer.bracelet.sendReading('spo2', 97);

  await app.press('Sign out');

  expect(await app.findByText(/^2 changes could not be uploaded/)).toBeOnTheScreen();
});

test('signing out returns to Sign in', async () => {
  await app.press('Sign out');

  await app.press('Yes, sign out');

  expect(await app.findByText('Create an account')).toBeOnTheScreen();
});

test('the account is deleted after two questions, and the app returns to Sign in', async () => {
  await app.press('Delete account');

  await app.press('Continue');
  await app.press('Delete for good');

  await eventually('the deletion', async () => !(await loginExists(wearer.user.email)));
  expect(await app.findByText('Create an account')).toBeOnTheScreen();
});
