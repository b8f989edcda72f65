import type { ReactElement } from 'react';
import { ActiveFeed } from '../../components/feed/ActiveFeed';
import { FeedPlaceholder } from '../../components/feed/FeedPlaceholder';
import { InactiveFeed } from '../../components/feed/InactiveFeed';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useCalendarFeed } from '../../hooks/feed/useCalendarFeed';

export function CalendarFeedScreen(): ReactElement {
  const { feed, loadErrorMessage, reloadFeed, createFeed, deleteFeed } = useCalendarFeed();
  return (
    <Screen header={<StackHeader title="Calendar feed" />}>
      {!feed && <FeedPlaceholder errorMessage={loadErrorMessage} onRetry={reloadFeed} />}
      {feed && feed.url === null && <InactiveFeed onCreate={createFeed} />}
      {feed && feed.url !== null && <ActiveFeed url={feed.url} onReplace={createFeed} onDelete={deleteFeed} />}
    </Screen>
  );
}
