import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Frost } from '@/components/layout/Frost';
import { CENTRE_TAB_RISE, HAIRLINE, space } from '@/theme/layout';

export function FooterBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = isAboveTabs ? CENTRE_TAB_RISE + space.xs : insets.bottom + space.md;

  return <Frost style={[styles.bar, { paddingBottom }]}>{children}</Frost>;
}

const styles = StyleSheet.create({
  bar: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: HAIRLINE,
  },
});
