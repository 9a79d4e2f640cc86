import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useColors } from '@/theme/colors';
import { space } from '@/theme/layout';

export function Loading({ label }: { label: string }): ReactElement {
  const colors = useColors();

  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.ink.accent} />
      <AppText tone="supporting" centered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.md, paddingVertical: space.xl },
});
