import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '@/theme/layout';

interface ColumnsProps {
  /** The narrowest that a column may be at normal text size. */
  minWidth?: number;
  children: ReactNode;
}

/** Equal columns that stack when the phone is too narrow or its text too large. */
export function Columns({ minWidth = 116, children }: ColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const column = [styles.column, { flexBasis: minWidth * fontScale }];

  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (child ? <View style={column}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
