import { within } from '@testing-library/react-native';
import { meanBy } from 'es-toolkit/math/meanBy';
import { range } from 'es-toolkit/math/range';
import { round } from 'es-toolkit/math/round';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { ANN, BOB } from '@/tests/support/family';
import { aCarerOf, aWearer, onServer, phoneOf, reconnect } from '@/tests/support/phones';
import { requestTimes } from '@/tests/support/readings/wearer';
import { admin } from '@/tests/support/server/admin';
import { showApp, type ShownApp } from '@/tests/support/showApp';

async function revokeClara(app: ShownApp) {
  await app.press('WeCare', 'tab');
  await app.press('My carers', 'radio');
  await app.press('Revoke Clara');
  await app.press('Revoke access');
}

test('check 1: with Bluetooth permission denied, Pair Device explains and offers Settings', async () => {
  const phone = await phoneOf(await admin.createAccount());
  phone.run().services.radio.setPermission('denied');
  const app = showApp(phone);

  await app.press('Open Settings');

  expect(app.getByText('Bluetooth permission is needed')).toBeOnTheScreen();
  expect(phone.linking.opened).toEqual(['settings']);
});

test('check 2: paired with no readings, the Dashboard shows its empty state', async () => {
  const app = showApp(await aWearer());

  expect(await app.findByText('No readings yet – tap Measure now')).toBeOnTheScreen();
});

test('check 3: Measure now puts a normal 72 bpm on the heart rate card', async () => {
  const wearer = await aWearer();
  wearer.bracelet.answerWith('hr', 72);
  const app = showApp(wearer);

  await app.press('Measure now');
  await app.press('Done');

  const card = await app.findByRole('button', { name: /^Heart rate: 72/ });
  expect(card).toHaveTextContent(/72.*bpm.*Normal/);
});

test('check 4: a heart rate of 130 turns the card high and alerts wearer and carer', async () => {
  const wearer = await aWearer();
  const carerApp = showApp(await aCarerOf(wearer));
  const wearerApp = showApp(wearer);

  wearer.bracelet.sendReading('hr', 130);

  expect(await wearerApp.findByLabelText(/^Heart rate: 130 bpm, high/)).toBeOnTheScreen();
  await wearerApp.press('Notifications, 1 unread');
  expect(await wearerApp.findByText('High heart rate: 130 bpm')).toBeOnTheScreen();
  await carerApp.press('Notifications, 1 unread');
  expect(
    await carerApp.findByText('High heart rate for Walter: 130 bpm', { exact: false }),
  ).toBeOnTheScreen();
});

test('check 5: two heart rates of 130, five minutes apart, create one Alert', async () => {
  const wearer = await aWearer();
  const app = showApp(wearer);

  wearer.bracelet.sendReading('hr', 130);
  await wearer.settle();
  await wearer.clock.advance(5 * MINUTE_MS);
  wearer.bracelet.sendReading('hr', 130);
  await wearer.settle();

  expect(await onServer(wearer, 'readings')).toHaveLength(2);
  expect(await onServer(wearer, 'alerts')).toHaveLength(1);
  expect(await app.findByLabelText('Notifications, 1 unread')).toBeOnTheScreen();
});

test('check 6: a low limit of 100 and a high of 80 are blocked with an error', async () => {
  const wearer = await aWearer();
  const app = showApp(wearer);
  await app.press('Settings');
  await app.press('Limits');

  await app.type('Heart rate low', '100');
  await app.type('Heart rate high', '80');
  await app.press('Save');

  expect(await app.findByText('Low must be less than high.')).toBeOnTheScreen();
  await wearer.settle();
  expect(await onServer(wearer, 'thresholds')).toEqual([]);
});

test('check 7: every 30 minutes, nothing is requested from 22:00 until measuring resumes at 07:00', async () => {
  const wearer = await aWearer({ startAt: Date.parse('2026-06-10T21:00+01:00') });
  const app = showApp(wearer);
  await app.press('Settings');
  await app.press('Scheduler');
  await app.press('30 min', 'radio');
  await app.press('Save');
  await app.findByText('Schedule saved');

  wearer.foreground.goToBackground();
  await wearer.clock.advance(10.5 * HOUR_MS);

  expect(requestTimes(wearer)).toEqual(['21:30', '07:00', '07:30']);
});

test('check 8: ten seconds after a long press on SOS, the composer opens with both contacts', async () => {
  const wearer = await aWearer();
  await wearer.account().settings.saveContact(ANN);
  await wearer.account().settings.saveContact(BOB);

  await showApp(wearer).hold('SOS');
  await wearer.clock.advance(10 * SECOND_MS);
  await wearer.settle();

  expect(wearer.sms.opened).toMatchObject([{ phones: [ANN.phone, BOB.phone] }]);
  expect(await onServer(wearer, 'sosEvents')).toMatchObject([{ cause: 'manual', state: 'sent' }]);
});

