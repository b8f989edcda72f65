import type { Collection, Rows } from '@weeklane/domain';

type Row = Rows[Collection];

export interface Chunk {
  /** Part of the storage key. A changed chunk gets a new number. */
  number: number;
  rows: Row[];
  characterCount: number;
  isDirty: boolean;
}

/** A chunk takes new rows up to the target size, and is split when updates grow it past the maximum. */
const TARGET_CHUNK_CHARACTERS = 24_000;
const MAX_CHUNK_CHARACTERS = 32_000;

function splitRows(rows: Row[]): Row[][] {
  if (JSON.stringify(rows).length <= MAX_CHUNK_CHARACTERS) {
    return rows.length > 0 ? [rows] : [];
  }
  const rowGroups: Row[][] = [];
  let currentGroup: Row[] = [];
  let characterCount = Infinity;
  for (const row of rows) {
    if (characterCount >= TARGET_CHUNK_CHARACTERS) {
      currentGroup = [];
      characterCount = 0;
      rowGroups.push(currentGroup);
    }
    currentGroup.push(row);
    characterCount += JSON.stringify(row).length;
  }
  return rowGroups;
}

/** Assigns the confirmed rows of one collection to chunks, so that a changed row rewrites only its own chunk. */
export class CollectionChunks {
  /** Built on the first change, which keeps it out of start-up. */
  private chunksByRowId: Map<string, Chunk> | null = null;

  constructor(public chunks: Chunk[]) {}

  /** An undefined `row` removes the row. */
  applyChange(id: string, row: Row | undefined): void {
    const chunksByRowId = this.getChunksByRowId();
    const chunk = chunksByRowId.get(id);
    if (chunk) {
      chunk.rows = chunk.rows.filter((storedRow) => storedRow.id !== id);
      chunk.isDirty = true;
      chunksByRowId.delete(id);
    }
    if (row) {
      const targetChunk = chunk ?? this.getOpenChunk();
      targetChunk.rows.push(row);
      targetChunk.isDirty = true;
      chunksByRowId.set(id, targetChunk);
    }
  }

  /** Splits, renumbers and serializes the dirty chunks. They stay dirty until `markClean`. */
  serializeDirtyChunks(allocateNumber: () => number): { number: number; json: string }[] {
    const serializedChunks: { number: number; json: string }[] = [];
    const serializeRows = (rows: Row[]): Chunk => {
      const json = JSON.stringify(rows);
      const chunk = { number: allocateNumber(), rows, characterCount: json.length, isDirty: true };
      rows.forEach((row) => this.getChunksByRowId().set(row.id, chunk));
      serializedChunks.push({ number: chunk.number, json });
      return chunk;
    };
    this.chunks = this.chunks.flatMap((chunk) => (chunk.isDirty ? splitRows(chunk.rows).map(serializeRows) : [chunk]));
    return serializedChunks;
  }

  markClean(): void {
    for (const chunk of this.chunks) {
      chunk.isDirty = false;
    }
  }

  private getOpenChunk(): Chunk {
    const lastChunk = this.chunks.at(-1);
    if (lastChunk && lastChunk.characterCount < TARGET_CHUNK_CHARACTERS) {
      return lastChunk;
    }
    const chunk: Chunk = { number: 0, rows: [], characterCount: 0, isDirty: true };
    this.chunks.push(chunk);
    return chunk;
  }

  private getChunksByRowId(): Map<string, Chunk> {
    this.chunksByRowId ??= new Map(this.chunks.flatMap((chunk) => chunk.rows.map((row) => [row.id, chunk] as const)));
    return this.chunksByRowId;
  }
}
