import { useState, type ReactElement } from 'react';
import { HelpCard } from '../imports/HelpCard';
import { ScrollContent } from '../layout/ScrollContent';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';
import { FeedUrlCard } from './FeedUrlCard';
import { RevokeFeedDialog } from './RevokeFeedDialog';
import { SUBSCRIPTION_GUIDES } from './subscriptionGuides';

interface ActiveFeedProps {
  url: string;
  onReplace: () => Promise<void>;
  onDelete: () => Promise<void>;
}

export function ActiveFeed({ url, onReplace, onDelete }: ActiveFeedProps): ReactElement {
  const [openDialog, setOpenDialog] = useState<'replace' | 'delete' | null>(null);
  return (
    <>
      <ScrollContent>
        <FeedUrlCard url={url} />
        <HelpCard title="How to subscribe" guides={SUBSCRIPTION_GUIDES} />
        <RowGroup>
          <ListRow icon="autorenew" label="Replace address" onPress={() => setOpenDialog('replace')} />
          <ListRow
            icon="link-variant-off"
            label="Turn off feed"
            isDestructive
            onPress={() => setOpenDialog('delete')}
          />
        </RowGroup>
      </ScrollContent>
      {openDialog === 'replace' && (
        <RevokeFeedDialog
          title="Replace the address?"
          message="The old address stops working at once. You’ll need to subscribe again with the new one."
          actionLabel="Replace"
          successMessage="Address replaced"
          onConfirm={onReplace}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'delete' && (
        <RevokeFeedDialog
          title="Turn off the feed?"
          message="The address stops working at once, and calendars that subscribe to it stop updating."
          actionLabel="Turn off"
          successMessage="Feed turned off"
          onConfirm={onDelete}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
