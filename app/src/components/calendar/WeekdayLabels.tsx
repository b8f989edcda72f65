import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WEEKDAYS } from '../../config/weekdays';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/tokens';
import { Text } from '../primitives/Text';

/** Hidden from screen readers, because each DayCell names its weekday. */
export const WeekdayLabels = memo(function WeekdayLabels(): ReactElement {
  return (
    <View aria-hidden style={styles.row}>
      {WEEKDAYS.map(({ name }) => (
        <Text
          key={name}
          variant="captionStrong"
          color="onSurfaceVariant"
          isCentered
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.label}
        >
          {name.charAt(0)}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: 2 },
  label: { flex: 1 },
});
