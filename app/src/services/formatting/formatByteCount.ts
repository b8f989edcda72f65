const UNITS = ['kB', 'MB', 'GB', 'TB'];
const UNIT_FACTOR = 1000;

function roundForDisplay(value: number): number {
  return value < 100 ? Math.round(value * 10) / 10 : Math.round(value);
}

/** "512 B", "1.5 MB", "10 GB". The units are decimal, like the plan limits. */
export function formatByteCount(byteCount: number): string {
  let value = byteCount;
  let unit = 'B';
  for (const largerUnit of UNITS) {
    if (roundForDisplay(value) >= UNIT_FACTOR) {
      value /= UNIT_FACTOR;
      unit = largerUnit;
    }
  }
  return `${roundForDisplay(value)} ${unit}`;
}
