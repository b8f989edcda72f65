export type FileServices = Record<never, never>;
