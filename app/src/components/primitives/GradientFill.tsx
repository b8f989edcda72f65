import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ACCENT_GRADIENT } from '../../styles/colors';

interface GradientFillProps {
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function GradientFill({ style, children }: GradientFillProps): ReactElement {
  return (
    <LinearGradient colors={ACCENT_GRADIENT} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={style}>
      {children}
    </LinearGradient>
  );
}
