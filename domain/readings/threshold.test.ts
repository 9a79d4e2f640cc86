import { statusOf, thresholdFor } from '@/domain/readings/threshold';

test.each([
  ['hr', 49, 'low'],
  ['hr', 50, 'normal'],
  ['hr', 110, 'normal'],
  ['hr', 111, 'high'],
  ['spo2', 91.9, 'low'],
  ['spo2', 92, 'normal'],
  ['spo2', 100, 'normal'],
  ['rr', 9, 'low'],
  ['rr', 10, 'normal'],
  ['rr', 25, 'normal'],
  ['rr', 26, 'high'],
  ['bp', 89, 'low'],
  ['bp', 90, 'normal'],
  ['bp', 140, 'normal'],
  ['bp', 141, 'high'],
  ['uv', 15, 'normal'],
] as const)('by the default limits, %s %d is %s', (metric, value, status) => {
  expect(statusOf(value, thresholdFor('walter', metric, []))).toBe(status);
});

test('any value is normal while its limits are off', () => {
  expect(statusOf(200, { ...thresholdFor('walter', 'hr', []), enabled: false })).toBe('normal');
});

test('a limit of zero is a real bound', () => {
  expect(statusOf(1, { ...thresholdFor('walter', 'uv', []), enabled: true, high: 0 })).toBe('high');
});
