import { join } from 'node:path';
import { checkExport } from './bundles/checkExport';

const EXPORT_DIRECTORY = join(import.meta.dirname, '../app/dist');

for (const { platform, sizeBytes, sources } of checkExport(EXPORT_DIRECTORY)) {
  console.log(
    `The ${platform} bundle has ${sizeBytes.toLocaleString('en-US')} bytes in ${sources.length} modules, none from dev/.`,
  );
}
