import { truncateText } from '@weeklane/domain';

/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_BASE_NAME_LENGTH = 60;
const EXTENSION_PATTERN = /\.\w{1,10}$/;

/** Leading dots, path separators, and characters that java.net.URI or a receiving app rejects. */
const UNSAFE_CHARACTER_PATTERN = /^\.+|[/\\:*?"<>|[\]{}^`\t\r\n]/g;

/** Converts a name chosen by another user to one path segment, keeping its extension. */
export function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(UNSAFE_CHARACTER_PATTERN, '_');
  const extension = EXTENSION_PATTERN.exec(safeName)?.[0] ?? '';
  return truncateText(safeName.replace(EXTENSION_PATTERN, ''), MAX_BASE_NAME_LENGTH) + extension;
}
