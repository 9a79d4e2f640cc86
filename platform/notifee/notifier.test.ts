import { setImmediate as settle } from 'node:timers/promises';

import type { Notification } from '@/services/ports/notifier';
import { notifeeOnPhone } from '@/tests/platform/notifeeOnPhone';

const sos: Notification = { id: 'sos-1', channel: 'sos', title: 'SOS', body: 'Sending in 10 s' };
const EVENT_TYPES = { dismissed: 0, actionPress: 2 };

function pressOn(actionId: string) {
  return { notification: { id: sos.id }, pressAction: { id: actionId } };
}

describe('on Android', () => {
  test("a user's words are shown as text, not read as HTML", async () => {
    const { notifier, shown } = notifeeOnPhone('android');

    await notifier.show({ ...sos, body: '<b>Dad</b> & Mum\nneed help' });

    expect(shown[0]?.body).toBe('&lt;b&gt;Dad&lt;/b&gt; &amp; Mum<br>need help');
  });

  test('a notification shows its age', async () => {
    const { notifier, shown } = notifeeOnPhone('android');

    await notifier.show(sos);

    expect(shown[0]?.android?.showTimestamp).toBe(true);
  });

  test('measurements stay off the lock screen', async () => {
    const { notifier, shown } = notifeeOnPhone('android');
    const SECRET = -1;

    await notifier.show({ ...sos, channel: 'quiet' });

    expect(shown[0]?.android?.visibility).toBe(SECRET);
  });

  test('the Cancel button launches no screen', async () => {
    const { notifier, shown } = notifeeOnPhone('android');

    await notifier.show({ ...sos, cancellable: true });

    expect(shown[0]?.android?.actions).toEqual([
      { title: 'Cancel', pressAction: { id: 'cancel' } },
    ]);
  });

  test('notifications count as allowed when the phone permits them', async () => {
    const { notifier } = notifeeOnPhone('android');

    expect(await notifier.isAllowed()).toBe(true);
  });

  test('notifications count as denied when the SOS channel is blocked', async () => {
    const { notifier, nativeModule } = notifeeOnPhone('android');
    nativeModule.isChannelBlocked.mockImplementation(async (id) => id === 'sos');

    expect(await notifier.isAllowed()).toBe(false);
  });

  test('the press that launched the app reaches the handler', async () => {
    const { notifier, nativeModule } = notifeeOnPhone('android');
    const handler = jest.fn(async () => {});
    nativeModule.getInitialNotification.mockResolvedValue(pressOn('default'));

    notifier.handlePresses(handler);
    await settle();

    expect(handler).toHaveBeenCalledWith({ id: sos.id, action: 'open' });
  });

  test('an earlier Cancel is not replayed at launch', async () => {
    const { notifier, nativeModule } = notifeeOnPhone('android');
    const handler = jest.fn(async () => {});
    nativeModule.getInitialNotification.mockResolvedValue(pressOn('cancel'));

    notifier.handlePresses(handler);
    await settle();

    expect(handler).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  test('an SOS is time-sensitive and makes a sound', async () => {
    const { notifier, shown } = notifeeOnPhone('ios');

    await notifier.show(sos);

    expect(shown[0]?.ios).toMatchObject({ interruptionLevel: 'timeSensitive', sound: 'default' });
  });

  test('a cancellable notification names a category that has the Cancel button', async () => {
    const { notifier, shown, nativeModule } = notifeeOnPhone('ios');

    await notifier.show({ ...sos, cancellable: true });

    expect(nativeModule.setNotificationCategories.mock.lastCall[0]).toMatchObject([
      { id: shown[0]?.ios?.categoryId, actions: [{ id: 'cancel', title: 'Cancel' }] },
    ]);
  });

  test('Cancel pressed in the background reaches the handler', () => {
    const { notifier, emitInBackground } = notifeeOnPhone('ios');
    const handler = jest.fn(async () => {});
    notifier.handlePresses(handler);

    emitInBackground({ type: EVENT_TYPES.actionPress, detail: pressOn('cancel') });

    expect(handler).toHaveBeenCalledWith({ id: sos.id, action: 'cancel' });
  });

  test('swiping a notification away is not a press', () => {
    const { notifier, emitInBackground } = notifeeOnPhone('ios');
    const handler = jest.fn(async () => {});
    notifier.handlePresses(handler);

    emitInBackground({ type: EVENT_TYPES.dismissed, detail: { notification: { id: sos.id } } });

    expect(handler).not.toHaveBeenCalled();
  });
});
