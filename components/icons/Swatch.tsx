import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/theme/layout';

export function Swatch({ color }: { color: string }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radius.round },
});
