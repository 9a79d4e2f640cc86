import { fireEvent } from '@testing-library/react-native';

import { createStandardDevice, createUnsupportedDevice } from '@/dev/bracelet/otherDevices';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { aWearer, phoneOf, reconnect, type UserPhone } from '@/tests/support/phones';
import { at } from '@/tests/support/readings/samples';
import { aNewUser, aScheduledWearer, onPhone, sendAt } from '@/tests/support/readings/wearer';
import { showApp } from '@/tests/support/showApp';

describe('Pair Device', () => {
  test('lists a bracelet with its signal, and a tap pairs it', async () => {
    const app = showApp(await aNewUser());

    fireEvent.press(await app.findByText('Strong signal'));

    expect(await app.findByText('Connected')).toBeOnTheScreen();
  });

  test('offers Retry after 30 seconds without a bracelet', async () => {
    const user = await aNewUser();
    user.bracelet.goOutOfRange();
    const app = showApp(user);
    await app.findByText('Looking for bracelets');
    await user.clock.advance(30 * SECOND_MS);
    await app.findByText('No bracelet found');

    user.bracelet.comeIntoRange();
    await app.press('Retry');

    expect(await app.findByText('Wristward Band')).toBeOnTheScreen();
  });

  test('says when a device is not supported', async () => {
    const user = await aNewUser();
    user.run().services.radio.add(createUnsupportedDevice());
    const app = showApp(user);

    await app.press('Show other devices');
    await app.press(/Kitchen Speaker/);

    expect(await app.findByText(/This device is not supported/)).toBeOnTheScreen();
  });

  test('says when an older Android phone needs Location on', async () => {
    const user = await aNewUser();
    user.run().services.radio.setLocationOn(false);

    expect(await showApp(user).findByText('Location is off')).toBeOnTheScreen();
  });

  test('says when Bluetooth goes off, and searches again when it is back', async () => {
    const user = await aNewUser();
    const app = showApp(user);
    await app.findByText('Wristward Band');

    user.run().services.radio.setBluetooth('off');
    await app.findByText('Bluetooth is off');
    user.run().services.radio.setBluetooth('on');

    expect(await app.findByText('Wristward Band')).toBeOnTheScreen();
  });

  test('remembers "I only follow someone", and opens WeCare from then on', async () => {
    const user = await aNewUser();
    await showApp(user).press('I only follow someone');
    await user.settle();

    await user.restart();

    expect(await showApp(user).findByText('You follow nobody yet')).toBeOnTheScreen();
  });
});

describe('the Dashboard', () => {
  test('opens offline after a restart, with each value and its age', async () => {
    const wearer = await aWearer();
    await sendAt(wearer, at('12:00'), 'hr', 72);
    wearer.network.goOffline();
    wearer.clock.jump(20 * MINUTE_MS);

    await wearer.restart();

    const app = showApp(wearer);
    expect(await app.findByLabelText('Heart rate: 72 bpm, normal, 20 min ago')).toBeOnTheScreen();
  });

  test('shows a lost bracelet as connecting, and then as offline', async () => {
    const wearer = await aWearer();
    const app = showApp(wearer);

    wearer.bracelet.goOutOfRange();
    await app.findByText('Connecting');
    await wearer.clock.advance(20 * SECOND_MS);

    expect(await app.findByText('Offline')).toBeOnTheScreen();
  });

  test('warns that Bluetooth is off, with a button to its settings', async () => {
    const wearer = await aWearer();
    wearer.run().services.radio.setBluetooth('off');

    await showApp(wearer).press('Turn on Bluetooth');

    expect(wearer.linking.opened).toEqual(['bluetoothSettings']);
  });

  test.each<[string, (phone: UserPhone) => void, RegExp]>([
    [
      'Bluetooth',
      (phone) => phone.run().services.radio.setPermission('denied'),
      /may not use Bluetooth/,
    ],
    ['notification', (phone) => phone.notifier.setAllowed(false), /Notifications are off/],
  ])(
    'warns of a withdrawn %s permission, with a button to Settings',
    async (_, withdraw, warning) => {
      const wearer = await aWearer();
      const app = showApp(wearer);
      wearer.foreground.goToBackground();
      withdraw(wearer);
      wearer.foreground.comeToFront();

      await app.findByText(warning);
      await app.press('Open Settings');

      expect(wearer.linking.opened).toEqual(['settings']);
    },
  );

  test('warns that storage is full', async () => {
    const wearer = await aWearer();
    wearer.run().services.storage.setFull(true);

    wearer.bracelet.sendReading('hr', 72);

    expect(await showApp(wearer).findByText(/storage is full/)).toBeOnTheScreen();
  });

  test('does not render one metric’s card again for another’s reading', async () => {
    const wearer = await aWearer();
    await sendAt(wearer, at('12:01'), 'spo2', 97);
    const app = showApp(wearer);
    const propsBefore = (await app.findByLabelText(/^Blood oxygen: 97/)).props;

    await sendAt(wearer, at('12:01'), 'hr', 72);

    await app.findByLabelText(/^Heart rate: 72/);
    expect(Object.is(app.getByLabelText(/^Blood oxygen: 97/).props, propsBefore)).toBe(true);
  });

  test('warns of a low bracelet battery', async () => {
    const wearer = await aWearer();

    wearer.bracelet.sendBattery(20);

    expect(await showApp(wearer).findByText(/battery is low/)).toBeOnTheScreen();
  });
});

