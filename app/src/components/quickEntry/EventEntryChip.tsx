import type { TextSpan } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { ChipRow } from '../controls/ChipRow';
import { TokenChip } from './TokenChip';

interface EventEntryChipProps {
  spans: TextSpan[];
  onDismiss: () => void;
}

/** Quotes the parsed words, because the date, time and duration chips below it show their values. */
export function EventEntryChip({ spans, onDismiss }: EventEntryChipProps): ReactElement | null {
  if (spans.length === 0) {
    return null;
  }
  const phrase = spans.map((span) => span.text).join(' ');
  return (
    <ChipRow>
      <TokenChip fieldName="Recognised" label={`“${phrase}”`} icon="auto-fix" onDismiss={onDismiss} />
    </ChipRow>
  );
}
