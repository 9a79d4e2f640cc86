import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChoiceProps } from '@/components/controls/choice';
import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/text/AppText';
import { useColors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';
import { FIXED_TEXT_MAX_SCALE } from '@/theme/typography';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const colors = useColors();
  const track = { backgroundColor: colors.track, borderColor: colors.hairline };
  const chosen = { backgroundColor: colors.card, borderColor: colors.ink.accent };

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, track]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            haptic="light"
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isChosen && chosen]}>
              <AppText
                variant={isChosen ? 'strong' : 'body'}
                tone={isChosen ? 'accent' : 'supporting'}
                maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}
                centered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.field, borderWidth: 1 },
  target: { flex: 1, padding: space.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radius.callout,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
