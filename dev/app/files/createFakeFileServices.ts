import { FakeFileService } from './FakeFileService';

export interface FakeFileServices {
  files: FakeFileService;
}

export function createFakeFileServices(): FakeFileServices {
  return { files: new FakeFileService() };
}
