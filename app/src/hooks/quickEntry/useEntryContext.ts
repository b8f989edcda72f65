import type { EntryContext, TextSpan } from '@weeklane/domain';
import { useState } from 'react';
import { useAccountTime, useNow } from '../../context/TimeContext';

interface EntryContextState {
  context: EntryContext;
  /** Keeps the text of `spans` in the title for as long as `text` contains it. */
  ignoreSpans: (spans: TextSpan[]) => void;
}

export function useEntryContext(text: string): EntryContextState {
  const { timeZone, deviceSettings } = useAccountTime();
  const now = useNow();
  const [ignoredPhrases, setIgnoredPhrases] = useState<string[]>([]);

  const remainingPhrases = ignoredPhrases.filter((phrase) => text.includes(phrase));
  if (remainingPhrases.length < ignoredPhrases.length) {
    setIgnoredPhrases(remainingPhrases);
  }

  return {
    context: { now, timeZone, isDayBeforeMonth: deviceSettings.isDayBeforeMonth, ignoredPhrases },
    ignoreSpans: (spans) => setIgnoredPhrases((phrases) => [...phrases, ...spans.map((span) => span.text)]),
  };
}
