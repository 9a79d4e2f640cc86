import type { TextStyle } from 'react-native';

export const typography = {
  title: { fontFamily: 'Sora_700Bold', fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: 'Sora_700Bold', fontSize: 20, lineHeight: 27, letterSpacing: -0.2 },
  // Rajdhani clips in lines tighter than 1.28 times its size.
  countdown: { fontFamily: 'Rajdhani_700Bold', fontSize: 120, lineHeight: 154 },
  heroValue: { fontFamily: 'Rajdhani_700Bold', fontSize: 52, lineHeight: 67 },
  value: { fontFamily: 'Rajdhani_700Bold', fontSize: 36, lineHeight: 46 },
  smallValue: { fontFamily: 'Rajdhani_700Bold', fontSize: 25, lineHeight: 32 },
  largeButton: { fontFamily: 'Onest_700Bold', fontSize: 26, lineHeight: 34 },
  button: { fontFamily: 'Onest_700Bold', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'Onest_400Regular', fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: 'Onest_600SemiBold', fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: 'Onest_500Medium', fontSize: 14, lineHeight: 20 },
  label: {
    fontFamily: 'Onest_700Bold',
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
  small: { fontFamily: 'Onest_600SemiBold', fontSize: 12, lineHeight: 16 },
  tip: { fontFamily: 'Epilogue_400Regular', fontSize: 16, lineHeight: 25 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Text in bars and rings cannot scroll, so it grows only this far with the phone's text size. */
export const FIXED_TEXT_MAX_SCALE = 1.3;
