import { buildSearchExcerpt } from '@weeklane/domain';
import type { ComponentProps, ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Theme } from '../../styles/theme';
import { Text } from '../primitives/Text';

interface HighlightedTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
  terms: string[];
}

/** Shows the part of `text` around its first match, with every match highlighted. */
export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <Text {...textProps}>
      {buildSearchExcerpt(text, terms).map((segment, index) => (
        <NativeText key={index} style={segment.isMatch && styles.match}>
          {segment.text}
        </NativeText>
      ))}
    </Text>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    match: { fontWeight: '700', color: colors.accent, backgroundColor: colors.accentContainer },
  });
}
