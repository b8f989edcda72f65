import type { Task } from '@weeklane/domain';

/** A sheet that edits one field of `task` and saves it. Pass the current row, so that the sheet shows each change. */
export interface TaskSheetProps {
  task: Task;
  onClose: () => void;
}
