import { historyOf } from '@/dev/seed/history';
import { ianaZone } from '@/dev/standIns/ianaZone';
import { isSuppressed } from '@/domain/alerts/suppression';
import { isValidValue, METRICS } from '@/domain/metrics';

const NOW = Date.parse('2026-04-10T10:25:00+01:00');
const history = historyOf('walter', NOW, ianaZone('Europe/London'));

test('every seeded value is valid', () => {
  expect(history.filter((reading) => !isValidValue(reading))).toEqual([]);
});

test('by mid-morning, today has every metric', () => {
  const today = history.filter(({ day }) => day === '2026-04-10');

  expect(new Set(today.map(({ metric }) => metric))).toEqual(new Set(METRICS));
});

test('the history runs up to now and no further', () => {
  expect(history.at(-1)?.takenAt).toBe(NOW);
});

test('no seeded reading suppresses an alert raised now', () => {
  const outOfRange = history
    .filter(({ status }) => status !== 'normal')
    .map((reading) => ({ ...reading, readingId: reading.id }));

  expect(isSuppressed({ readingId: 'new', metric: 'hr', takenAt: NOW }, outOfRange)).toBe(false);
});
