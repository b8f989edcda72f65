import { addAbortSignal, PassThrough, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: Readable;
  isCompressible: boolean;
}

async function addEntries(zipFile: ZipFile, entries: AsyncIterable<ZipEntry>, signal: AbortSignal): Promise<void> {
  for await (const { path, content, isCompressible } of entries) {
    zipFile.addReadStream(content, path, { compress: isCompressible });
    await finished(addAbortSignal(signal, content));
  }
  zipFile.end();
}

/**
 * Requests an entry only when the previous one has been read, so memory use does not grow with the archive.
 * Destroying the returned stream closes the current entry, and a failing entry destroys the returned stream.
 */
export function createZipStream(entries: AsyncIterable<ZipEntry>): Readable {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  const abortController = new AbortController();
  output.once('close', () => abortController.abort());
  addEntries(zipFile, entries, abortController.signal).catch((error: unknown) => {
    output.destroy(new Error(`Cannot write a zip entry: ${String(error)}`, { cause: error }));
  });
  return output;
}
