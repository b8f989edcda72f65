import { z } from 'zod';
import { createRequiredTextSchema, idSchema } from '../common/fieldSchemas';
import { taskReferenceSchema } from '../tasks/taskSchemas';

export const MAX_CHECKLIST_TEXT_LENGTH = 200;

export const checklistItemSchema = z.object({
  id: z.string(),
  boardId: z.string(),
  taskId: z.string(),
  text: z.string(),
  done: z.boolean(),
  position: z.number(),
  updatedAt: z.string(),
});
export type ChecklistItem = z.output<typeof checklistItemSchema>;

const itemReferenceSchema = taskReferenceSchema.extend({ itemId: idSchema });
const itemTextSchema = createRequiredTextSchema(MAX_CHECKLIST_TEXT_LENGTH);
const itemMoveSchema = itemReferenceSchema.extend({
  previousItemId: idSchema.nullish(),
  nextItemId: idSchema.nullish(),
});

export const checklistArgsSchemas = {
  createChecklistItem: itemMoveSchema.extend({ text: itemTextSchema, done: z.boolean().optional() }),
  updateChecklistItem: itemReferenceSchema.extend({ text: itemTextSchema.optional(), done: z.boolean().optional() }),
  reorderChecklistItem: itemMoveSchema,
  deleteChecklistItem: itemReferenceSchema,
};
