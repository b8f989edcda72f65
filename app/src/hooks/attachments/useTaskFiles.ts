import { compareStrings, type Attachment } from '@weeklane/domain';
import { useStore } from 'zustand';
import type { Upload } from '../../sync/uploads/Upload';
import { useData } from '../data/useData';
import { useUploadQueue } from './useUploadQueue';

/** Both lists are oldest first. An upload whose attachment has synced is listed only as that attachment. */
export function useTaskFiles(taskId: string): { attachments: Attachment[]; uploads: Upload[] } {
  const allUploads = useStore(useUploadQueue().store, (state) => state.uploads);
  const attachments = useData((data) =>
    [...data.attachments.listBy('taskId', taskId)].sort((left, right) =>
      compareStrings(left.createdAt, right.createdAt),
    ),
  );
  const attachmentIds = attachments.map((attachment) => attachment.id);
  const uploads = allUploads.filter((upload) => upload.taskId === taskId && !attachmentIds.includes(upload.id));
  return { attachments, uploads };
}
