import {
  codeSchema,
  emailSchema,
  newPasswordSchema,
  parseSignInLink,
  signInLink,
} from '@/domain/account/credentials';

describe('an address', () => {
  test('is trimmed and lower-cased', () => {
    expect(emailSchema.parse(' Carer@Example.com ')).toBe('carer@example.com');
  });

  test.each(['', 'carer', 'carer@example', 'a@example.com, b@example.com'])(
    'typed as "%s" is refused with an example',
    (typed) => {
      expect(() => emailSchema.parse(typed)).toThrow('like name@example.com');
    },
  );

  test('over 254 characters is refused as too long', () => {
    expect(() => emailSchema.parse('@example.com'.padStart(255, 'a'))).toThrow('too long');
  });
});

describe('a new password', () => {
  test('of 8 characters is kept as typed, spaces included', () => {
    expect(newPasswordSchema.parse(' Horses ')).toBe(' Horses ');
  });

  test('of 7 characters is refused', () => {
    expect(() => newPasswordSchema.parse('1234567')).toThrow('at least 8');
  });

  test('of 129 characters is refused', () => {
    expect(() => newPasswordSchema.parse('a'.repeat(129))).toThrow('at most 128');
  });
});

describe('a code', () => {
  test.each(['01234567', ' 0123 4567 ', '0123-4567'])('typed as "%s" gives its digits', (typed) => {
    expect(codeSchema.parse(typed)).toBe('01234567');
  });

  test.each(['1234567', '123456789', '1234567O'])('typed as "%s" is refused', (typed) => {
    expect(() => codeSchema.parse(typed)).toThrow('Enter the 8 digits');
  });
});

describe('a sign-in link', () => {
  test('carries an address with a plus sign and a code with a leading zero', () => {
    const emailed = { email: 'clara+dad@example.com', code: '01234567' };

    expect(parseSignInLink(signInLink(emailed))).toEqual(emailed);
  });

  test('that was cut short gives nothing', () => {
    expect(parseSignInLink('wristward://sign-in?email=a%40example.com&code=0123')).toBeUndefined();
  });

  test('to anywhere else gives nothing', () => {
    expect(
      parseSignInLink('wristward://other?email=a%40example.com&code=01234567'),
    ).toBeUndefined();
  });
});
