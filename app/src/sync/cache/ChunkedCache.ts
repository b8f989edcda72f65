import { COLLECTIONS, getTable, type Collection, type Dataset, type Rows } from '@weeklane/domain';
import { z } from 'zod';
import { readValue, type KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { parseStoredJson } from '../../services/storage/parseStoredJson';
import type { RowChange } from '../RowChange';
import { CollectionChunks, type Chunk } from './CollectionChunks';

const CACHE_FORMAT_VERSION = 1;
const MANIFEST_KEY = 'manifest';

const checkpointSchema = z.object({
  cursor: z.string().nullable(),
  /** Server time minus device time. */
  clockOffsetMs: z.number(),
  /** False until a first download has reached its last page. */
  hasCompleteCopy: z.boolean(),
});
export type Checkpoint = z.output<typeof checkpointSchema>;

const manifestSchema = z.object({
  formatVersion: z.literal(CACHE_FORMAT_VERSION),
  checkpoint: checkpointSchema,
  /** By collection: each chunk's number and character count. */
  chunks: z.record(z.string(), z.array(z.tuple([z.number(), z.number()]))),
});
type Manifest = z.output<typeof manifestSchema>;

/** The rows were validated when they were pulled; validating each again would dominate start-up. */
const chunkRowsSchema = z.custom<Rows[Collection][]>(Array.isArray);

/**
 * The confirmed rows in storage. A save writes changed chunks under new keys, then the manifest, then deletes
 * unreferenced chunks, so that a crash at any point leaves rows that match the stored cursor.
 */
export class ChunkedCache {
  private chunksByCollection = new Map(COLLECTIONS.map((collection) => [collection, new CollectionChunks([])]));
  private storedChunkKeys = new Set<string>();
  private lastChunkNumber = 0;

  constructor(private readonly storage: KeyValueStorage) {}

  /** Returns null, and adds no row to `data`, when the cache is missing or corrupt. */
  async loadInto(data: Dataset): Promise<Checkpoint | null> {
    const chunkKeys = (await this.storage.getAllKeys()).filter((key) => key !== MANIFEST_KEY);
    this.storedChunkKeys = new Set(chunkKeys);
    this.lastChunkNumber = chunkKeys.reduce((lastNumber, key) => Math.max(lastNumber, Number(key)), 0);

    const manifest = parseStoredJson(manifestSchema, await readValue(this.storage, MANIFEST_KEY));
    const chunksByCollection = manifest && (await this.readChunks(manifest));
    if (!chunksByCollection) {
      return null;
    }
    this.chunksByCollection = chunksByCollection;
    for (const [collection, { chunks }] of chunksByCollection) {
      const table = getTable(data, collection);
      chunks.forEach((chunk) => chunk.rows.forEach((row) => table.set(row)));
    }
    return manifest.checkpoint;
  }

  /** After a failed save, the next one also writes these changes. Saves must not overlap. */
  async save(changes: RowChange[], checkpoint: Checkpoint): Promise<void> {
    changes.forEach(({ collection, id, row }) => this.chunksByCollection.get(collection)?.applyChange(id, row));
    const collections = [...this.chunksByCollection.values()];
    const chunkEntries = collections
      .flatMap((collection) => collection.serializeDirtyChunks(() => ++this.lastChunkNumber))
      .map(({ number, json }): [string, string] => [String(number), json]);
    chunkEntries.forEach(([key]) => this.storedChunkKeys.add(key));

    await this.storage.multiSet(chunkEntries);
    await this.storage.multiSet([[MANIFEST_KEY, JSON.stringify(this.buildManifest(checkpoint))]]);
    collections.forEach((collection) => collection.markClean());

    const referencedKeys = new Set(collections.flatMap(({ chunks }) => chunks.map((chunk) => String(chunk.number))));
    await this.storage.multiRemove([...this.storedChunkKeys].filter((key) => !referencedKeys.has(key)));
    this.storedChunkKeys = referencedKeys;
  }

  private buildManifest(checkpoint: Checkpoint): Manifest {
    const manifest: Manifest = { formatVersion: CACHE_FORMAT_VERSION, checkpoint, chunks: {} };
    for (const [collection, { chunks }] of this.chunksByCollection) {
      manifest.chunks[collection] = chunks.map((chunk) => [chunk.number, chunk.characterCount]);
    }
    return manifest;
  }

  private async readChunks(manifest: Manifest): Promise<Map<Collection, CollectionChunks> | null> {
    const jsonByKey = new Map(await this.storage.multiGet([...this.storedChunkKeys]));
    const chunksByCollection = new Map<Collection, CollectionChunks>();
    for (const collection of COLLECTIONS) {
      const chunks: Chunk[] = [];
      for (const [number, characterCount] of manifest.chunks[collection] ?? []) {
        const json = jsonByKey.get(String(number));
        const rows = json?.length === characterCount ? parseStoredJson(chunkRowsSchema, json) : undefined;
        if (!rows) {
          return null;
        }
        chunks.push({ number, rows, characterCount, isDirty: false });
      }
      chunksByCollection.set(collection, new CollectionChunks(chunks));
    }
    return chunksByCollection;
  }
}
