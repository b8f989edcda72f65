import { z } from 'zod';
import { usePreference } from '../data/usePreference';

/** `text` is encoded, like the text of a comment. */
const commentEditSchema = z.object({ commentId: z.string(), text: z.string() }).nullable();
type CommentEdit = z.output<typeof commentEditSchema>;

/** The unsaved edit of one of the task's comments, or null. It survives closing the screen, and a restart. */
export function useCommentEdit(taskId: string): [edit: CommentEdit, setEdit: (edit: CommentEdit) => void] {
  return usePreference({ key: `draft:commentEdit:${taskId}`, schema: commentEditSchema, defaultValue: null });
}
