import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/tokens';
import { Text } from '../primitives/Text';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

/** Hidden from screen readers, because each DayCell names its weekday. */
export function WeekdayLabels(): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {WEEKDAY_INITIALS.map((initial, index) => (
        <Text
          key={index}
          variant="captionStrong"
          color="onSurfaceVariant"
          isCentered
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.label}
        >
          {initial}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: 2 },
  label: { flex: 1 },
});
