import { isSuppressed, type Raised } from '@/domain/alerts/suppression';
import type { Metric } from '@/domain/metrics';

function raisedAt(time: string, metric: Metric = 'hr'): Raised {
  return { readingId: `${metric} ${time}`, metric, takenAt: Date.parse(`2026-06-10T${time}Z`) };
}

test('the first alert is not suppressed', () => {
  expect(isSuppressed(raisedAt('09:00'), [])).toBe(false);
});

test('an alert just under 15 minutes after another is suppressed', () => {
  expect(isSuppressed(raisedAt('09:14:59.999'), [raisedAt('09:00')])).toBe(true);
});

test('an alert exactly 15 minutes after another is not suppressed', () => {
  expect(isSuppressed(raisedAt('09:15'), [raisedAt('09:00')])).toBe(false);
});

test('an alert just under 15 minutes before another is suppressed', () => {
  expect(isSuppressed(raisedAt('08:45:00.001'), [raisedAt('09:00')])).toBe(true);
});

test('an alert exactly 15 minutes before another is not suppressed', () => {
  expect(isSuppressed(raisedAt('08:45'), [raisedAt('09:00')])).toBe(false);
});

test('an alert is not suppressed by one for another metric', () => {
  expect(isSuppressed(raisedAt('09:01', 'spo2'), [raisedAt('09:00')])).toBe(false);
});

test('a daily total that has raised an alert raises no second one hours later', () => {
  const morning = raisedAt('09:00', 'steps');
  const evening = { ...raisedAt('18:00', 'steps'), readingId: morning.readingId };

  expect(isSuppressed(evening, [morning])).toBe(true);
});
