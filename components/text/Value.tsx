import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { ShadedText } from '@/components/text/ShadedText';
import type { Tone } from '@/theme/colors';
import { space } from '@/theme/layout';

interface ValueProps {
  /** Null shows a dash, so that a missing value is never mistaken for zero. */
  value: string | null;
  unit?: string;
  tone?: Tone;
  hero?: boolean;
}

export function Value({ value, unit, tone = 'main', hero = false }: ValueProps): ReactElement {
  const variant = hero ? 'heroValue' : 'value';

  return (
    <View style={styles.row}>
      {value === null ? (
        <AppText variant={variant} tone="quiet" aria-label="No value">
          –
        </AppText>
      ) : (
        <ShadedText variant={variant} tone={tone}>
          {value}
        </ShadedText>
      )}
      {unit ? (
        <AppText variant="strong" tone="supporting">
          {unit}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.xs,
  },
});
