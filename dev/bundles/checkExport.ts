import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const PLATFORMS = ['ios', 'android'] as const;
const BUNDLE_SIZE_LIMIT_BYTES = 6_000_000;
/** Text uses the system font, so every exported font is an icon font. */
const MAX_FONT_COUNT = 1;
const FONT_EXTENSIONS = ['ttf', 'otf'];
const DEV_SOURCE_PATTERN = /^\/dev\/|@weeklane\/dev\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string(), ext: z.string() })) }),
  ),
});

export interface Bundle {
  platform: string;
  sizeBytes: number;
  sources: string[];
  fontPaths: string[];
}

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function readBundles(exportDirectory: string): Bundle[] {
  const { fileMetadata } = metadataSchema.parse(readJson(join(exportDirectory, 'metadata.json')));
  return PLATFORMS.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    const bundlePath = join(exportDirectory, bundle);
    return {
      platform,
      sizeBytes: statSync(bundlePath).size,
      sources: sourceMapSchema.parse(readJson(`${bundlePath}.map`)).sources,
      fontPaths: assets.filter(({ ext }) => FONT_EXTENSIONS.includes(ext)).map(({ path }) => path),
    };
  });
}

function checkSources({ platform, sources }: Bundle): void {
  if (!sources.includes('/app/App.tsx')) {
    throw new Error(`The source map of platform=${platform} does not list paths relative to the repository`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`The bundle of platform=${platform} holds files from dev/: ${devSources.join(', ')}`);
  }
}

function checkSize({ platform, sizeBytes }: Bundle): void {
  if (sizeBytes >= BUNDLE_SIZE_LIMIT_BYTES) {
    throw new Error(
      `The bundle of platform=${platform} has sizeBytes=${sizeBytes}, expected less than ${BUNDLE_SIZE_LIMIT_BYTES}`,
    );
  }
}

function checkFontCount(bundles: Bundle[]): void {
  const fontPaths = [...new Set(bundles.flatMap((bundle) => bundle.fontPaths))];
  if (fontPaths.length > MAX_FONT_COUNT) {
    throw new Error(
      `The export has fontCount=${fontPaths.length}, expected at most ${MAX_FONT_COUNT}: ${fontPaths.join(', ')}`,
    );
  }
}

/**
 * Returns the bundles that `expo export --source-maps` wrote to `exportDirectory`.
 * Throws if one holds a file from dev/ or reaches BUNDLE_SIZE_LIMIT_BYTES, or if the fonts exceed MAX_FONT_COUNT.
 */
export function checkExport(exportDirectory: string): Bundle[] {
  const bundles = readBundles(exportDirectory);
  for (const bundle of bundles) {
    checkSources(bundle);
    checkSize(bundle);
  }
  checkFontCount(bundles);
  return bundles;
}
