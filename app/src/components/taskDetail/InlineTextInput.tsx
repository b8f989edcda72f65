import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useInputColorProps } from '../../hooks/layout/useInputColorProps';
import type { Theme } from '../../styles/theme';
import { MIN_TOUCH_TARGET, radius, spacing, typography, type TextVariant } from '../../styles/tokens';
import { FieldError } from '../forms/FieldError';
import { LengthCounter } from '../forms/LengthCounter';

interface InlineTextInputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** What a screen reader announces. */
  label: string;
  value: string;
  variant?: TextVariant;
  lengthLimit: number;
  errorMessage: string | null;
  onFocus?: () => void;
  onBlur: () => void;
}

const BORDER_WIDTH = 1;

/** Looks like plain text until it is focused, and grows with its content. */
export function InlineTextInput({
  label,
  variant = 'body',
  lengthLimit,
  errorMessage,
  onFocus,
  onBlur,
  ...inputProps
}: InlineTextInputProps): ReactElement {
  const colorProps = useInputColorProps();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const verticalPadding = (MIN_TOUCH_TARGET - typography[variant].lineHeight) / 2 - BORDER_WIDTH;

  function handleFocus(): void {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur();
  }

  return (
    <View>
      <TextInput
        aria-label={label}
        multiline
        scrollEnabled={false}
        autoComplete="off"
        {...colorProps}
        {...inputProps}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[
          styles.input,
          typography[variant],
          { paddingTop: verticalPadding, paddingBottom: verticalPadding },
          isFocused && styles.focusedInput,
          errorMessage !== null && styles.invalidInput,
        ]}
      />
      {(isFocused || errorMessage !== null) && (
        <View style={styles.footer}>
          <View style={styles.error}>
            <FieldError message={errorMessage} />
          </View>
          <LengthCounter text={inputProps.value} lengthLimit={lengthLimit} />
        </View>
      )}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    input: {
      minHeight: MIN_TOUCH_TARGET,
      marginHorizontal: -spacing.sm,
      paddingHorizontal: spacing.sm - BORDER_WIDTH,
      borderWidth: BORDER_WIDTH,
      borderColor: 'transparent',
      borderRadius: radius.small,
      color: colors.onSurface,
      textAlignVertical: 'top',
    },
    footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
    error: { flexGrow: 1, flexShrink: 1 },
    focusedInput: { borderColor: colors.accent, backgroundColor: colors.surface },
    invalidInput: { marginBottom: spacing.xs, borderColor: colors.danger, backgroundColor: colors.surface },
  });
}
