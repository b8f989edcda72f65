import { z } from 'zod';

/** The width and height that a device scales an avatar to, and the most that the server accepts. */
export const AVATAR_SIZE_PIXELS = 512;
export const MAX_AVATAR_BYTES = 500_000;

export const avatarResponseSchema = z.object({ avatarUrl: z.string() });
