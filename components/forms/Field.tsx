import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';
import MaskInput, { type Mask } from 'react-native-mask-input';

import { IconButton } from '@/components/controls/IconButton';
import { ErrorText } from '@/components/feedback/ErrorText';
import { fieldBox } from '@/components/forms/fieldBox';
import { AppText } from '@/components/text/AppText';
import { useColors } from '@/theme/colors';
import { radius, space } from '@/theme/layout';
import { typography } from '@/theme/typography';

export interface FieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry' | 'onFocus'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  hint?: string;
  error?: string;
  /** Hides the text, with a button to reveal it. */
  password?: boolean;
  mask?: Mask;
  ref?: Ref<TextInput>;
}

const VERBATIM: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

export function Field({
  label,
  hint,
  error,
  password = false,
  onChangeText,
  onBlur,
  ...inputProps
}: FieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const ringColor = error ? colors.ink.high : colors.ink.accent;
  const ring = { borderColor: ringColor, boxShadow: `0 0 0 1px ${ringColor}` };

  return (
    <View style={styles.field}>
      <AppText variant="strong">{label}</AppText>
      <View style={[fieldBox(colors), isFocused || error ? ring : null]}>
        <MaskInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          // On iOS, naming a return key also puts a Done bar above number pads, which have none.
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          placeholderTextColor={colors.ink.quiet}
          cursorColor={colors.ink.accent}
          {...(password && VERBATIM)}
          {...inputProps}
          secureTextEntry={password && !isRevealed}
          onChangeText={(masked) => onChangeText(masked)}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.ink.main },
          ]}
        />
        {password && (
          <IconButton
            plain
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <ErrorText text={error} />
      {hint && !error ? (
        <AppText variant="caption" tone="supporting">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: space.md,
    borderRadius: radius.field,
    fontFamily: typography.body.fontFamily,
    fontSize: 17,
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
