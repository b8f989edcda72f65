import type { z } from 'zod';

/** A rejection with its HTTP status. `message` is for programmers; the app maps `code` to the user's words. */
export class DomainError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'DomainError';
  }
}

/** Throws a 400 DomainError that names the first invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new DomainError(400, 'invalid_input', `${issue?.path.join('.')}: ${issue?.message}`);
  }
  return result.data;
}
