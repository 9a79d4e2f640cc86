import { useColorScheme } from 'react-native';

/** What an ink means. A reading's status is also a tone. */
export type Tone =
  'main' | 'supporting' | 'quiet' | 'accent' | 'normal' | 'low' | 'high' | 'onFill';

/** Information, success, warning and failure. */
export type MessageTone = 'accent' | 'normal' | 'low' | 'high';

export interface Colors {
  scheme: 'light' | 'dark';
  page: string;
  card: string;
  field: string;
  fieldOutline: string;
  track: string;
  hairline: string;
  backdrop: string;
  glow: string;
  shadow: string;
  secondSeries: string;
  ink: Record<Tone, string>;
  sleep: Record<'deep' | 'light' | 'rem' | 'awake', string>;
}

export const lightColors: Colors = {
  scheme: 'light',
  page: '#f2f3f7',
  card: '#ffffff',
  field: '#f5f5fa',
  fieldOutline: '#858794',
  track: '#e3e7f0',
  hairline: 'rgba(0, 0, 0, 0.1)',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  glow: '#0891b2',
  shadow: 'rgba(38, 48, 79, 0.3)',
  secondSeries: '#7e22ce',
  ink: {
    main: '#1a1a2e',
    supporting: '#4a4c58',
    quiet: '#6b6d7a',
    accent: '#0b6b85',
    normal: '#047857',
    low: '#9a4a07',
    high: '#b91c1c',
    onFill: '#ffffff',
  },
  sleep: { deep: '#a855f7', light: '#3b82f6', rem: '#059669', awake: '#cc3333' },
};

export const darkColors: Colors = {
  scheme: 'dark',
  page: '#161619',
  card: '#2a2a2e',
  field: '#1f1f22',
  fieldOutline: '#7c7c88',
  track: '#242428',
  hairline: 'rgba(255, 255, 255, 0.06)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  glow: '#22d3ee',
  shadow: 'rgba(0, 0, 0, 0.55)',
  secondSeries: '#d8b4fe',
  ink: {
    main: '#e8e8f0',
    supporting: '#c0c0d0',
    quiet: '#a8a8b6',
    accent: '#22d3ee',
    normal: '#10b981',
    low: '#f59e0b',
    high: '#fb8a8a',
    onFill: '#161619',
  },
  sleep: { deep: '#818cf8', light: '#60a5fa', rem: '#34d399', awake: '#c0504a' },
};

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
