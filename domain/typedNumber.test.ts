import { typedNumberSchema } from '@/domain/typedNumber';

function errorFor(typed: string) {
  return typedNumberSchema.safeParse(typed).error?.issues[0]?.message;
}

test.each([
  ['92', 92],
  ['92,5', 92.5],
  [' 92.5 ', 92.5],
  ['92.', 92],
  [',75', 0.75],
  ['0,750', 0.75],
  ['10 000', 10_000],
])('"%s" is read as %d', (typed, number) => {
  expect(typedNumberSchema.parse(typed)).toBe(number);
});

test('a blank is no number, rather than zero', () => {
  expect(typedNumberSchema.parse('  ')).toBeUndefined();
});

test.each(['9x', '9 2', '1e2', '0x10', '9,2,5', '.'])('"%s" is refused', (typed) => {
  expect(errorFor(typed)).toBe('Enter a number, like 92 or 92.5.');
});

test.each(['10,000', '10.000'])('"%s" is refused as ambiguous', (typed) => {
  expect(errorFor(typed)).toMatch(/thousands or a decimal/);
});
