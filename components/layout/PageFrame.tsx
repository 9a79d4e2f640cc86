import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Frost } from '@/components/layout/Frost';
import { PageBackground } from '@/components/layout/PageBackground';
import { useColors } from '@/theme/colors';
import { HAIRLINE, space } from '@/theme/layout';

export interface PageSlots {
  header?: ReactNode;
  /** Stays under the header while the body scrolls. */
  pinned?: ReactNode;
  /** A FooterBar or SaveBar. It stays above the tab bar and the keyboard. */
  footer?: ReactNode;
}

interface PageFrameProps extends PageSlots {
  renderBody: (scrollProps: ScrollViewProps, footerHeight: number) => ReactNode;
}

/** Floats the bars over a scrolling body, and pads the body so that nothing ends up under them. */
export function PageFrame({ header, pinned, footer, renderBody }: PageFrameProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const [top, setTop] = useState(insets.top);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottom = Math.max(tabBarHeight + footerHeight, insets.bottom);

  const scrollProps: ScrollViewProps = {
    keyboardShouldPersistTaps: 'handled',
    automaticallyAdjustsScrollIndicatorInsets: false,
    scrollIndicatorInsets: { top, bottom },
    contentContainerStyle: [
      styles.body,
      { paddingTop: top + space.lg, paddingBottom: bottom + space.xxl },
    ],
  };

  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      <PageBackground />
      <Frost
        style={[styles.top, { paddingTop: insets.top }]}
        onLayout={(event) => setTop(event.nativeEvent.layout.height)}
      >
        {header}
        {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
      </Frost>
      {renderBody(scrollProps, footerHeight)}
      <KeyboardStickyView
        offset={{ opened: Math.max(tabBarHeight, insets.bottom) }}
        style={[styles.footer, { bottom: tabBarHeight }]}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  top: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, borderBottomWidth: HAIRLINE },
  pinned: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  body: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg },
  footer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
