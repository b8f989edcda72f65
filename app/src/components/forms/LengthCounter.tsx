import { countCharacters } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../primitives/Text';

const VISIBLE_FROM_RATIO = 0.85;

/** Appears near the limit and turns red past it. Fields never cut text, so a long paste loses nothing. */
export function LengthCounter({ text, lengthLimit }: { text: string; lengthLimit: number }): ReactElement | null {
  const characterCount = countCharacters(text.trim());
  if (characterCount < lengthLimit * VISIBLE_FROM_RATIO) {
    return null;
  }
  const isTooLong = characterCount > lengthLimit;
  return (
    <Text variant="caption" color={isTooLong ? 'danger' : 'onSurfaceVariant'} isTabular style={styles.counter}>
      {`${isTooLong ? 'Too long · ' : ''}${characterCount}/${lengthLimit}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  counter: { alignSelf: 'flex-end' },
});
