import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChoiceProps } from '@/components/controls/choice';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import { tint } from '@/theme/blend';
import { useColors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

export function ChoicePills<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const colors = useColors();
  const chosen = { ...tint(colors, 'accent'), borderColor: colors.ink.accent };
  const unchosen = { backgroundColor: colors.field, borderColor: colors.fieldOutline };

  return (
    <View role="radiogroup" aria-label={label} style={styles.pills}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            haptic="light"
            onPress={() => onChange(option.value)}
            style={[styles.pill, isChosen ? chosen : unchosen]}
          >
            {isChosen && <Icon name="checkmark" size={18} tone="accent" />}
            <AppText variant="strong" tone={isChosen ? 'accent' : 'supporting'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    borderWidth: 1,
  },
});
