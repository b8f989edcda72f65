import { v5 as createUuidV5 } from 'uuid';

/** Returns the same UUID on every device and on the server for one `sourceId` and `key`. */
export function deriveId(sourceId: string, key: string): string {
  return createUuidV5(key, sourceId);
}
