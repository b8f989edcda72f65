import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useInputColorProps } from '../../hooks/layout/useInputColorProps';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { IsInsideSheetContext } from '../overlays/Sheet';
import { Text } from '../primitives/Text';
import { FieldError } from './FieldError';
import { LengthCounter } from './LengthCounter';

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** The label is still announced by screen readers. */
  isLabelHidden?: boolean;
  errorMessage?: string | null;
  /** Shows a counter near the limit. The caller must not save text past it. */
  lengthLimit?: number;
  trailing?: ReactNode;
  inputRef?: RefObject<TextInput | null>;
}

export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  lengthLimit,
  trailing,
  inputRef,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colorProps = useInputColorProps();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInsideSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="label" color="onSurfaceVariant" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, Boolean(errorMessage) && styles.invalidBox]}>
        <Input
          aria-label={label}
          {...colorProps}
          autoComplete="off"
          {...inputProps}
          ref={(input: TextInput | null | undefined) => {
            if (inputRef) {
              inputRef.current = input ?? null;
            }
          }}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, inputProps.style]}
        />
        {trailing}
      </View>
      {lengthLimit !== undefined && <LengthCounter text={inputProps.value} lengthLimit={lengthLimit} />}
      <FieldError message={errorMessage} />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    field: { gap: spacing.sm },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radius.medium,
      backgroundColor: colors.background,
    },
    focusedBox: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
    invalidBox: { borderColor: colors.danger, boxShadow: `0 0 0 0 ${colors.danger}` },
    input: { flex: 1, minWidth: 0, minHeight: 50, paddingHorizontal: 14, fontSize: 16, color: colors.onSurface },
    multilineInput: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
  });
}
