/** Returns the `code` of a Node.js, Fastify or PostgreSQL error, or the empty string. */
export function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}
