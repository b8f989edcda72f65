/** Returns null to leave the row out of the index. */
type IndexKeyGetter<Row> = (row: Row) => string | null;

const NO_ROWS: readonly never[] = [];

/** Rows by id, with an array that keeps its identity until one of the rows changes. */
class RowGroup<Row extends { id: string }> {
  private readonly rowsById = new Map<string, Row>();
  private cachedRows: readonly Row[] | null = null;

  get(id: string): Row | undefined {
    return this.rowsById.get(id);
  }

  listRows(): readonly Row[] {
    this.cachedRows ??= Array.from(this.rowsById.values());
    return this.cachedRows;
  }

  set(row: Row): void {
    this.rowsById.set(row.id, row);
    this.cachedRows = null;
  }

  delete(id: string): void {
    this.rowsById.delete(id);
    this.cachedRows = null;
  }
}

class RowIndex<Row extends { id: string }> {
  private readonly groupsByKey = new Map<string | null, RowGroup<Row>>();

  constructor(private readonly getKey: IndexKeyGetter<Row>) {}

  listRows(key: string): readonly Row[] {
    return this.groupsByKey.get(key)?.listRows() ?? NO_ROWS;
  }

  add(row: Row): void {
    const key = this.getKey(row);
    if (key === null) {
      return;
    }
    let group = this.groupsByKey.get(key);
    if (!group) {
      group = new RowGroup();
      this.groupsByKey.set(key, group);
    }
    group.set(row);
  }

  replace(previousRow: Row | undefined, row: Row): void {
    if (previousRow && this.getKey(previousRow) !== this.getKey(row)) {
      this.delete(previousRow);
    }
    this.add(row);
  }

  delete(row: Row): void {
    this.groupsByKey.get(this.getKey(row))?.delete(row.id);
  }
}

/**
 * A mutable in-memory table of immutable rows. A write takes constant time, and an index is built on first use.
 * Returned arrays are unordered and keep their identity until one of their rows changes, so they can key a cache.
 */
export class RowTable<Row extends { id: string }, IndexName extends string = never> {
  private readonly allRows = new RowGroup<Row>();
  private readonly indexes = new Map<string, RowIndex<Row>>();
  private revision = 0;

  constructor(private readonly indexKeyGetters: Record<IndexName, IndexKeyGetter<Row>>) {}

  /** Increases with every write to this table. */
  getRevision(): number {
    return this.revision;
  }

  get(id: string): Row | undefined {
    return this.allRows.get(id);
  }

  listAll(): readonly Row[] {
    return this.allRows.listRows();
  }

  listBy(indexName: IndexName, key: string): readonly Row[] {
    return (this.indexes.get(indexName) ?? this.buildIndex(indexName)).listRows(key);
  }

  set(row: Row): void {
    // Start-up inserts every row before the first index exists.
    if (this.indexes.size > 0) {
      const previousRow = this.allRows.get(row.id);
      this.indexes.forEach((index) => index.replace(previousRow, row));
    }
    this.allRows.set(row);
    this.revision += 1;
  }

  delete(id: string): void {
    const row = this.allRows.get(id);
    if (row) {
      this.indexes.forEach((index) => index.delete(row));
      this.allRows.delete(id);
      this.revision += 1;
    }
  }

  private buildIndex(indexName: IndexName): RowIndex<Row> {
    const index = new RowIndex(this.indexKeyGetters[indexName]);
    this.listAll().forEach((row) => index.add(row));
    this.indexes.set(indexName, index);
    return index;
  }
}
