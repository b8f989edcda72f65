import { DomainError } from '@weeklane/domain';
import { NO_RESPONSE_STATUS_CODE } from '../api/apiClient';

type FileErrorCode = 'camera_denied' | 'camera_unavailable' | 'file_unreadable' | 'file_unwritable' | 'file_unopenable';

/** A failure of the device's camera, pickers or file system. */
export class FileError extends DomainError {
  constructor(code: FileErrorCode, message: string) {
    super(NO_RESPONSE_STATUS_CODE, code, message);
  }
}

/** Native modules throw untyped errors. This converts them to a FileError with `errorCode`. */
export async function runFileOperation<Result>(
  errorCode: FileErrorCode,
  runOperation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await runOperation();
  } catch (error) {
    throw new FileError(errorCode, String(error));
  }
}
