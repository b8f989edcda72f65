import type { FileServices } from '@weeklane/app/src/services/files/FileServices';

export type FakeFileServices = FileServices;

export function createFakeFileServices(): FakeFileServices {
  return {};
}
