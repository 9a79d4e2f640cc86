import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { tint } from '@/theme/blend';
import { useColors, type Tone } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

export interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Chip({ label, icon, tone = 'supporting' }: ChipProps): ReactElement {
  const colors = useColors();

  return (
    <View style={[styles.chip, tint(colors, tone)]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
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
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.dialog,
    borderWidth: 1,
  },
});
