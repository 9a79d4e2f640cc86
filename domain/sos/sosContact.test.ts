import { contactFormSchema, formatPhone, type SosContact } from '@/domain/sos/sosContact';

function storedPhone(phone: string, others: SosContact[] = []) {
  return contactFormSchema(others).parse({ name: 'Ann', phone }).phone;
}

test.each([
  ['+44 (0)20 7946 0123', '+442079460123'],
  ['+1 (202) 555-0142', '+12025550142'],
  [' (+44) 20.7946.0123 ', '+442079460123'],
])('"%s" is stored as %s', (typed, stored) => {
  expect(storedPhone(typed)).toBe(stored);
});

test('a number pasted with the address book’s invisible direction marks is accepted', () => {
  expect(storedPhone('\u202a+44\u00a020\u00a07946\u00a00123\u202c')).toBe('+442079460123');
});

test.each(['020 7946 0123', '(415) 555-0123', '0044 20 7946 0123', ''])(
  '"%s" is refused for lack of a country code',
  (typed) => {
    expect(() => storedPhone(typed)).toThrow('country code');
  },
);

test.each(['+44 20 7946', '+999 123 456 789', '+44 20 7946 0123 4567'])(
  '"%s" is refused as not a valid number',
  (typed) => {
    expect(() => storedPhone(typed)).toThrow('not a valid phone number');
  },
);

test('another contact’s number is refused, however it is typed', () => {
  const bob = { id: 'bob', userId: 'walter', name: 'Bob', phone: '+442079460123' };

  expect(() => storedPhone('+44 (0)20 7946 0123', [bob])).toThrow('already has this number');
});

test('a stored number is shown in groups', () => {
  expect(formatPhone('+442079460123')).toBe('+44 20 7946 0123');
});
