import type { TaskReference } from '@weeklane/domain';
import { useServices } from '../../context/ServicesContext';
import type { LocalFile, PhotoSource } from '../../services/files/FileServices';
import { useRequest } from '../feedback/useRequest';
import { useShowUploadError } from './useShowUploadError';
import { useUploadQueue } from './useUploadQueue';

interface AddAttachmentState {
  /** True from opening a picker until the picked file is queued. */
  isBusy: boolean;
  isCameraDenied: boolean;
  addPhoto: (source: PhotoSource) => void;
  addFile: () => void;
  clearError: () => void;
}

export function useAddAttachment(task: TaskReference): AddAttachmentState {
  const { files } = useServices();
  const queue = useUploadQueue();
  const showUploadError = useShowUploadError();
  const request = useRequest(({ code }) => {
    if (code !== 'camera_denied') {
      showUploadError(task.boardId, code);
    }
  });

  function addPickedFile(pickFile: () => Promise<LocalFile | null>): void {
    request.startRequest(async () => {
      const file = await pickFile();
      if (file) {
        await queue.addUpload(task, file);
      }
    });
  }

  return {
    isBusy: request.isBusy,
    isCameraDenied: request.errorCode === 'camera_denied',
    addPhoto: (source) => addPickedFile(() => files.pickPhoto(source)),
    addFile: () => addPickedFile(() => files.pickFile()),
    clearError: request.clearError,
  };
}
