// The panel sits outside the app's providers, so it cannot use the app's components.
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, Text, TextInput, View } from 'react-native';

import { darkColors as colors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';

const CONTROL_HEIGHT = 44;

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text role="heading" style={styles.heading}>
        {title}
      </Text>
      <View style={styles.wrap}>{children}</View>
    </View>
  );
}

interface KeyProps {
  label: string;
  onPress: () => void;
  /** Makes it a switch. */
  isOn?: boolean;
}

export function Key({ label, onPress, isOn }: KeyProps): ReactElement {
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={onPress}
      style={({ pressed }) => [styles.key, isOn && styles.keyOn, pressed && styles.pressed]}
    >
      <Text style={[styles.label, isOn && styles.labelOn]}>{label}</Text>
    </Pressable>
  );
}

interface NumberBoxProps {
  label: string;
  value: string;
  onChangeText: (typed: string) => void;
}

export function NumberBox({ label, ...input }: NumberBoxProps): ReactElement {
  return (
    <TextInput
      {...input}
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.ink.quiet}
      inputMode="decimal"
      style={[styles.label, styles.box]}
    />
  );
}

export function Note({ children }: PropsWithChildren): ReactElement {
  return (
    <Text selectable style={styles.note}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  heading: { color: colors.ink.accent, fontSize: 13, fontWeight: '700' },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  key: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
  keyOn: { backgroundColor: colors.ink.accent },
  pressed: { opacity: 0.6 },
  label: { color: colors.ink.main, fontSize: 14 },
  labelOn: { color: colors.ink.onFill },
  box: {
    width: 128,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: radius.field,
  },
  note: { width: '100%', color: colors.ink.supporting, fontSize: 13 },
});
