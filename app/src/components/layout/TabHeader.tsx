import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../styles/tokens';
import { Text } from '../primitives/Text';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  /** IconButtons. */
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="title" role="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text
          variant="detail"
          color="onSurfaceVariant"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {subtitle}
        </Text>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.gutter,
  },
  titles: { flex: 1 },
});
