export type { EntryContext } from './EntryContext';
export * from './getEntryLengthLimit';
export * from './parseEventEntry';
export * from './parseTaskEntry';
export type { TextSpan } from './textSpans';
