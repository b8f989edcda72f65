import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import { spacing } from '../../styles/tokens';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { RowLayout, type RowContentProps } from './RowLayout';

interface ListRowProps extends RowContentProps {
  /** The row's current value. Screen readers announce it after the label, and a large font scale moves it below. */
  value?: string;
  /** Shown in place of the plain `value` text. */
  trailing?: ReactNode;
  /** Without it the row is read-only and has no chevron. */
  onPress?: () => void;
  /** False for an action that opens nothing. */
  hasChevron?: boolean;
}

export function ListRow({ value, trailing, onPress, hasChevron = true, ...content }: ListRowProps): ReactElement {
  const accessibilityLabel = [content.label, value, content.detail].filter(Boolean).join(', ');
  const isStacked = useIsLargeFontScale() && value !== undefined;
  const valueText = value !== undefined && (
    <Text color="onSurfaceVariant" numberOfLines={isStacked ? 3 : 1} style={styles.value}>
      {value}
    </Text>
  );
  const valueContent = trailing ?? valueText;
  const row = (
    <RowLayout {...content} footer={isStacked && valueContent}>
      <View style={styles.trailing}>
        {!isStacked && valueContent}
        {onPress && hasChevron && !content.isDestructive && <Icon name="chevron-right" />}
      </View>
    </RowLayout>
  );

  return onPress ? (
    <Touchable label={accessibilityLabel} onPress={() => onPress()}>
      {row}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel}>
      {row}
    </View>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '58%' },
  value: { flexShrink: 1, minWidth: 0 },
});
