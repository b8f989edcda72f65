import type { z } from 'zod';

/** Returns undefined when the stored text is missing, is not JSON, or does not match `schema`. */
export function parseStoredJson<Value>(schema: z.ZodType<Value>, json: string | null | undefined): Value | undefined {
  try {
    return json ? schema.safeParse(JSON.parse(json)).data : undefined;
  } catch (error) {
    if (error instanceof SyntaxError) {
      return undefined;
    }
    throw error;
  }
}
