import { assertPlanLimit, getEffectivePlan } from '../plans/planLimits';
import type { Dataset } from '../sync/Dataset';
import type { User } from '../users/userSchemas';

interface UploadLimitInput {
  uploader: User | undefined;
  /** Undefined on the device of a member who is not the owner; only the server then checks the storage limit. */
  owner: User | undefined;
  ownerUsedBytes: number;
  sizeBytes: number;
  now: string;
}

/** Throws a 402 DomainError. The uploader's plan limits the file's size, and the board owner's plan the storage. */
export function assertUploadLimits({ uploader, owner, ownerUsedBytes, sizeBytes, now }: UploadLimitInput): void {
  if (uploader) {
    assertPlanLimit('attachment_size_limit', getEffectivePlan(uploader, now), sizeBytes);
  }
  if (owner) {
    assertPlanLimit('storage_limit', getEffectivePlan(owner, now), ownerUsedBytes + sizeBytes);
  }
}

/** Sums the `files` that are on boards of `ownerId`, archived boards included. */
export function sumOwnedBytes(
  data: Dataset,
  ownerId: string,
  files: readonly { boardId: string; sizeBytes: number }[],
): number {
  return files
    .filter((file) => data.boards.get(file.boardId)?.ownerId === ownerId)
    .reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}
