import { alertsOnScreen, type InboxChanges } from '@/domain/alerts/inbox';
import { anAlert, NOON } from '@/tests/support/server/records';

const NO_CHANGES: InboxChanges = { own: [], readIds: [], visibleUserIds: undefined };
const older = anAlert('walter');
const newer = anAlert('wanda', { takenAt: NOON + 1 });

test('alerts from the phone and the server are listed together, newest first', () => {
  expect(alertsOnScreen([older], { ...NO_CHANGES, own: [newer] })).toEqual([newer, older]);
});

test('an alert held by both is listed once, as the server has it', () => {
  const readElsewhere = { ...older, read: true };

  expect(alertsOnScreen([readElsewhere], { ...NO_CHANGES, own: [older] })).toEqual([readElsewhere]);
});

test('an alert read on this phone shows as read before the server knows', () => {
  const listed = alertsOnScreen([newer, older], { ...NO_CHANGES, readIds: [older.id] });

  expect(listed.map(({ read }) => read)).toEqual([false, true]);
});

test('alerts about someone no longer followed are left out', () => {
  const listed = alertsOnScreen([newer, older], { ...NO_CHANGES, visibleUserIds: ['walter'] });

  expect(listed).toEqual([older]);
});
