import { z } from 'zod';
import { colorSchema, createRequiredTextSchema, idSchema } from '../common/fieldSchemas';

export const MAX_BOARD_NAME_LENGTH = 60;

/** `boardId` equals `id`, so that every row in a board's scope has a `boardId`. */
export const boardSchema = z.object({
  id: z.string(),
  boardId: z.string(),
  ownerId: z.string(),
  name: z.string(),
  color: colorSchema,
  archived: z.boolean(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Board = z.output<typeof boardSchema>;

export const memberSchema = z.object({
  id: z.string(),
  boardId: z.string(),
  userId: z.string(),
  role: z.enum(['owner', 'member']),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  joinedAt: z.string(),
  /** Set for a former member, whose row stays so that activity keeps its names. */
  leftAt: z.string().nullable(),
});
export type Member = z.output<typeof memberSchema>;

export const boardNameSchema = createRequiredTextSchema(MAX_BOARD_NAME_LENGTH);
export const boardReferenceSchema = z.object({ boardId: idSchema });
const memberReferenceSchema = boardReferenceSchema.extend({ userId: idSchema });

export const boardArgsSchemas = {
  createBoard: boardReferenceSchema.extend({ name: boardNameSchema, color: colorSchema }),
  /** `boardId` is the id of the new board. */
  duplicateBoard: boardReferenceSchema.extend({ sourceBoardId: idSchema, name: boardNameSchema }),
  updateBoard: boardReferenceSchema.extend({
    name: boardNameSchema.optional(),
    color: colorSchema.optional(),
    archived: z.boolean().optional(),
  }),
  deleteBoard: boardReferenceSchema,
  leaveBoard: boardReferenceSchema,
  removeMember: memberReferenceSchema,
  transferOwnership: memberReferenceSchema,
};
