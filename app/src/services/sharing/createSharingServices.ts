import type { SharingServices } from './SharingServices';

export function createSharingServices(): SharingServices {
  return {};
}
