import type { ColorKey } from '@weeklane/domain';
import type { ViewStyle } from 'react-native';
import { DARK_COLORS, DARK_KEY_COLORS, LIGHT_COLORS, LIGHT_KEY_COLORS, type ThemeColors } from './colors';
import { radius } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors & Record<ColorKey, string>;
  /** The surface, outline and shadow of a card. */
  card: ViewStyle;
  /** The shadow of something that floats above the content. */
  raisedShadow: string;
}

/** A theme token or a stored color key. */
export type ColorName = keyof Theme['colors'];

/** Names a foreground color together with the tinted background that it is readable on. */
export type Tone = 'neutral' | 'accent' | 'danger' | 'warning' | 'info' | ColorKey;

const HEX_ALPHA = { cardShadow: '0d', raisedShadow: '3d', tint: '24' };

function createTheme(isDark: boolean, colors: Theme['colors']): Theme {
  return {
    isDark,
    colors,
    card: {
      backgroundColor: colors.surface,
      borderColor: colors.outline,
      borderWidth: 1,
      borderRadius: radius.medium,
      boxShadow: `0 1px 3px ${colors.shadow}${HEX_ALPHA.cardShadow}`,
    },
    raisedShadow: `0 6px 16px ${colors.shadow}${HEX_ALPHA.raisedShadow}`,
  };
}

export const LIGHT_THEME = createTheme(false, { ...LIGHT_COLORS, ...LIGHT_KEY_COLORS });
export const DARK_THEME = createTheme(true, { ...DARK_COLORS, ...DARK_KEY_COLORS });

export function getToneForeground(tone: Tone): ColorName {
  return tone === 'neutral' ? 'onSurfaceVariant' : tone;
}

export function getToneBackground({ colors }: Theme, tone: Tone): string {
  switch (tone) {
    case 'neutral':
      return colors.surfaceVariant;
    case 'accent':
    case 'danger':
    case 'warning':
    case 'info':
      return colors[`${tone}Container`];
    default:
      // The dark theme's shade is the brighter one, so in the light theme its tint leaves more contrast.
      return DARK_KEY_COLORS[tone] + HEX_ALPHA.tint;
  }
}
