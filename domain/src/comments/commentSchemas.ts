import { z } from 'zod';
import { createRequiredTextSchema, idSchema } from '../common/fieldSchemas';
import { taskReferenceSchema } from '../tasks/taskSchemas';

export const MAX_COMMENT_LENGTH = 5000;

export const commentSchema = z.object({
  id: z.string(),
  boardId: z.string(),
  taskId: z.string(),
  authorId: z.string(),
  /** Holds each mention as `<@userId>` and not as a name, so that it follows a rename and an account erasure. */
  text: z.string(),
  createdAt: z.string(),
  /** Null until the author changes `text`. */
  editedAt: z.string().nullable(),
  updatedAt: z.string(),
});
export type TaskComment = z.output<typeof commentSchema>;

const commentReferenceSchema = taskReferenceSchema.extend({ commentId: idSchema });
const commentWriteSchema = commentReferenceSchema.extend({ text: createRequiredTextSchema(MAX_COMMENT_LENGTH) });

export const commentArgsSchemas = {
  createComment: commentWriteSchema,
  updateComment: commentWriteSchema,
  deleteComment: commentReferenceSchema,
};
