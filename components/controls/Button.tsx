import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/controls/Touchable';
import { Icon, type IconName } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { shade, tint, withOpacity } from '@/theme/blend';
import { useColors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: 'main' | 'secondary' | 'danger' | 'plain';
  icon?: IconName;
  busy?: boolean;
  /** For a button that must be hit in a hurry. */
  large?: boolean;
}

export function Button({
  label,
  variant = 'main',
  icon,
  busy = false,
  large = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isFilled = variant === 'main' || variant === 'danger';
  const fill = variant === 'danger' ? colors.ink.high : colors.ink.accent;
  const tone = isFilled ? 'onFill' : 'accent';

  return (
    <Touchable
      {...touchableProps}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        variant !== 'plain' && styles.tall,
        large && styles.large,
        variant === 'secondary' && [styles.outlined, tint(colors, 'accent')],
        isFilled && { boxShadow: `0 4px 12px -2px ${withOpacity(fill, 0.35)}` },
        disabled && styles.disabled,
        style,
      ]}
    >
      {isFilled && (
        <LinearGradient colors={shade(fill)} style={[StyleSheet.absoluteFill, styles.fill]} />
      )}
      {busy && <ActivityIndicator aria-hidden color={colors.ink[tone]} />}
      {icon && !busy && <Icon name={icon} size={large ? 32 : 20} tone={tone} />}
      <AppText variant={large ? 'largeButton' : 'button'} tone={tone} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  tall: { minHeight: 54 },
  large: { minHeight: 88 },
  outlined: { borderWidth: 1 },
  fill: { borderRadius: radius.button },
  disabled: { opacity: 0.5 },
});
