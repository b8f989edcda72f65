import { ImportFileError, instantSchema } from '@weeklane/domain';
import { z } from 'zod';
import { createWrongFileError, decodeImportFile } from '../fileKinds';
import { sanitizeText } from '../importText';

const JSON_START_PATTERN = /^\s*[{[]/;
const EXPORT_AGAIN_ADVICE = 'Export the board from Trello again.';

/** Unlike `z.array`, stops at the first invalid record, so that a large file cannot produce millions of issues. */
function createRecordListSchema<Output>(recordName: string, recordSchema: z.ZodType<Output>): z.ZodType<Output[]> {
  function parseRecord(record: unknown): Output {
    const result = recordSchema.safeParse(record);
    if (!result.success) {
      throw new ImportFileError(`This export has a damaged ${recordName}. ${EXPORT_AGAIN_ADVICE}`);
    }
    return result.data;
  }

  return z
    .array(z.unknown())
    .nullish()
    .transform((records) => (records ?? []).map(parseRecord));
}

const textSchema = z.string().overwrite(sanitizeText);
const optionalTextSchema = textSchema.nullish().transform((text) => text ?? '');
const flagSchema = z.boolean().nullish();
const numberSchema = z.coerce.number().catch(0);
const optionalInstantSchema = instantSchema.nullable().catch(null);

const listSchema = z.object({ id: textSchema, name: optionalTextSchema, closed: flagSchema, pos: numberSchema });

const labelSchema = z.object({ name: optionalTextSchema, color: optionalTextSchema });
const attachmentSchema = z.object({ name: optionalTextSchema, url: optionalTextSchema, isUpload: flagSchema });

const cardSchema = listSchema.extend({
  idList: textSchema,
  desc: optionalTextSchema,
  due: optionalTextSchema,
  dueComplete: flagSchema,
  start: optionalTextSchema,
  dateLastActivity: optionalInstantSchema,
  labels: createRecordListSchema('label', labelSchema),
  attachments: createRecordListSchema('attachment', attachmentSchema),
  idMembers: z.array(z.unknown()).nullish(),
  customFieldItems: z.array(z.unknown()).nullish(),
  badges: z.object({ comments: numberSchema }).nullish(),
});

const checkItemSchema = z.object({ name: textSchema, state: optionalTextSchema, pos: numberSchema });

const checklistSchema = z.object({
  idCard: optionalTextSchema,
  name: optionalTextSchema,
  pos: numberSchema,
  checkItems: createRecordListSchema('checklist item', checkItemSchema),
});

const commentSchema = z.object({
  date: optionalInstantSchema,
  data: z.object({ text: optionalTextSchema, card: z.object({ id: textSchema }).nullish() }),
  memberCreator: z.object({ fullName: optionalTextSchema, username: optionalTextSchema }).nullish(),
});

/** `copyCommentCard` is a comment that was copied together with its card. */
const COMMENT_ACTION_TYPES = ['commentCard', 'copyCommentCard'];

const commentActionsSchema = createRecordListSchema('activity entry', z.looseObject({ type: z.string() }))
  .transform((actions): unknown => actions.filter((action) => COMMENT_ACTION_TYPES.includes(action.type)))
  .pipe(createRecordListSchema('comment', commentSchema));

const boardSignatureSchema = z.object({ lists: z.array(z.unknown()), cards: z.array(z.unknown()) });
const cardSignatureSchema = z.object({ idBoard: z.string(), idList: z.string() });

const exportSchema = z.object({
  name: optionalTextSchema.catch(''),
  lists: createRecordListSchema('list', listSchema),
  cards: createRecordListSchema('card', cardSchema),
  checklists: createRecordListSchema('checklist', checklistSchema),
  actions: commentActionsSchema,
});

/** The fields of a board's JSON export that the import reads, under Trello's names. `actions` holds only comments. */
export type TrelloExport = z.output<typeof exportSchema>;
export type TrelloCard = z.output<typeof cardSchema>;
export type TrelloChecklist = z.output<typeof checklistSchema>;
export type TrelloComment = z.output<typeof commentSchema>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportFileError(`This JSON file is incomplete or damaged. ${EXPORT_AGAIN_ADVICE}`);
  }
}

/** Throws an ImportFileError unless `content` is the JSON export of a board. */
export async function parseTrelloExport(content: Uint8Array): Promise<TrelloExport> {
  const text = await decodeImportFile(content, 'trello');
  if (!JSON_START_PATTERN.test(text)) {
    throw await createWrongFileError(content, 'trello');
  }
  const json = parseJson(text);
  if (cardSignatureSchema.safeParse(json).success) {
    throw new ImportFileError('This is the export of one Trello card. Choose the JSON export of the whole board.');
  }
  if (!boardSignatureSchema.safeParse(json).success) {
    throw new ImportFileError('This JSON file has no lists and cards. Choose the JSON export of a Trello board.');
  }
  const result = exportSchema.safeParse(json);
  if (!result.success) {
    throw new ImportFileError(`This export is damaged. ${EXPORT_AGAIN_ADVICE}`);
  }
  return result.data;
}
