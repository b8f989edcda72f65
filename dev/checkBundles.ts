import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

/** Fails the production build if a bundle holds a file from this directory. */
const BUNDLE_DIRECTORY = join(import.meta.dirname, '../app/dist/_expo/static/js');
const DEV_SOURCE_PATTERN = /^\/dev\/|@weeklane\/dev\//;
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function listBundledSources(platform: string): string[] {
  const directory = join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => sourceMapSchema.parse(JSON.parse(readFileSync(join(directory, fileName), 'utf8'))).sources);
}

for (const platform of ['ios', 'android']) {
  const sources = listBundledSources(platform);
  if (!sources.includes('/app/App.tsx')) {
    throw new Error(`The source map of platform=${platform} does not list paths relative to the repository`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`The bundle of platform=${platform} holds files from dev/: ${devSources.join(', ')}`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
}
