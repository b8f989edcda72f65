import { z } from 'zod';
import { attachmentArgsSchemas } from '../attachments/attachmentSchemas';
import { boardArgsSchemas } from '../boards/boardSchemas';
import { checklistArgsSchemas } from '../checklists/checklistSchemas';
import { commentArgsSchemas } from '../comments/commentSchemas';
import { parseInput } from '../common/DomainError';
import { idSchema, instantSchema } from '../common/fieldSchemas';
import { eventArgsSchemas } from '../events/eventSchemas';
import { notificationArgsSchemas } from '../notifications/notificationSchemas';
import { taskArgsSchemas } from '../tasks/taskSchemas';
import { userArgsSchemas } from '../users/userSchemas';

export const mutationArgsSchemas = {
  ...userArgsSchemas,
  ...eventArgsSchemas,
  ...boardArgsSchemas,
  ...taskArgsSchemas,
  ...checklistArgsSchemas,
  ...attachmentArgsSchemas,
  ...commentArgsSchemas,
  ...notificationArgsSchemas,
};

export type MutationType = keyof typeof mutationArgsSchemas;
export type MutationArgs = { [Type in MutationType]: z.output<(typeof mutationArgsSchemas)[Type]> };

/** What the user asked for, before the device gives it an id and a time. */
export type MutationInput<Type extends MutationType = MutationType> = {
  [Key in Type]: { type: Key; args: MutationArgs[Key] };
}[Type];

export type Mutation = MutationInput & { id: string; updatedAt: string };

const mutationEnvelopeSchema = z.object({
  id: idSchema,
  type: z.object(mutationArgsSchemas).keyof(),
  updatedAt: instantSchema,
  args: z.unknown(),
});

/** Throws a 400 DomainError for an invalid mutation. */
export function parseMutation(input: unknown): Mutation {
  const envelope = parseInput(mutationEnvelopeSchema, input);
  const args = parseInput<unknown>(mutationArgsSchemas[envelope.type], envelope.args);
  // TypeScript cannot correlate `type` with the schema that has just checked `args`.
  return { ...envelope, args } as Mutation;
}
