import type { FileServices } from './FileServices';

export function createFileServices(): FileServices {
  return {};
}
