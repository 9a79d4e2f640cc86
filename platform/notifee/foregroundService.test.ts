import { notifeeOnPhone } from '@/tests/platform/notifeeOnPhone';

test('asking twice starts one service', async () => {
  const { service, shown } = notifeeOnPhone('android');

  await Promise.all([service.stayAwake(), service.stayAwake()]);

  expect(shown).toMatchObject([{ android: { asForegroundService: true } }]);
});

test('the app stays awake once the service has started', async () => {
  const { service } = notifeeOnPhone('android');

  await service.stayAwake();

  expect(service.isKeptAwake()).toBe(true);
});

test('no service starts without Bluetooth permission', async () => {
  const { service, shown, checkPermission } = notifeeOnPhone('android');
  checkPermission.mockResolvedValue(false);

  await service.stayAwake();

  expect(shown).toEqual([]);
});

test('a service that is still starting can be stopped', async () => {
  const { service, nativeModule } = notifeeOnPhone('android');

  await Promise.all([service.stayAwake(), service.allowSleep()]);

  expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(1);
  expect(service.isKeptAwake()).toBe(false);
});

test("the service's notification is not listed among the app's", async () => {
  const { service, notifier } = notifeeOnPhone('android');
  await service.stayAwake();
  await notifier.show({ id: 'alert-1', channel: 'alerts', title: 'High', body: '130 bpm' });

  expect(await notifier.shownIds()).toEqual(['alert-1']);
});
