import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_TARGET, spacing } from '../../styles/tokens';
import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';

interface StackHeaderProps {
  title: string;
  /** Inline content of one line of text. */
  subtitle?: ReactNode;
  /** Shows a close button instead of a back arrow, for a screen that slides up. */
  isModal?: boolean;
  /** One IconButton. */
  action?: ReactNode;
}

export function StackHeader({ title, subtitle, isModal, action }: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <Text
          variant="cardTitle"
          role="heading"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="onSurfaceVariant"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 54, paddingHorizontal: 6 },
  titles: { flex: 1, paddingVertical: spacing.xs },
  action: { minWidth: MIN_TOUCH_TARGET },
});
