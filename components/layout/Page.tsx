import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { PageFrame, type PageSlots } from '@/components/layout/PageFrame';
import { space } from '@/theme/layout';

interface PageProps extends PageSlots {
  /** Centres short content vertically. */
  centered?: boolean;
  children: ReactNode;
}

// Room under the caret for the rest of the field and its error.
const CARET_CLEARANCE = 72;

export function Page({ centered = false, children, ...slots }: PageProps): ReactElement {
  return (
    <PageFrame
      {...slots}
      renderBody={(scrollProps, footerHeight) => (
        <KeyboardAwareScrollView {...scrollProps} bottomOffset={footerHeight + CARET_CLEARANCE}>
          <View style={[styles.content, centered && styles.centered]}>{children}</View>
        </KeyboardAwareScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md },
  centered: { justifyContent: 'center' },
});
