import { nameSchema, strideSchema } from '@/domain/account/user';

describe('a name', () => {
  test('loses stray spaces and line breaks', () => {
    expect(nameSchema.parse('  Zoë \n O’Neill ')).toBe('Zoë O’Neill');
  });

  test('of spaces alone is refused', () => {
    expect(() => nameSchema.parse('   ')).toThrow('Enter a name.');
  });

  test('of 60 characters is accepted', () => {
    expect(nameSchema.parse('a'.repeat(60))).toHaveLength(60);
  });

  test('of 61 characters is refused', () => {
    expect(() => nameSchema.parse('a'.repeat(61))).toThrow('at most 60');
  });
});

describe('a stride', () => {
  test.each([
    ['0,8', 0.8],
    [' .75 ', 0.75],
    ['0.2', 0.2],
    ['2', 2],
  ])('typed as "%s" is %d m', (typed, strideM) => {
    expect(strideSchema.parse(typed)).toBe(strideM);
  });

  test.each(['', '0.19', '2.01', '75'])('typed as "%s" is refused with the range', (typed) => {
    expect(() => strideSchema.parse(typed)).toThrow('in metres, from 0.2 to 2');
  });
});
