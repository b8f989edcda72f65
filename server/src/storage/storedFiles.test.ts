import { expect, test } from 'vitest';
import { prepareStorageDirectory } from './storedFiles';

test('prepareStorageDirectory names STORAGE_DIRECTORY when its path is a file', async () => {
  const preparation = prepareStorageDirectory({ STORAGE_DIRECTORY: import.meta.filename });

  await expect(preparation).rejects.toThrow('Set STORAGE_DIRECTORY to a writable directory');
});
