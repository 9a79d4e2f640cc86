import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Lines that belong close together, and that wrap inside a Row rather than overflow it. */
export function Stack(props: Omit<ViewProps, 'style'>): ReactElement {
  return <View {...props} style={styles.stack} />;
}

const styles = StyleSheet.create({
  stack: { flexShrink: 1 },
});
