import type { FileServices } from '@weeklane/app/src/services/files/FileServices';

export function createBrowserFileServices(): FileServices {
  return {};
}