describe('Measure Now', () => {
  test('names a failed metric as missing, and its card keeps the older value', async () => {
    const wearer = await aWearer();
    await sendAt(wearer, at('12:00'), 'spo2', 96);
    wearer.clock.jump(29 * MINUTE_MS);
    wearer.bracelet.answerWith('spo2', 68);
    const app = showApp(wearer);

    await app.press('Measure now');
    await app.findByText('72 bpm');
    await wearer.clock.advance(MINUTE_MS);

    expect(await app.findByText(/^No reading for blood oxygen\./)).toBeOnTheScreen();
    await app.press('Done');
    expect(await app.findByLabelText('Blood oxygen: 96 %, normal, 30 min ago')).toBeOnTheScreen();
  });

  test('at once marks what a standard device cannot measure', async () => {
    const wearer = await aNewUser();
    await wearer.pair(createStandardDevice(wearer.clock));
    const app = showApp(wearer);

    await app.press('Measure now');

    expect(await app.findAllByText('Not measured by this device')).toHaveLength(3);
  });
});

describe('a low blood oxygen limit typed as "92,5" while offline', () => {
  async function afterSavingIt() {
    const wearer = await aWearer();
    wearer.network.goOffline();
    const app = showApp(wearer);
    await app.press('Settings');
    await app.press('Limits');
    await app.type('Blood oxygen low', '92,5');
    await app.press('Save');
    await app.findByText('Limits saved');
    return wearer;
  }

  test('at once makes 92 low and 97 normal', async () => {
    const wearer = await afterSavingIt();

    await sendAt(wearer, at('12:01'), 'spo2', 92);
    await sendAt(wearer, at('12:02'), 'spo2', 97);

    expect(await onPhone(wearer, 'spo2')).toMatchObject([{ status: 'low' }, { status: 'normal' }]);
  });

  test('follows the account to a new phone', async () => {
    const wearer = await afterSavingIt();
    await reconnect(wearer);

    const newPhone = await phoneOf(wearer.user);
    await newPhone.pair();
    newPhone.bracelet.sendReading('spo2', 92);

    expect(await onPhone(newPhone, 'spo2')).toMatchObject([{ status: 'low' }]);
  });
});

test('a start of quiet hours chosen with the time picker moves the next run', async () => {
  const app = showApp(await aScheduledWearer());
  await app.press('Settings');
  await app.press('Scheduler');

  await app.press('From, 22:00');
  const picker = app.UNSAFE_getByProps({ mode: 'time' });
  fireEvent(picker, 'valueChange', {}, new Date(2001, 0, 1, 12, 30));
  await app.press('Done');
  await app.press('Save');

  expect(await app.findByText('07:00 on 11 Jun')).toBeOnTheScreen();
});
