import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WEEKDAYS } from '../../config/weekdays';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Theme } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_TARGET, radius, spacing } from '../../styles/tokens';
import { GradientFill } from '../primitives/GradientFill';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const CIRCLE_SIZE = 38;

interface WeekdayTogglesProps {
  selectedWeekdays: number[];
  onToggle: (isoWeekday: number) => void;
}

export function WeekdayToggles({ selectedWeekdays, onToggle }: WeekdayTogglesProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.row}>
      {WEEKDAYS.map(({ isoWeekday, name }) => {
        const isSelected = selectedWeekdays.includes(isoWeekday);
        return (
          <Touchable
            key={isoWeekday}
            role="checkbox"
            label={name}
            aria-checked={isSelected}
            onPress={() => onToggle(isoWeekday)}
            style={styles.touchTarget}
          >
            <View style={styles.circle}>
              {isSelected && <GradientFill style={StyleSheet.absoluteFill} />}
              <Text
                variant="detailStrong"
                color={isSelected ? 'onGradient' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {name.slice(0, 2)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    // The negative margin keeps seven touch targets at MIN_TOUCH_TARGET on a 360-point screen.
    row: { flexDirection: 'row', marginHorizontal: -spacing.xs, paddingVertical: spacing.sm },
    touchTarget: { flex: 1, minHeight: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
    circle: {
      width: CIRCLE_SIZE,
      height: CIRCLE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.full,
      backgroundColor: colors.surfaceVariant,
    },
  });
}
