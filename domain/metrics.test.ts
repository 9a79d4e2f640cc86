import { isValidValue } from '@/domain/metrics';

describe.each([
  ['hr', 30, 220],
  ['rr', 5, 60],
  ['spo2', 70, 100],
  ['uv', 0, 15],
  ['bp', 70, 250],
  ['sleep', 0, 100],
  ['mood', 0, 100],
  ['fatigue', 0, 100],
] as const)('%s', (metric, min, max) => {
  test.each([min, max])('%d is valid', (value) => {
    expect(isValidValue({ metric, value, value2: 60 })).toBe(true);
  });

  test.each([min - 0.5, max + 0.5])('%d is a sensor error', (value) => {
    expect(isValidValue({ metric, value, value2: 60 })).toBe(false);
  });
});

test.each([40, 150])('a bottom number of %d is valid', (value2) => {
  expect(isValidValue({ metric: 'bp', value: 180, value2 })).toBe(true);
});

test.each([39, 151, undefined])('a bottom number of %s spoils the blood pressure', (value2) => {
  expect(isValidValue({ metric: 'bp', value: 180, value2 })).toBe(false);
});

test('a count may be zero', () => {
  expect(isValidValue({ metric: 'steps', value: 0 })).toBe(true);
});

test('a count may not be negative', () => {
  expect(isValidValue({ metric: 'kcal', value: -1 })).toBe(false);
});
