import { describeValue } from '@/domain/readings/format';

test.each([
  ['72.3 bpm', { metric: 'hr', value: 72.333 }],
  ['4,400 steps', { metric: 'steps', value: 4400.4 }],
  ['3.3 km', { metric: 'distance', value: 3.3 }],
  ['82 of 100', { metric: 'sleep', value: 82, value2: 432 }],
  ['120/80 mmHg (estimate, not a diagnosis)', { metric: 'bp', value: 120, value2: 80 }],
] as const)('a value is written as "%s"', (text, value) => {
  expect(describeValue(value, 'km')).toBe(text);
});

test('distance is shown in miles to those who chose them', () => {
  expect(describeValue({ metric: 'distance', value: 5 }, 'miles')).toBe('3.11 miles');
});
