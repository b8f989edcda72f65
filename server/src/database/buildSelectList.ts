/**
 * Formats each timestamptz column, which by convention is named `at` or `…At`, as Date.toISOString does.
 * The zone is an offset, because PostgreSQL would look up the name 'UTC' again for every value.
 */
export function buildSelectList(columns: string[]): string {
  return columns
    .map((column) =>
      column === 'at' || column.endsWith('At')
        ? `to_char("${column}" at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${column}"`
        : `"${column}"`,
    )
    .join(', ');
}
