import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Theme } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_TARGET, radius, spacing } from '../../styles/tokens';
import { GradientFill } from '../primitives/GradientFill';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const FADE_DURATION_MS = 140;

function SelectionFill({ isVisible }: { isVisible: boolean }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <GradientFill style={styles.selection} />
    </Animated.View>
  );
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <SelectionFill isVisible={isSelected} />
            <Text
              variant="detailStrong"
              color={isSelected ? 'onGradient' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              isCentered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radius.medium, backgroundColor: colors.surfaceVariant },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: MIN_TOUCH_TARGET,
      paddingHorizontal: spacing.sm,
      paddingVertical: 6,
      justifyContent: 'center',
    },
    selection: { flex: 1, margin: 3, borderRadius: radius.medium - 3 },
  });
}
