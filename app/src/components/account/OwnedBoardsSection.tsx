import type { BoardSummary } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import { formatCount } from '../../services/formatting/formatCount';
import { BoardBadge } from '../boards/BoardBadge';
import { TransferOwnershipSheet } from '../boardSettings/TransferOwnershipSheet';
import { Button } from '../controls/Button';
import { Skeleton } from '../feedback/Skeleton';
import { Section } from '../layout/Section';
import { Text } from '../primitives/Text';
import { RowGroup } from '../rows/RowGroup';
import { RowLayout } from '../rows/RowLayout';

function OwnedBoardRow({ summary, onTransfer }: { summary: BoardSummary; onTransfer: () => void }): ReactElement {
  const { board, members, openTaskCount } = summary;
  const isShared = members.length > 1;
  const memberText = isShared ? formatCount(members.length, 'member') : 'Only you';
  const stateText = board.archived ? 'Archived' : formatCount(openTaskCount, 'open task');
  const isLargeFontScale = useIsLargeFontScale();
  const transferButton = isShared && (
    <Button label="Transfer" accessibilityLabel={`Transfer ${board.name}`} variant="link" onPress={onTransfer} />
  );
  return (
    <RowLayout
      footer={isLargeFontScale && transferButton}
      leading={<BoardBadge board={board} />}
      label={board.name}
      detail={`${memberText} · ${stateText}`}
    >
      {!isLargeFontScale && transferButton}
    </RowLayout>
  );
}

export function OwnedBoardsSection({ summaries }: { summaries: BoardSummary[] }): ReactElement {
  const hasCompleteCopy = useSyncStatus((status) => status.hasCompleteCopy);
  const [transferBoardId, setTransferBoardId] = useState<string | null>(null);

  if (!hasCompleteCopy) {
    return <Skeleton cardCount={1} />;
  }
  return (
    <Section label="Boards that will be deleted" trailingLabel={String(summaries.length)}>
      <RowGroup>
        {summaries.length === 0 && <RowLayout icon="check" label="You don’t own any boards" />}
        {summaries.map((summary) => (
          <OwnedBoardRow
            key={summary.board.id}
            summary={summary}
            onTransfer={() => setTransferBoardId(summary.board.id)}
          />
        ))}
      </RowGroup>
      {summaries.some(({ members }) => members.length > 1) && (
        <Text variant="detail" color="onSurfaceVariant">
          Transfer a board to keep it going for your team.
        </Text>
      )}
      {transferBoardId && <TransferOwnershipSheet boardId={transferBoardId} onClose={() => setTransferBoardId(null)} />}
    </Section>
  );
}
