import { COLOR_KEYS } from '@weeklane/domain';
import { describe, expect, test } from 'vitest';
import { ACCENT_GRADIENT } from './colors';
import { DARK_THEME, getToneBackground, getToneForeground, LIGHT_THEME, type ColorName, type Tone } from './theme';

/** WCAG 2.2 level AA for text of normal size. */
const MIN_CONTRAST_RATIO = 4.5;

const FILL_COLORS = ['accent', 'danger', 'warning', 'info', ...COLOR_KEYS] as const;
const TEXT_COLORS: ColorName[] = ['onSurface', 'onSurfaceVariant', ...FILL_COLORS];
const TONES: Tone[] = ['neutral', ...FILL_COLORS];

const CHANNEL_INDEXES = { red: 0, green: 1, blue: 2, alpha: 3 };

/** `color` is #rrggbb or #rrggbbaa. Returns a value from 0 to 1. */
function parseChannel(color: string, channel: keyof typeof CHANNEL_INDEXES): number {
  const startIndex = 1 + 2 * CHANNEL_INDEXES[channel];
  return Number.parseInt(color.padEnd(9, 'f').slice(startIndex, startIndex + 2), 16) / 255;
}

/** The relative luminance, as WCAG defines it, of `color` drawn over the opaque `baseColor`. */
function calculateLuminance(color: string, baseColor = color): number {
  const alpha = parseChannel(color, 'alpha');

  function linearizeChannel(channel: 'red' | 'green' | 'blue'): number {
    const value = alpha * parseChannel(color, channel) + (1 - alpha) * parseChannel(baseColor, channel);
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }

  return 0.2126 * linearizeChannel('red') + 0.7152 * linearizeChannel('green') + 0.0722 * linearizeChannel('blue');
}

function calculateContrastRatio(textColor: string, backgroundColor: string, baseColor?: string): number {
  const luminances = [calculateLuminance(textColor), calculateLuminance(backgroundColor, baseColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  { textColor: '#000000', backgroundColor: '#ffffff', expectedRatio: 21 },
  { textColor: '#777777', backgroundColor: '#ffffff', expectedRatio: 4.48 },
  { textColor: '#ffffff', backgroundColor: '#00000088', expectedRatio: 4.48 },
])('$textColor on $backgroundColor over white has a contrast ratio of $expectedRatio', (example) => {
  const ratio = calculateContrastRatio(example.textColor, example.backgroundColor, '#ffffff');

  expect(ratio).toBeCloseTo(example.expectedRatio);
});

describe.each([
  { themeName: 'light', theme: LIGHT_THEME },
  { themeName: 'dark', theme: DARK_THEME },
])('in the $themeName theme the contrast ratio is at least 4.5', ({ theme }) => {
  const { colors } = theme;

  describe.each(['background', 'surface'] as const)('over %s', (surfaceName) => {
    test.each(TEXT_COLORS)('for %s text', (colorName) => {
      const ratio = calculateContrastRatio(colors[colorName], colors[surfaceName]);

      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });

    test.each(TONES)('for a pill or banner with tone=%s', (tone) => {
      const textColor = colors[getToneForeground(tone)];

      const ratio = calculateContrastRatio(textColor, getToneBackground(theme, tone), colors[surfaceName]);

      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });
  });

  test.each<[ColorName, ColorName]>([
    ['onSurface', 'surfaceVariant'],
    ['onSurfaceVariant', 'surfaceVariant'],
    ['accent', 'surfaceVariant'],
    ['danger', 'surfaceVariant'],
    ['onInverseSurface', 'inverseSurface'],
    ['inverseAccent', 'inverseSurface'],
    ...FILL_COLORS.map((fillName): [ColorName, ColorName] => ['onFill', fillName]),
  ])('for %s text on %s', (colorName, backgroundName) => {
    const ratio = calculateContrastRatio(colors[colorName], colors[backgroundName]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test.each(ACCENT_GRADIENT)('for onGradient text on the gradient stop %s', (stopColor) => {
    expect(calculateContrastRatio(colors.onGradient, stopColor)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
