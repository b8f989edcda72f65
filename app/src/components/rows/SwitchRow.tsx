import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Touchable } from '../primitives/Touchable';
import { RowLayout, type RowContentProps } from './RowLayout';

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so the switch itself is hidden from screen readers and takes no touches. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={content.label}
      accessibilityHint={content.detail}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <RowLayout {...content}>
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            trackColor={{ true: colors.accent, false: colors.onSurfaceVariant }}
            thumbColor={colors.onGradient}
          />
        </View>
      </RowLayout>
    </Touchable>
  );
}
