import { once } from 'node:events';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createZipStream } from './createZipStream';

async function startUnfinishedArchive() {
  const content = new PassThrough();
  const output = createZipStream(Readable.from([{ path: 'video.mp4', content, isCompressible: false }]));
  await once(output, 'readable');
  return { content, output };
}

test('destroying the archive closes the entry that is being read', async () => {
  const { content, output } = await startUnfinishedArchive();

  await once(output.destroy(), 'close');

  expect(content.destroyed).toBe(true);
});

test('a read error fails the archive instead of ending it early', async () => {
  const { content, output } = await startUnfinishedArchive();

  content.destroy(new Error('EIO'));

  await expect(buffer(output)).rejects.toThrow('Cannot write a zip entry: Error: EIO');
});
