import { emailSchema } from '../auth/authSchemas';

interface EmailList {
  /** Normalized, without duplicates. */
  emails: string[];
  invalidEntries: string[];
}

/** Matches `Jon O. <jon@example.com>`, as copied from a mail app. */
const NAMED_ADDRESS_PATTERN = /(?:^|[\s,;])[^,;\n@<>]*<([^<>]*)>/g;
const SEPARATOR_PATTERN = /[\s,;]+/;

export function parseEmailList(text: string): EmailList {
  const entries = text.replace(NAMED_ADDRESS_PATTERN, ' $1 ').split(SEPARATOR_PATTERN).filter(Boolean);
  return {
    emails: [...new Set(entries.flatMap((entry) => emailSchema.safeParse(entry).data ?? []))],
    invalidEntries: entries.filter((entry) => !emailSchema.safeParse(entry).success),
  };
}
