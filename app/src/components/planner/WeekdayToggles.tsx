import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Theme } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_TARGET, radius, spacing } from '../../styles/tokens';
import { GradientFill } from '../primitives/GradientFill';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { WEEKDAYS } from './workingHoursText';

const TILE_MARGIN = 2;

interface WeekdayTogglesProps {
  selectedWeekdays: number[];
  onToggle: (isoWeekday: number) => void;
}

export function WeekdayToggles({ selectedWeekdays, onToggle }: WeekdayTogglesProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.row}>
      {WEEKDAYS.map(({ isoWeekday, name, shortName }) => {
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
            <View style={styles.tile}>
              {isSelected && <GradientFill style={StyleSheet.absoluteFill} />}
              <Text
                variant={isSelected ? 'detailStrong' : 'detail'}
                color={isSelected ? 'onGradient' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {shortName}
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
    row: { flexDirection: 'row', marginHorizontal: -TILE_MARGIN, marginVertical: spacing.xs },
    touchTarget: { flex: 1, paddingHorizontal: TILE_MARGIN },
    tile: {
      minHeight: MIN_TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.medium,
      backgroundColor: colors.surfaceVariant,
    },
  });
}
