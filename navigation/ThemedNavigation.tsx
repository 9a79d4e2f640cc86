import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { useColors } from '@/theme/colors';

export function ThemedNavigation({ children }: PropsWithChildren): ReactElement {
  const { scheme, page } = useColors();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: page } };
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
