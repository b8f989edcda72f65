import type { ColorKey } from '@weeklane/domain';

export const LIGHT_COLORS = {
  background: '#f8f9fa',
  surface: '#ffffff',
  surfaceVariant: '#eef0f3',
  outline: '#dee2e6',
  onSurface: '#212529',
  onSurfaceVariant: '#5f6770',
  accent: '#237a36',
  accentContainer: '#ebfbee',
  danger: '#c92a2a',
  dangerContainer: '#fff0f0',
  warning: '#a84d00',
  warningContainer: '#fff4e6',
  info: '#1864ab',
  infoContainer: '#e7f5ff',
  /** Text on a solid accent, danger or color-key fill. */
  onFill: '#ffffff',
  onGradient: '#ffffff',
  inverseSurface: '#212529',
  onInverseSurface: '#f1f3f5',
  inverseAccent: '#69db7c',
  scrim: '#00000073',
  shadow: '#000000',
};

export type ThemeColors = typeof LIGHT_COLORS;

export const DARK_COLORS: ThemeColors = {
  background: '#0f1117',
  surface: '#1a1d27',
  surfaceVariant: '#252836',
  outline: '#2d3142',
  onSurface: '#f1f3f5',
  onSurfaceVariant: '#a1a8b3',
  accent: '#51cf66',
  accentContainer: '#12301a',
  danger: '#ff8787',
  dangerContainer: '#351a1c',
  warning: '#ffc078',
  warningContainer: '#33240f',
  info: '#74c0fc',
  infoContainer: '#12263a',
  onFill: '#0f1117',
  onGradient: '#ffffff',
  inverseSurface: '#3a3f52',
  onInverseSurface: '#f1f3f5',
  inverseAccent: '#8ce99a',
  scrim: '#000000a6',
  shadow: '#000000',
};

export const ACCENT_GRADIENT = ['#28853b', '#1e6b2c'] as const;

export const LIGHT_KEY_COLORS: Record<ColorKey, string> = {
  green: '#237a36',
  teal: '#0b7285',
  blue: '#1864ab',
  violet: '#6741d9',
  pink: '#c2255c',
  orange: '#c2410c',
  yellow: '#8a6500',
  gray: '#495057',
};

export const DARK_KEY_COLORS: Record<ColorKey, string> = {
  green: '#51cf66',
  teal: '#3bc9db',
  blue: '#74c0fc',
  violet: '#b197fc',
  pink: '#faa2c1',
  orange: '#ffa94d',
  yellow: '#ffd43b',
  gray: '#adb5bd',
};
