import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/tokens';
import { TextField, type TextFieldProps } from './TextField';

/** A large, letter-spaced field for a short code. */
export function CodeField(props: TextFieldProps): ReactElement {
  return (
    <TextField autoCorrect={false} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.input} {...props} />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 64,
    fontSize: 28,
    fontWeight: '700',
    letterSpacing: 6,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
