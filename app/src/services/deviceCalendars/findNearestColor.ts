import type { DeviceEvent } from '@weeklane/domain';

type EventColor = DeviceEvent['color'];

const HEX_COLOR_PATTERN = /^#[\da-f]{6}/i;
/** A color whose channels (0 to 255) differ by less has no recognizable hue. */
const MIN_CHROMA = 32;

/** Sorted by `maxHue` in degrees. Red maps to its neighbors, because the theme reserves it for overdue and errors. */
const HUE_RANGES: { maxHue: number; color: EventColor }[] = [
  { maxHue: 40, color: 'orange' },
  { maxHue: 70, color: 'yellow' },
  { maxHue: 165, color: 'green' },
  { maxHue: 195, color: 'teal' },
  { maxHue: 245, color: 'blue' },
  { maxHue: 300, color: 'violet' },
  { maxHue: 360, color: 'pink' },
];

function calculateHue(red: number, green: number, blue: number): number {
  const radians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return ((radians * 180) / Math.PI + 360) % 360;
}

/** Maps a calendar's color to a theme color, which has sufficient contrast in both color schemes. */
export function findNearestColor(hexColor: string | null): EventColor {
  if (hexColor === null || !HEX_COLOR_PATTERN.test(hexColor)) {
    return 'gray';
  }
  const red = parseInt(hexColor.slice(1, 3), 16);
  const green = parseInt(hexColor.slice(3, 5), 16);
  const blue = parseInt(hexColor.slice(5, 7), 16);
  if (Math.max(red, green, blue) - Math.min(red, green, blue) < MIN_CHROMA) {
    return 'gray';
  }
  const hue = calculateHue(red, green, blue);
  return HUE_RANGES.find(({ maxHue }) => hue < maxHue)?.color ?? 'gray';
}
