import { processColor } from 'react-native';

import { shade, tint } from '@/theme/blend';
import { darkColors, lightColors } from '@/theme/colors';

const INKS = ['main', 'supporting', 'quiet', 'accent', 'normal', 'low', 'high'] as const;
const TINTS = ['supporting', 'accent', 'normal', 'low', 'high'] as const;
const FILLS = ['accent', 'high'] as const;

// Relative luminance and contrast ratio, as WCAG 2 defines them.
function luminance(color: string) {
  const linear = (shift: number) => {
    const channel = ((Number(processColor(color)) >> shift) & 0xff) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linear(16) + 0.7152 * linear(8) + 0.0722 * linear(0);
}

function lowestContrast(color: string, others: string[]) {
  const ratios = others.map((other) => (luminance(color) + 0.05) / (luminance(other) + 0.05));
  return Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)));
}

describe.each([lightColors, darkColors])('in $scheme', (colors) => {
  test.each(INKS)('%s ink keeps 4.5 contrast on pages, cards and fields', (tone) => {
    const surfaces = [colors.page, colors.card, colors.field];

    expect(lowestContrast(colors.ink[tone], surfaces)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(TINTS)('%s ink keeps 4.5 contrast on its own tint', (tone) => {
    const { backgroundColor } = tint(colors, tone);

    expect(lowestContrast(colors.ink[tone], [backgroundColor])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(TINTS)('shaded %s text keeps 4.5 contrast on a card', (tone) => {
    expect(lowestContrast(colors.card, shade(colors.ink[tone]))).toBeGreaterThanOrEqual(4.5);
  });

  test.each(FILLS)('a label keeps 4.5 contrast on a button filled with %s', (tone) => {
    expect(lowestContrast(colors.ink.onFill, shade(colors.ink[tone]))).toBeGreaterThanOrEqual(4.5);
  });
});
