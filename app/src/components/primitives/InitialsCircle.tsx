import type { ColorKey } from '@weeklane/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius } from '../../styles/tokens';
import { Text } from './Text';

interface InitialsCircleProps {
  initials: string;
  color: ColorKey;
  size: number;
  /** Drawn over the initials. */
  children?: ReactNode;
}

const MIN_FONT_SIZE = 12;
const FONT_SIZE_RATIO = 0.38;

export function InitialsCircle({ initials, color, size, children }: InitialsCircleProps): ReactElement {
  const { colors } = useTheme();
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * FONT_SIZE_RATIO));
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: colors[color] }]}>
      <Text variant="section" color="onFill" allowFontScaling={false} style={{ fontSize, lineHeight: size }}>
        {initials}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full, overflow: 'hidden' },
});
