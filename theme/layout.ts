import { useWindowDimensions } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  callout: 6,
  field: 8,
  tile: 12,
  button: 13,
  card: 14,
  dialog: 20,
  round: 999,
} as const;

export const HAIRLINE = 0.5;
export const TOUCH_TARGET = 48;

/** How far the centre tab's button stands above the tab bar. */
export const CENTRE_TAB_RISE = 14;

const ROOMY_WIDTH = 360;

/** True on a narrow phone, or on any phone once its text is large. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
