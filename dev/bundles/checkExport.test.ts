import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { checkExport } from './checkExport';

const APP_SOURCE = '/app/App.tsx';
const ICON_FONT = { path: 'assets/icons', ext: 'ttf' };

interface BundleOptions {
  sizeBytes?: number;
  sources?: string[];
  assets?: { path: string; ext: string }[];
}

/** Returns the platform's entry in metadata.json. */
function writeBundle(exportDirectory: string, platform: string, options: BundleOptions = {}) {
  const { sizeBytes = 1000, sources = [APP_SOURCE], assets = [ICON_FONT] } = options;
  const bundle = `${platform}.hbc`;
  writeFileSync(join(exportDirectory, bundle), Buffer.alloc(sizeBytes));
  writeFileSync(join(exportDirectory, `${bundle}.map`), JSON.stringify({ sources }));
  return { bundle, assets };
}

/** Returns a temporary directory that is removed when the current test ends. */
function writeExport({ ios, android }: { ios?: BundleOptions; android?: BundleOptions }): string {
  const exportDirectory = mkdtempSync(join(tmpdir(), 'weeklane-export-'));
  onTestFinished(() => rmSync(exportDirectory, { recursive: true }));
  const fileMetadata = {
    ios: writeBundle(exportDirectory, 'ios', ios),
    android: writeBundle(exportDirectory, 'android', android),
  };
  writeFileSync(join(exportDirectory, 'metadata.json'), JSON.stringify({ fileMetadata }));
  return exportDirectory;
}

test('checkExport returns the size of each bundle below 6 MB', () => {
  const exportDirectory = writeExport({ ios: { sizeBytes: 1234 }, android: { sizeBytes: 5_999_999 } });

  expect(checkExport(exportDirectory)).toMatchObject([
    { platform: 'ios', sizeBytes: 1234 },
    { platform: 'android', sizeBytes: 5_999_999 },
  ]);
});

test.each(['ios', 'android'])('checkExport throws when the %s bundle reaches 6 MB', (platform) => {
  const exportDirectory = writeExport({ [platform]: { sizeBytes: 6_000_000 } });

  expect(() => checkExport(exportDirectory)).toThrow(`platform=${platform} has sizeBytes=6000000`);
});

test.each(['/dev/app/fakes/MemoryStorage.ts', '/node_modules/@weeklane/dev/ports.ts'])(
  'checkExport throws when a bundle holds %s',
  (devSource) => {
    const exportDirectory = writeExport({ android: { sources: [APP_SOURCE, devSource] } });

    expect(() => checkExport(exportDirectory)).toThrow(`platform=android holds files from dev/: ${devSource}`);
  },
);

test("checkExport accepts a file from a library's own dev directory", () => {
  const exportDirectory = writeExport({ ios: { sources: [APP_SOURCE, '/node_modules/library/dev/index.js'] } });

  expect(() => checkExport(exportDirectory)).not.toThrow();
});

test('checkExport throws when the source paths are not relative to the repository', () => {
  const exportDirectory = writeExport({ ios: { sources: ['/App.tsx'] } });

  expect(() => checkExport(exportDirectory)).toThrow('platform=ios does not list paths relative to the repository');
});

test.each(['ttf', 'otf'])('checkExport throws when the export holds a second font of type %s', (ext) => {
  const exportDirectory = writeExport({ android: { assets: [ICON_FONT, { path: 'assets/symbols', ext }] } });

  expect(() => checkExport(exportDirectory)).toThrow('fontCount=2, expected at most 1: assets/icons, assets/symbols');
});

test('checkExport does not count an image as a font', () => {
  const exportDirectory = writeExport({ ios: { assets: [ICON_FONT, { path: 'assets/logo', ext: 'png' }] } });

  expect(() => checkExport(exportDirectory)).not.toThrow();
});
