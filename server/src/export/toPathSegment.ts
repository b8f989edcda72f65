import { extname } from 'node:path';
import { truncateText } from '@weeklane/domain';

/** File systems allow 255 bytes a name. A character takes up to 4, and the caller may append an id. */
const MAX_STEM_LENGTH = 44;
const MAX_EXTENSION_LENGTH = 8;

/** Separators, control characters, what Windows reserves, and dots or spaces at either end. */
const UNSAFE_PATTERN = /[/\\:*?"<>|\p{Cc}]|^[. ]+|[. ]+$/gu;

/** Converts a user's text to a file name that extracts inside its directory on every operating system. */
export function toPathSegment(name: string): string {
  const extension = extname(name).length <= MAX_EXTENSION_LENGTH ? extname(name) : '';
  const stem = name.slice(0, name.length - extension.length);
  return (truncateText(stem, MAX_STEM_LENGTH) + extension).replace(UNSAFE_PATTERN, '_');
}
