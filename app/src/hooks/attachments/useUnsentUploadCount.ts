import { useStore } from 'zustand';
import { useData } from '../data/useData';
import { useUploadQueue } from './useUploadQueue';

/** Leaves out the uploads of deleted tasks, which no screen shows. */
export function useUnsentUploadCount(): number {
  const uploads = useStore(useUploadQueue().store, (state) => state.uploads);
  return useData((data) => uploads.filter((upload) => data.tasks.get(upload.taskId)).length);
}
