export interface EntryContext {
  now: string;
  /** The account's time zone. */
  timeZone: string;
  /** True if "3/4" is 3 April, false if it is March 4. */
  isDayBeforeMonth: boolean;
  /** Phrases that the user turned back into plain text. */
  ignoredPhrases: readonly string[];
}
