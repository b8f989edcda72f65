import type { ReactElement } from 'react';
import { Button } from '../controls/Button';
import { EmptyState } from '../feedback/EmptyState';
import { Skeleton } from '../feedback/Skeleton';
import { ScrollContent } from '../layout/ScrollContent';

interface FeedPlaceholderProps {
  /** Null while the feed loads. */
  errorMessage: string | null;
  onRetry: () => void;
}

export function FeedPlaceholder({ errorMessage, onRetry }: FeedPlaceholderProps): ReactElement {
  return (
    <ScrollContent>
      {errorMessage === null ? (
        <Skeleton />
      ) : (
        <EmptyState icon="cloud-off-outline" tone="warning" title="Your feed couldn’t be loaded" message={errorMessage}>
          <Button label="Try again" variant="secondary" isCompact onPress={onRetry} />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
