import { fireEvent } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { ANN, BOB, callForHelp, notificationOn, sosEventsOn } from '@/tests/support/family';
import { aCarerOf, aWearer, onServer, phoneOf, type UserPhone } from '@/tests/support/phones';
import { showApp } from '@/tests/support/showApp';

let wearer: UserPhone;

beforeEach(async () => {
  wearer = await aWearer();
  await wearer.account().settings.saveContact(ANN);
  await wearer.account().settings.saveContact(BOB);
});

describe('with no network', () => {
  beforeEach(() => wearer.network.goOffline());

  test('a call that the phone cannot make is explained', async () => {
    wearer.linking.setCanCall(false);
    await callForHelp(wearer);
    const app = showApp(wearer);

    await app.press('Call Ann');

    expect(await app.findByText('This phone could not start the call.')).toBeOnTheScreen();
  });

  test('a short tap on SOS explains the button and starts nothing', async () => {
    const app = showApp(wearer);

    await app.press('SOS');

    expect(await app.findByText('Press and hold SOS to call for help')).toBeOnTheScreen();
    expect(sosEventsOn(wearer)).toEqual([]);
  });

  test('a screen reader’s action starts the countdown', async () => {
    const app = showApp(wearer);
    const button = await app.findByRole('button', { name: 'SOS' });

    fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

    expect(await app.findByText('Calling for help')).toBeOnTheScreen();
  });

  test('the countdown covers any screen and its open dialog, until it is cancelled', async () => {
    const app = showApp(wearer);
    await app.press('Settings');
    await app.press('Unpair');
    await app.findByText('Unpair this bracelet?');

    wearer.bracelet.pressSos();

    await app.findByText('Calling for help');
    expect(app.queryByText('Limits')).toBeNull();
    expect(app.queryByText('Unpair this bracelet?', { includeHiddenElements: true })).toBeNull();
    await app.press('Cancel');
    expect(await app.findByText('Unpair this bracelet?')).toBeOnTheScreen();
  });

  test('after one composer with both contacts, each can be texted alone', async () => {
    await callForHelp(wearer);
    const app = showApp(wearer);

    await app.press('Text Ann');
    await app.press('Text Bob');

    const recipients = wearer.sms.opened.map(({ phones }) => phones);
    expect(recipients).toEqual([[ANN.phone, BOB.phone], [ANN.phone], [BOB.phone]]);
  });

  test('with SMS unavailable, the screen says so and each contact can be called', async () => {
    wearer.sms.setBehaviour('unavailable');
    await callForHelp(wearer);
    const app = showApp(wearer);

    await app.press('Call Ann');
    await app.press('Call Bob');

    expect(app.getByText('No text was sent')).toBeOnTheScreen();
    expect(wearer.linking.opened).toEqual([`tel:${ANN.phone}`, `tel:${BOB.phone}`]);
  });

  test('the screen says it is waiting, and that carers were told only on reconnecting', async () => {
    await aCarerOf(wearer);
    await callForHelp(wearer);
    const app = showApp(wearer);
    await app.findByText('Waiting for a connection');

    wearer.network.goOnline();

    expect(await app.findByText('Your carers have been told')).toBeOnTheScreen();
  });
});

test('a carer who opens the SOS notification can tell the wearer that she is on it', async () => {
  const carer = await aCarerOf(wearer);
  await callForHelp(wearer);
  await carer.notifier.press((await notificationOn(carer, /needs help/)).id, 'open');

  await showApp(carer).press('I’m on it');

  expect(await showApp(wearer).findByText('Clara is on it')).toBeOnTheScreen();
});

test('the wearer’s "I’m OK" ends the SOS on the carer’s screen', async () => {
  const carerApp = showApp(await aCarerOf(wearer));
  await callForHelp(wearer);
  await carerApp.press('Open SOS');
  await carerApp.findByText('Walter needs help');

  await showApp(wearer).press('I’m OK');

  expect(await carerApp.findByText('Walter is OK')).toBeOnTheScreen();
});

test('if the phone dies in the countdown, the wearer can say "I’m OK" on another', async () => {
  wearer.account().sos.startManually();
  await wearer.settle();
  await wearer.kill();
  const second = await phoneOf(wearer.user, { startAt: wearer.clock.now() + MINUTE_MS });
  const app = showApp(second);

  await app.press('Open SOS');
  await app.press('I’m OK');
  await second.settle();

  const ended = { state: 'failed', okAt: second.clock.now() };
  expect(await onServer(second, 'sosEvents')).toMatchObject([ended]);
});

describe('a screen that crashes', () => {
  async function openCrashingScreen() {
    const crash = new Error('The radio broke.');
    const app = showApp(wearer);
    await app.findByText('Hello, Walter');
    await wearer.account().settings.removeDevice();
    jest.spyOn(wearer.run().services.radio, 'requestAccess').mockImplementationOnce(() => {
      throw crash;
    });
    // React logs each error that a boundary catches.
    const log = jest.spyOn(console, 'error').mockImplementation();

    await app.press('Pair a bracelet');
    await app.findByText('This screen stopped working');

    log.mockRestore();
    expect(wearer.reportedErrors.splice(0)).toEqual([crash]);
    return app;
  }

  test('shows a way back', async () => {
    const app = await openCrashingScreen();

    await app.press('Back');

    expect(await app.findByText('Hello, Walter')).toBeOnTheScreen();
  });

  test('leaves SOS working', async () => {
    const app = await openCrashingScreen();

    await app.hold('SOS');
    await app.findByText('Calling for help');
    await wearer.clock.advance(10 * SECOND_MS);

    expect(wearer.sms.opened).toHaveLength(1);
  });

  test('leaves syncing working', async () => {
    await openCrashingScreen();
    await wearer.pair();

    wearer.bracelet.sendReading('hr', 72);
    await wearer.settle();

    expect(await onServer(wearer, 'readings')).toMatchObject([{ value: 72 }]);
  });
});
