import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/layout';

interface RowProps {
  justify?: 'flex-start' | 'space-between';
  children: ReactNode;
}

/** Things side by side at their own widths, wrapping when they run out of room. */
export function Row({ justify = 'flex-start', children }: RowProps): ReactElement {
  return <View style={[styles.row, { justifyContent: justify }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
