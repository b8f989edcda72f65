import { COLOR_KEYS, type ColorKey } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../styles/tokens';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

interface ColorPickerProps {
  value: ColorKey;
  onChange: (color: ColorKey) => void;
}

const COLOR_LABELS: Record<ColorKey, string> = {
  green: 'Green',
  teal: 'Teal',
  blue: 'Blue',
  violet: 'Violet',
  pink: 'Pink',
  orange: 'Orange',
  yellow: 'Yellow',
  gray: 'Grey',
};

/** Extends into the screen gutter, so that eight touch targets of 44 pt fit a 360 pt screen. */
export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.row}>
      {COLOR_KEYS.map((color) => (
        <Touchable
          key={color}
          label={COLOR_LABELS[color]}
          role="radio"
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.touchTarget}
        >
          <View style={[styles.swatch, { backgroundColor: colors[color] }]}>
            {color === value && <Icon name="check" color="onFill" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -spacing.sm },
  touchTarget: {
    flexGrow: 1,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: { width: 32, height: 32, borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
});
