import { listCurrentMembers, type Member } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useData } from '../../hooks/data/useData';
import { Sheet } from '../overlays/Sheet';
import { Avatar } from '../primitives/Avatar';
import { Text } from '../primitives/Text';
import { ListRow } from '../rows/ListRow';
import { TransferOwnershipDialog } from './TransferOwnershipDialog';

interface TransferOwnershipSheetProps {
  boardId: string;
  onClose: () => void;
}

export function TransferOwnershipSheet({ boardId, onClose }: TransferOwnershipSheetProps): ReactElement {
  const candidates = useData((data) => listCurrentMembers(data, boardId).filter(({ role }) => role !== 'owner'));
  const [nextOwner, setNextOwner] = useState<Member | null>(null);

  return (
    <>
      <Sheet title="Choose the new owner" onClose={onClose}>
        <Text color="onSurfaceVariant">
          {candidates.length > 0
            ? 'The owner invites and removes people, and can archive or delete the board.'
            : 'Nobody else is on this board yet. Invite someone first.'}
        </Text>
        <View>
          {candidates.map((member) => (
            <ListRow
              key={member.id}
              label={member.displayName}
              leading={<Avatar person={member} size={32} />}
              onPress={() => setNextOwner(member)}
            />
          ))}
        </View>
      </Sheet>
      {nextOwner && (
        <TransferOwnershipDialog nextOwner={nextOwner} onCancel={() => setNextOwner(null)} onFinish={onClose} />
      )}
    </>
  );
}
