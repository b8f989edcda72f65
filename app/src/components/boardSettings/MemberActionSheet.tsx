import { toLocalDate, type Member } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAccountTime } from '../../context/TimeContext';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../primitives/Text';
import { ListRow } from '../rows/ListRow';
import { RemoveMemberDialog } from './RemoveMemberDialog';
import { TransferOwnershipDialog } from './TransferOwnershipDialog';

export function MemberActionSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { formatter, timeZone } = useAccountTime();
  const [selectedAction, setSelectedAction] = useState<'transfer' | 'remove' | null>(null);
  const joinDateText = formatter.formatShortDate(toLocalDate(member.joinedAt, timeZone));

  if (selectedAction === 'transfer') {
    return <TransferOwnershipDialog nextOwner={member} onCancel={onClose} onFinish={onClose} />;
  }
  if (selectedAction === 'remove') {
    return <RemoveMemberDialog member={member} onClose={onClose} />;
  }
  return (
    <Sheet title={member.displayName} onClose={onClose}>
      <Text color="onSurfaceVariant">On this board since {joinDateText}</Text>
      <View>
        <ListRow icon="crown-outline" label="Make them the owner" onPress={() => setSelectedAction('transfer')} />
        <ListRow
          icon="account-remove-outline"
          label="Remove from board"
          isDestructive
          onPress={() => setSelectedAction('remove')}
        />
      </View>
    </Sheet>
  );
}
