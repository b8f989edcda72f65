interface MergeableRow {
  updatedAt: string;
  /** The time of each field's last write. Only the server stores it, so a pending mutation wins on its device. */
  writeTimes?: Record<string, string>;
}

interface MergeResult<Row> {
  row: Row;
  supersededFields: string[];
}

/** Fields that share the write time of another field, and so merge as one with it. */
const SHARED_WRITE_TIME_KEYS: Record<string, string> = { end: 'start', allDay: 'start' };

/** Last write wins for each field; a tie goes to this write. An undefined value in `changes` is no change. */
export function mergeFields<Row extends MergeableRow>(
  row: Row,
  changes: Partial<NoInfer<Row>>,
  writeTime: string,
): MergeResult<Row> {
  const acceptedChanges: Record<string, unknown> = {};
  const writeTimes = { ...row.writeTimes };
  const supersededFields: string[] = [];
  let { updatedAt } = row;

  for (const [field, value] of Object.entries(changes)) {
    if (value === undefined) {
      continue;
    }
    const writeTimeKey = SHARED_WRITE_TIME_KEYS[field] ?? field;
    if (writeTime < (writeTimes[writeTimeKey] ?? writeTime)) {
      supersededFields.push(field);
      continue;
    }
    acceptedChanges[field] = value;
    writeTimes[writeTimeKey] = writeTime;
    updatedAt = writeTime > updatedAt ? writeTime : updatedAt;
  }

  return { row: { ...row, ...acceptedChanges, updatedAt, writeTimes }, supersededFields };
}
