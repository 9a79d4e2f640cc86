import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { tint } from '@/theme/blend';
import { useColors, type Tone } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

export interface ChipProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  /** Leaves out the tinted pill. */
  plain?: boolean;
}

export function Chip({ label, icon, tone = 'supporting', plain = false }: ChipProps): ReactElement {
  const colors = useColors();

  return (
    <View style={[styles.chip, !plain && [styles.pill, tint(colors, tone)]]}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="caption" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
  },
  pill: {
    paddingHorizontal: 10,
    borderRadius: radius.dialog,
    borderWidth: 1,
  },
});
