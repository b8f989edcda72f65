import { useNavigation } from '@react-navigation/native';
import { listCurrentMembers, type Board } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useData } from '../../hooks/data/useData';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { formatCount } from '../../services/formatting/formatCount';
import type { ColorName } from '../../styles/theme';
import type { SyncStatus } from '../../sync/SyncStatus';
import { IconButton } from '../controls/IconButton';
import { StackHeader } from '../layout/StackHeader';
import { Icon } from '../primitives/Icon';

const SYNC_INDICATORS = {
  offline: { label: 'Offline', color: 'warning' },
  syncing: { label: 'Syncing…', color: 'info' },
  synced: { label: 'Up to date', color: 'accent' },
} satisfies Record<string, { label: string; color: ColorName }>;

function getIndicatorName({ connection, pendingEntries, hasCompleteCopy }: SyncStatus): keyof typeof SYNC_INDICATORS {
  if (connection === 'offline') {
    return 'offline';
  }
  return connection === 'online' && hasCompleteCopy && pendingEntries.length === 0 ? 'synced' : 'syncing';
}

export function WorkspaceHeader({ board }: { board: Board }): ReactElement {
  const navigation = useNavigation();
  const indicator = SYNC_INDICATORS[useSyncStatus(getIndicatorName)];
  const memberCount = useData((data) => listCurrentMembers(data, board.id).length);

  return (
    <StackHeader
      title={board.name}
      subtitle={
        <>
          <Icon name="circle" size={10} color={indicator.color} />
          {` ${indicator.label} · ${formatCount(memberCount, 'member')}`}
        </>
      }
      action={
        <IconButton
          icon="cog-outline"
          label="Board settings"
          onPress={() => navigation.navigate('BoardSettings', { boardId: board.id })}
        />
      }
    />
  );
}
