import { render, screen } from '@testing-library/react-native';

import { ShadedText } from '@/components/text/ShadedText';

test('shaded text is found once, though it is laid out twice', () => {
  render(<ShadedText variant="value">72</ShadedText>);

  expect(screen.getAllByText('72')).toHaveLength(1);
});

test('a shaded title is one heading to a screen reader', () => {
  render(<ShadedText variant="title">Limits</ShadedText>);

  expect(screen.getAllByRole('heading', { name: 'Limits' })).toHaveLength(1);
});
