import type { SharingServices } from '@weeklane/app/src/services/sharing/SharingServices';

export type FakeSharingServices = SharingServices;

export function createFakeSharingServices(): FakeSharingServices {
  return {};
}
