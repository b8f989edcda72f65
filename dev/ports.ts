export const DEFAULT_API_PORT = 3000;
export const PREVIEW_PORT = 8081;
