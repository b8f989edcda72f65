import { DomainError, idSchema } from '@weeklane/domain';
import { z } from 'zod';

const cursorSchema = z.object({
  epoch: z.string(),
  userId: z.string(),
  /** The version that the device has seen, by scope id. */
  versions: z.record(idSchema, z.int().nonnegative()),
});
export type Cursor = z.output<typeof cursorSchema>;

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(encodedCursor: string): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(encodedCursor, 'base64url').toString()));
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError) {
      throw new DomainError(400, 'invalid_cursor', 'since is not a cursor that this server issued');
    }
    throw error;
  }
}
