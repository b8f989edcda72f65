import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/tokens';
import { Text } from '../primitives/Text';

interface RowTimeProps {
  text: string;
  caption?: string;
  isOverdue?: boolean;
}

/** The two lines at the right of a row. */
export function RowTime({ text, caption, isOverdue }: RowTimeProps): ReactElement {
  return (
    <View style={styles.column}>
      <Text
        variant="detailStrong"
        color={isOverdue ? 'danger' : 'onSurface'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        isTabular
      >
        {text}
      </Text>
      {caption !== undefined && (
        <Text
          variant="detail"
          color={isOverdue ? 'danger' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          isTabular
        >
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
});
