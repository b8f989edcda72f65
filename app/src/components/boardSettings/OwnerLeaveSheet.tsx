import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../primitives/Text';
import { ListRow } from '../rows/ListRow';

interface OwnerLeaveSheetProps {
  hasOtherMembers: boolean;
  onTransfer: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function OwnerLeaveSheet({
  hasOtherMembers,
  onTransfer,
  onDelete,
  onClose,
}: OwnerLeaveSheetProps): ReactElement {
  return (
    <Sheet title="Before you leave" onClose={onClose}>
      <Text color="onSurfaceVariant">
        {hasOtherMembers
          ? 'A board needs an owner. Transfer ownership or delete the board first.'
          : 'A board needs an owner. Invite someone and transfer ownership, or delete the board.'}
      </Text>
      <View>
        {hasOtherMembers && (
          <ListRow
            icon="crown-outline"
            label="Transfer ownership"
            detail="Another member takes over"
            onPress={onTransfer}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          label="Delete board"
          detail="Removes it for everyone"
          isDestructive
          onPress={onDelete}
        />
      </View>
    </Sheet>
  );
}
