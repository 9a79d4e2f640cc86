import { MINUTE_MS } from '@/domain/time/durations';
import { formatAge, formatMinutes } from '@/domain/time/elapsed';

test.each([
  [45, '45 min'],
  [432, '7 h 12 min'],
  [419.7, '7 h'],
])('%d minutes are written as "%s"', (minutes, text) => {
  expect(formatMinutes(minutes)).toBe(text);
});

test.each([
  [-2, 'just now'],
  [0.9, 'just now'],
  [1, '1 min ago'],
  [59.9, '59 min ago'],
  [60, '1 h ago'],
  [48 * 60, '2 days ago'],
])('an age of %d minutes is written as "%s"', (minutes, text) => {
  expect(formatAge(0, minutes * MINUTE_MS)).toBe(text);
});