test('check 9: Cancel during the countdown opens no composer and stores the event as cancelled', async () => {
  const wearer = await aWearer();
  await wearer.account().settings.saveContact(ANN);
  const app = showApp(wearer);
  await app.hold('SOS');
  await wearer.clock.advance(3 * SECOND_MS);

  await app.press('Cancel');
  await wearer.clock.advance(10 * SECOND_MS);
  await wearer.settle();

  expect(wearer.sms.opened).toEqual([]);
  expect(await onServer(wearer, 'sosEvents')).toMatchObject([{ state: 'cancelled' }]);
});

test('check 10: a measurement in airplane mode syncs once on reconnecting, and the carer sees it', async () => {
  const wearer = await aWearer();
  const carerApp = showApp(await aCarerOf(wearer));
  const wearerApp = showApp(wearer);
  wearer.network.goOffline();
  await wearerApp.press('Measure now');
  await wearerApp.press('Done');
  expect(await onServer(wearer, 'readings')).toEqual([]);

  wearer.network.goOnline();

  expect(await carerApp.findByText('72 bpm')).toBeOnTheScreen();
  const stored = await onServer(wearer, 'readings');
  expect(stored.filter(({ metric }) => metric === 'hr')).toMatchObject([
    { value: 72, source: 'manual' },
  ]);
});

test('check 11: once the wearer revokes the link, the carer’s list no longer shows him', async () => {
  const wearer = await aWearer();
  const carerApp = showApp(await aCarerOf(wearer));
  await carerApp.findByText('Walter');

  await revokeClara(showApp(wearer));

  expect(await carerApp.findByText('You follow nobody yet')).toBeOnTheScreen();
  expect(carerApp.queryByText('Walter')).toBeNull();
});

test('check 11: revoking also closes the wearer’s dashboard on the carer’s phone', async () => {
  const wearer = await aWearer();
  wearer.bracelet.sendReading('hr', 72);
  const carerApp = showApp(await aCarerOf(wearer));
  await carerApp.press('Walter');
  await carerApp.findByLabelText(/^Heart rate: 72 bpm/);

  await revokeClara(showApp(wearer));

  expect(await carerApp.findByText('You follow nobody yet')).toBeOnTheScreen();
  expect(carerApp.queryByText(/^72|Walter/, { includeHiddenElements: true })).toBeNull();
});

test('check 12: the Monthly report matches the stored readings, after a deletion and a resend', async () => {
  const wearer = await aWearer({ startAt: Date.parse('2026-05-31T09:00+01:00') });
  wearer.network.goOffline();
  for (const day of range(1, 31)) {
    wearer.clock.jump(DAY_MS);
    // Days differ in how many readings they have, so a mean of daily means would be wrong.
    for (const nth of range(1 + (day % 4))) {
      wearer.clock.jump(MINUTE_MS);
      wearer.bracelet.sendReading('hr', 55 + day + 7 * nth);
      wearer.bracelet.sendReading('bp', 100 + day + nth, 60 + 3 * nth);
    }
    wearer.bracelet.sendReading('steps', 20 * day);
    await wearer.settle();
  }
  await reconnect(wearer);
  const app = showApp(wearer);
  await app.press(/^Heart rate: 99/);
  await app.press(/^Delete 99 bpm/);
  await app.press('Delete');
  await app.findByText('Reading deleted');
  wearer.bracelet.sendReading('hr', 99);
  await wearer.settle();

  await app.press('Back');
  await app.press('Reports', 'tab');
  await app.press('Monthly', 'radio');

  const stored = await onServer(wearer, 'readings');
  const mean = (metric: string, field = 'value') =>
    round(
      meanBy(
        stored.filter((reading) => reading.metric === metric),
        (reading) => reading[field],
      ),
      1,
    );
  const card = (metric: string) => within(app.getByTestId(`report-${metric}`));
  await app.findByLabelText(`Readings: ${stored.filter(({ deleted }) => !deleted).length}`);
  expect(card('hr').getByLabelText(`Average: ${mean('hr')}`)).toBeOnTheScreen();
  expect(
    card('bp').getByLabelText(`Average: ${mean('bp')}/${mean('bp', 'value2')}`),
  ).toBeOnTheScreen();
  expect(card('steps').getByLabelText(`Average: ${mean('steps')}`)).toBeOnTheScreen();
});
