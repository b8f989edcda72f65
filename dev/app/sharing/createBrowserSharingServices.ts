import type { SharingServices } from '@weeklane/app/src/services/sharing/SharingServices';

export function createBrowserSharingServices(): SharingServices {
  return {};
}
